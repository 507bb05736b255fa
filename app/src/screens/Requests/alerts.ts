import {formatMoney} from '@live-requests/domain/money';
import {REFUND_WORDING} from '@live-requests/domain/payments/refundWording';
import type {Payment} from '@live-requests/domain/payments/schemas';
import {REJECT_WORDING} from '@live-requests/domain/queue/rejectReasons';
import type {
  MyRequest,
  RequestStatus,
} from '@live-requests/domain/queue/schemas';
import type {PushMessage} from '../../services/push';

const HEADLINES: Partial<Record<RequestStatus, string>> = {
  playing: 'Your song is playing',
  skipped: "Your song wasn't played",
  rejected: 'The DJ turned your song down',
};

export const requestAlert = (request: MyRequest): PushMessage | null => {
  const title =
    request.status === 'queued' && request.upNext
      ? 'Your song is up next'
      : HEADLINES[request.status];
  if (!title || request.withdrawn) {
    return null;
  }
  const body = [
    `${request.title} by ${request.artist}`,
    request.rejectReason && REJECT_WORDING[request.rejectReason],
    request.refundedCents > 0 && 'Your boost was refunded',
  ];
  return {id: request.id, title, body: body.filter(Boolean).join(' · ')};
};

export const refundAlert = (payment: Payment): PushMessage | null =>
  payment.kind === 'boost' && payment.refundReason
    ? {
        id: payment.id,
        title: `${formatMoney(payment.refundedCents, payment.currency)} boost refunded`,
        body: REFUND_WORDING[payment.refundReason],
      }
    : null;
