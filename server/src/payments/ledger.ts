import type {Payment} from '@live-requests/domain/payments/schemas';
import {toIso} from '@live-requests/domain/time';
import type {Db} from '../platform/database/tables';
import {tellOwner} from '../platform/live/tell';
import {found} from '../platform/refusal';
import type {Tx} from '../platform/services';
import type {PaymentRow} from './tables';

export const toPayment = (row: PaymentRow): Payment => ({
  id: row.id,
  venueId: row.venueId,
  providerId: row.providerId,
  kind: row.kind,
  refId: row.refId,
  amountCents: row.amountCents,
  refundedCents: row.refundedCents,
  refundReason: row.refundReason,
  currency: row.currency,
  status: row.status,
  test: row.test === 1,
  createdAt: toIso(row.createdAt),
  expiresAt: toIso(row.expiresAt),
});

export const loadPaymentRow = async (db: Db, id: string): Promise<PaymentRow> =>
  found(
    await db
      .selectFrom('payments')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst(),
  );

export const lockPayment = (tx: Tx, id: string): Promise<PaymentRow> =>
  tx.db
    .updateTable('payments')
    .set(eb => ({status: eb.ref('status')}))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

/** Changes a payment and tells its payer. */
export async function savePayment(
  tx: Tx,
  payment: PaymentRow,
  changes: Partial<PaymentRow>,
): Promise<PaymentRow> {
  await tx.db
    .updateTable('payments')
    .set(changes)
    .where('id', '=', payment.id)
    .execute();
  const saved = {...payment, ...changes};
  tellOwner(tx, saved.userId, {payment: toPayment(saved)});
  return saved;
}
