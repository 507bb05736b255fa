import type {
  PaymentKind,
  RefundReason,
} from '@live-requests/domain/payments/schemas';
import {MINUTE} from '@live-requests/domain/time';
import {DEADLINE_BATCH} from '../platform/deadlines';
import {newId} from '../platform/ids';
import type {Services, Tx} from '../platform/services';
import {savePayment} from './ledger';
import type {PaymentRow} from './tables';

const RETRY_AFTER = MINUTE;
/** Keeps a statement within both engines' limit on parameters. */
const IDS_PER_QUERY = 5000;

/** Writes the refund in the caller's transaction; the provider hears of it afterwards. */
export async function refund(
  tx: Tx,
  payment: PaymentRow,
  reason: RefundReason,
  amountCents = payment.amountCents - payment.refundedCents,
): Promise<PaymentRow> {
  const refundedCents = payment.refundedCents + amountCents;
  await tx.db
    .insertInto('refunds')
    .values({
      id: newId(),
      paymentId: payment.id,
      amountCents,
      reason,
      createdAt: tx.now,
      sendAt: tx.now,
    })
    .execute();
  return savePayment(tx, payment, {
    refundedCents,
    refundReason: reason,
    status: refundedCents === payment.amountCents ? 'refunded' : 'paid',
  });
}

/** Refunds what is left of every payment for these goods, which the caller has locked. */
export async function refundAll(
  tx: Tx,
  {
    kind,
    refIds,
    userId,
  }: {kind: PaymentKind; refIds: readonly string[]; userId?: string},
  reason: RefundReason,
): Promise<void> {
  for (let at = 0; at < refIds.length; at += IDS_PER_QUERY) {
    const paid = tx.db
      .selectFrom('payments')
      .selectAll()
      .where('kind', '=', kind)
      .where('refId', 'in', refIds.slice(at, at + IDS_PER_QUERY))
      .where('status', '=', 'paid');
    for (const payment of await (
      userId ? paid.where('userId', '=', userId) : paid
    ).execute()) {
      await refund(tx, payment, reason);
    }
  }
}

export async function sendDueRefunds({
  db,
  write,
  clock,
  provider,
  log,
}: Services): Promise<void> {
  const due = await db
    .selectFrom('refunds')
    .innerJoin('payments', 'payments.id', 'paymentId')
    .select(['refunds.id', 'refunds.amountCents', 'providerId'])
    .where('sendAt', '<=', clock())
    .$narrowType<{providerId: string}>()
    .limit(DEADLINE_BATCH)
    .execute();
  await Promise.all(
    due.map(async owed => {
      const sendAt = await provider.refund(owed).then(
        () => null,
        (error: unknown) => {
          log.warn(
            {err: error},
            'the provider did not make a refund, which stays owed',
          );
          return clock() + RETRY_AFTER;
        },
      );
      await write(tx =>
        tx.db
          .updateTable('refunds')
          .set({sendAt})
          .where('id', '=', owed.id)
          .execute(),
      );
    }),
  );
}
