import type {BoothRequest} from '@live-requests/domain/queue/schemas';
import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type {ReactElement} from 'react';
import {IconButton} from '../../components/controls/IconButton';
import {Button} from '../../components/controls/Button';
import {Card} from '../../components/display/Card';
import {Text} from '../../components/display/Text';
import {Row} from '../../components/layout/Row';
import {Stack} from '../../components/layout/Stack';
import type {Moves} from './useMoves';

type Props = {playing: BoothRequest | null; moves: Moves; offline: boolean};

/** Always three lines high, so that a new song never shifts the rows below. */
export const OnTheDecks = ({
  playing,
  moves: {move, undo, progress},
  offline,
}: Props): ReactElement => {
  const state = playing && progress[playing.id];
  const disabled = offline || state === 'sending';
  return (
    <Card testID="now-playing" variant={playing ? 'highlight' : 'plain'}>
      <Row gap="xs">
        <Stack grow gap="xxs">
          <Text
            variant="tag"
            tone={playing ? 'brand' : 'muted'}
            numberOfLines={1}>
            {state === 'skip' ? 'Skipping…' : 'Now playing'}
          </Text>
          <Text variant="strong" numberOfLines={1}>
            {playing?.title ?? 'No request is playing'}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {playing?.artist ?? 'Tap Play when you mix one in'}
          </Text>
        </Stack>
        {playing && state === 'skip' && (
          <Button
            compact
            variant="outline"
            label="Undo"
            spokenLabel={`Undo skip of ${playing.title}`}
            onPress={() => undo(playing.id)}
          />
        )}
        {playing && state !== 'skip' && (
          <IconButton
            icon={Undo2}
            label={`Put back ${playing.title}`}
            disabled={disabled}
            onPress={() => move({requestId: playing.id, action: 'requeue'})}
          />
        )}
        {playing && (
          <>
            <IconButton
              icon={SkipForward}
              label={`Skip ${playing.title}`}
              disabled={disabled || state === 'skip'}
              onPress={() => move({requestId: playing.id, action: 'skip'})}
            />
            <IconButton
              icon={Check}
              variant="filled"
              label={`Finish ${playing.title}`}
              disabled={disabled}
              onPress={() => move({requestId: playing.id, action: 'finish'})}
            />
          </>
        )}
      </Row>
    </Card>
  );
};
