import {formatMoney} from '@live-requests/domain/money';
import {
  paymentInput,
  paymentRecord,
  receiptInput,
  refundInput,
  type Payment,
} from '@live-requests/domain/payments/schemas';
import {object} from '@live-requests/domain/schema';
import {signedIn} from '../accounts/guards';
import type {UserRow} from '../accounts/tables';
import type {Db} from '../platform/database/tables';
import type {Feature} from '../platform/feature';
import {route, type Guard} from '../platform/http/route';
import {fieldRefusal, Refusal} from '../platform/refusal';
import {roleAt} from '../venues/staff';
import {expirePayments, openPayment, settlePayment} from './capture';
import {lockGoods} from './goods';
import {loadPaymentRow, lockPayment, toPayment} from './ledger';
import {refund, sendDueRefunds} from './refunds';
import type {PaymentRow} from './tables';

const answer = object({payment: paymentRecord});

const show = async (db: Db, id: string): Promise<{payment: Payment}> => ({
  payment: toPayment(await loadPaymentRow(db, id)),
});

const atPayment =
  (
    ...allowed: ('payer' | 'manager')[]
  ): Guard<{user: UserRow; payment: PaymentRow}> =>
  async arrival => {
    const {user} = await signedIn(arrival);
    const payment = await loadPaymentRow(arrival.db, arrival.param('id'));
    const mayPass =
      (allowed.includes('payer') && payment.userId === user.id) ||
      (allowed.includes('manager') &&
        (await roleAt(arrival.db, payment.venueId, user.id)) === 'manager');
    if (!mayPass) {
      throw new Refusal('forbidden');
    }
    return {user, payment};
  };

export const payments: Feature = {
  deadlines: async services => {
    await expirePayments(services);
    await sendDueRefunds(services);
  },
  routes: [
    route({
      method: 'POST',
      url: '/payments',
      summary: 'Opens a payment, good for 15 minutes',
      status: 201,
      allow: signedIn,
      body: paymentInput,
      answer,
      handle: async ({body, db, exposure, services, write}, {user}) => {
        if (exposure().billing === 'off') {
          throw new Refusal('billing_off');
        }
        return show(
          db,
          await write(tx =>
            openPayment(tx, user.id, body, services.provider.isTest),
          ),
        );
      },
    }),
    route({
      method: 'GET',
      url: '/payments/:id',
      summary: 'A payment and how much of it is refunded',
      allow: atPayment('payer', 'manager'),
      answer,
      handle: async (_call, {payment}) => ({payment: toPayment(payment)}),
    }),
    route({
      method: 'POST',
      url: '/payments/:id/confirm',
      summary: 'Hands over a receipt for the provider to verify',
      whileSuspended: true,
      allow: atPayment('payer'),
      body: receiptInput,
      answer,
      handle: async ({body, db, services}, {payment}) => {
        const providerId = await services.provider.verify(
          body.receipt,
          payment,
        );
        // Repeatable as it is, and an Idempotency-Key must never swallow a second receipt.
        await services.write(tx => settlePayment(tx, payment, providerId));
        return show(db, payment.id);
      },
    }),
    route({
      method: 'POST',
      url: '/payments/:id/refunds',
      summary: 'Refunds some or all of a payment',
      status: 201,
      allow: atPayment('manager'),
      body: refundInput,
      answer,
      handle: async ({body, db, write}, {payment: known}) => {
        await write(async tx => {
          const goods = await lockGoods(tx, known);
          const payment = await lockPayment(tx, known.id);
          const left =
            payment.status === 'paid'
              ? payment.amountCents - payment.refundedCents
              : 0;
          if (body.amountCents > left) {
            throw fieldRefusal(
              'amountCents',
              `At most ${formatMoney(left, payment.currency)} can be refunded`,
            );
          }
          const after = await refund(tx, payment, 'by_venue', body.amountCents);
          await goods.refunded?.(tx, after);
        });
        return show(db, known.id);
      },
    }),
  ],
};
