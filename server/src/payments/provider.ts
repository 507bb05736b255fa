import {fieldRefusal} from '../platform/refusal';
import type {PaymentRow} from './tables';

export interface PaymentProvider {
  /** Its payments move no money. */
  isTest: boolean;
  /** Resolves to the provider's transaction id, or null when nothing was charged. */
  verify(receipt: string, payment: PaymentRow): Promise<string | null>;
  /** May be called again with the same `id`, and must then refund only once. */
  refund(refund: {
    id: string;
    providerId: string;
    amountCents: number;
  }): Promise<void>;
}

export const localProvider: PaymentProvider = {
  isTest: true,
  verify: async (receipt, payment) => {
    if (!['local:paid', 'local:failed', 'local:cancelled'].includes(receipt)) {
      throw fieldRefusal('receipt', "That receipt couldn't be verified.");
    }
    return receipt === 'local:paid' ? `local:${payment.id}` : null;
  },
  // No money moved, so there is none to send back.
  refund: async () => undefined,
};
