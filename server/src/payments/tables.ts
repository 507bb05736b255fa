import type {
  Payment,
  PaymentKind,
  RefundReason,
} from '@live-requests/domain/payments/schemas';
import type {Flag} from '../platform/database/tables';

export interface PaymentRow {
  id: string;
  userId: string | null;
  venueId: string;
  providerId: string | null;
  kind: PaymentKind;
  refId: string;
  amountCents: number;
  refundedCents: number;
  refundReason: RefundReason | null;
  currency: string;
  status: Payment['status'];
  test: Flag;
  createdAt: number;
  expiresAt: number;
  capturedAt: number | null;
}

export interface RefundRow {
  id: string;
  paymentId: string;
  amountCents: number;
  reason: RefundReason;
  createdAt: number;
  /** When to try the provider next; null once it has made the refund. */
  sendAt: number | null;
}

declare module '../platform/database/tables' {
  interface Tables {
    payments: PaymentRow;
    refunds: RefundRow;
  }
}
