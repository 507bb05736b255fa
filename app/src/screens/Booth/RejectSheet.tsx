import {
  REJECT_REASONS,
  REJECT_WORDING,
  type RejectReason,
} from '@live-requests/domain/queue/rejectReasons';
import type {
  BoothRequest,
  RejectInput,
} from '@live-requests/domain/queue/schemas';
import {useState, type ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {Chip} from '../../components/controls/Chip';
import {Text} from '../../components/display/Text';
import {Row} from '../../components/layout/Row';
import {Sheet} from '../../components/overlays/Sheet';
import type {Moves} from './useMoves';

type Props = Pick<Moves, 'move'> & {request: BoothRequest; onClose: () => void};

const BANS = [
  ['song', 'This song'],
  ['artist', 'This artist'],
] as const;

export const RejectSheet = ({request, move, onClose}: Props): ReactElement => {
  const [ban, setBan] = useState<RejectInput['ban']>();
  const reject = (reason?: RejectReason): void => {
    move({requestId: request.id, action: 'reject', reason, ban});
    onClose();
  };
  return (
    <Sheet
      visible
      title={`Reject ${request.title}`}
      detail={
        request.boostCents > 0
          ? `${request.artist} · its boost is refunded`
          : request.artist
      }
      onClose={onClose}>
      <Text variant="label" tone="muted">
        Also add to the do-not-play list
      </Text>
      <Row wrap gap="sm">
        {BANS.map(([kind, label]) => (
          <Chip
            key={kind}
            role="checkbox"
            label={label}
            selected={ban === kind}
            onPress={() => setBan(ban === kind ? undefined : kind)}
          />
        ))}
      </Row>
      <Text variant="label" tone="muted">
        Reject with a reason that the guest sees
      </Text>
      <Row wrap gap="sm">
        {REJECT_REASONS.map(reason => (
          <Chip
            key={reason}
            label={REJECT_WORDING[reason]}
            onPress={() => reject(reason)}
          />
        ))}
      </Row>
      <Button
        variant="danger"
        label="Reject without a reason"
        onPress={() => reject()}
      />
    </Sheet>
  );
};
