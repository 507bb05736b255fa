import type {RefundReason} from './schemas';

export const REFUND_WORDING: Record<RefundReason, string> = {
  not_played: "The song wasn't played",
  withdrawn: 'The request was withdrawn',
  not_shown: "The shoutout wasn't shown",
  cancelled: 'It was cancelled',
  sold_out: 'Sold out',
  late: 'The payment arrived too late',
  unavailable: 'It was no longer available',
  paid_twice: 'It was paid for twice',
  by_venue: 'Refunded by the venue',
};
