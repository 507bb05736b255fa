import type {BoothRequest} from '@live-requests/domain/queue/schemas';
import Pin from 'lucide-react-native/icons/pin';
import {memo, type ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {IconButton} from '../../components/controls/IconButton';
import {Row} from '../../components/layout/Row';
import type {Moves} from './useMoves';

type Props = Pick<Moves, 'move'> & {
  request: BoothRequest;
  disabled: boolean;
  onReject: (request: BoothRequest) => void;
};

/** Memoised apart from its row, whose rank changes whenever a song above it leaves. */
export const RowActions = memo(
  ({request, disabled, move, onReject}: Props): ReactElement => {
    const {id: requestId, title, upNext} = request;
    return (
      <Row gap="xs">
        <Button
          compact
          grow

          label="Play"
          spokenLabel={`Play ${title}`}
          disabled={disabled}
          onPress={() => move({requestId, action: 'play'})}
        />
        <Button
          compact
          variant="quiet"
          label="Skip"
          spokenLabel={`Skip ${title}`}
          disabled={disabled}
          onPress={() => move({requestId, action: 'skip'})}
        />
        <Button
          compact
          variant="quiet"
          label="Reject"
          spokenLabel={`Reject ${title}`}
          disabled={disabled}
          onPress={() => onReject(request)}
        />
        <IconButton
          icon={Pin}
          variant={upNext ? 'filled' : 'plain'}
          label={`${upNext ? 'Unmark' : 'Mark'} ${title} as up next`}
          disabled={disabled}
          onPress={() => move({requestId, action: upNext ? 'uncue' : 'cue'})}
        />
      </Row>
    );
  },
);
