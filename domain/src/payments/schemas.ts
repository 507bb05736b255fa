import {
  boolean,
  cents,
  id,
  instant,
  nullable,
  object,
  oneOf,
  string,
  text,
  type Infer,
} from '../schema';

export const paymentKind = oneOf(['order', 'vip', 'boost', 'shoutout']);
export type PaymentKind = Infer<typeof paymentKind>;

export const paymentInput = object({
  kind: paymentKind,
  refId: id(),
  amountCents: cents(),
});
export type PaymentInput = Infer<typeof paymentInput>;

export const receiptInput = object({receipt: text('Receipt', 32_000)});

export const refundInput = object({amountCents: cents(1).label('Amount')});

export const refundReason = oneOf([
  'not_played',
  'withdrawn',
  'not_shown',
  'cancelled',
  'sold_out',
  'late',
  'unavailable',
  'paid_twice',
  'by_venue',
]);
export type RefundReason = Infer<typeof refundReason>;

export const paymentRecord = object({
  id: id(),
  venueId: id(),
  providerId: nullable(string()),
  kind: paymentKind,
  refId: id(),
  amountCents: cents(),
  refundedCents: cents(),
  /** Why the latest refund was made. */
  refundReason: nullable(refundReason),
  currency: string(),
  status: oneOf(['open', 'paid', 'failed', 'expired', 'refunded']),
  /** No money moved: label it "Test payment". */
  test: boolean(),
  createdAt: instant(),
  expiresAt: instant(),
});
export type Payment = Infer<typeof paymentRecord>;
