import {joinLink} from '@live-requests/domain/codes';
import type {VenueEvent} from '@live-requests/domain/events/schemas';
import type {ReactElement} from 'react';
import {QrCard} from '../../components/display/QrCard';
import {Text} from '../../components/display/Text';
import {LoadingState} from '../../components/feedback/LoadingState';
import {Stack} from '../../components/layout/Stack';
import {useServerInfo} from '../../hooks/useServerInfo';
import {ShareLink} from './ShareLink';

type Props = {event: VenueEvent};

export const JoinPoster = ({
  event: {joinCode, title, status},
}: Props): ReactElement => {
  const info = useServerInfo();
  if (!info || !joinCode) {
    return <LoadingState />;
  }
  const url = joinLink(info.linkBase, joinCode);
  return (
    <Stack>
      <Text variant="strong" centered>
        {status === 'live'
          ? 'Scan to request a song'
          : 'Works once the event is live'}
      </Text>
      <Stack align="center">
        <QrCard
          value={url}
          code={joinCode}
          label={`QR code to join ${title}`}
          size={200}
        />
      </Stack>
      <ShareLink title={title} url={url} />
    </Stack>
  );
};
