import type {SongRequest} from '@live-requests/domain/queue/schemas';
import Disc3 from 'lucide-react-native/icons/disc-3';
import type {ReactElement} from 'react';
import {Captioned} from '../../components/display/Captioned';
import {Card} from '../../components/display/Card';
import {IconTile} from '../../components/display/IconTile';
import {StatusChip} from '../../components/display/StatusChip';
import {Row} from '../../components/layout/Row';
import {songTitle} from './wording';

type Props = {song: SongRequest};

export const NowPlaying = ({song}: Props): ReactElement => (
  <Card variant="warm" role="region" aria-label="Now playing">
    <Row gap="md">
      <IconTile icon={Disc3} />
      <Captioned title={songTitle(song)} detail={song.artist} />
      <StatusChip dot label="Playing" tone="success" />
    </Row>
  </Card>
);
