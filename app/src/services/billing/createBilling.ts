import type {Payment} from '@live-requests/domain/payments/schemas';
import {call, post} from '../../api/http';
import {randomKey} from '../device/randomKey';
import {handOver, heldReceipt} from './receipts';
import type {Billing, Checkout, Purchase, PurchaseOutcome} from './types';

// Only the server's word makes a purchase paid.
const resultOf = (payment: Payment, outcome?: PurchaseOutcome): Purchase => {
  const unpaid = outcome === 'cancelled' ? outcome : 'failed';
  const {id, status} = payment;
  return {
    paymentId: id,
    status: status === 'paid' || status === 'refunded' ? status : unpaid,
    payment,
  };
};

/** Opens a Payment, runs the checkout and hands its receipt to the server. */
export const createBilling = (checkout: Checkout): Billing => ({
  async purchase(kind, refId, amountCents, key = randomKey()) {
    const {payment} = await call<{payment: Payment}>(
      post('/payments', {kind, refId, amountCents}, key),
    );
    const held = await heldReceipt(payment.id);
    if (held) {
      return resultOf(await handOver(payment.id, held));
    }
    if (payment.status !== 'open') {
      return resultOf(payment);
    }
    const {outcome, receipt} = await checkout(payment);
    return resultOf(await handOver(payment.id, receipt), outcome);
  },
});
