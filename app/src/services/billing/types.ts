import type {
  Payment,
  PaymentKind,
} from '@live-requests/domain/payments/schemas';

export type PurchaseOutcome = 'paid' | 'failed' | 'cancelled';

export interface Purchase {
  paymentId: string;
  /** `refunded`: the money arrived, but what it was for had gone. */
  status: PurchaseOutcome | 'refunded';
  payment: Payment;
}

export interface Billing {
  /** Repeating a `key` resumes that purchase, so a Retry never charges twice. */
  purchase(
    kind: PaymentKind,
    refId: string,
    amountCents: number,
    key?: string,
  ): Promise<Purchase>;
}

/** The part that an app store's billing replaces: it takes the money and gives a receipt. */
export type Checkout = (
  payment: Payment,
) => Promise<{outcome: PurchaseOutcome; receipt: string}>;
