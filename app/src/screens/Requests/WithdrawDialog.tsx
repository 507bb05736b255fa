import type {MyRequest} from '@live-requests/domain/queue/schemas';
import type {ReactElement} from 'react';
import {useWithdrawRequestMutation} from '../../api/queue';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {useSend} from '../../hooks/useSend';

type Props = {request: MyRequest; onClose: () => void};

export const WithdrawDialog = ({request, onClose}: Props): ReactElement => {
  const [withdraw] = useWithdrawRequestMutation();
  const {send, sending, error} = useSend(() => withdraw(request.id), {
    onSuccess: onClose,
  });
  const refund =
    request.paidCents > request.refundedCents ? ' Your boost is refunded.' : '';
  return (
    <ConfirmDialog
      visible
      destructive
      title={`Withdraw ${request.title}?`}
      message={`It stays in the queue only if someone else wants it.${refund}`}
      confirmLabel="Withdraw"
      cancelLabel="Keep it"
      busy={sending}
      error={error?.message}
      onConfirm={() => send()}
      onClose={onClose}
    />
  );
};
