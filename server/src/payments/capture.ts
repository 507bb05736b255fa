import type {PaymentInput} from '@live-requests/domain/payments/schemas';
import {MINUTE} from '@live-requests/domain/time';
import {flag} from '../platform/database/tables';
import {DEADLINE_BATCH} from '../platform/deadlines';
import {newId} from '../platform/ids';
import {fieldRefusal, Refusal} from '../platform/refusal';
import type {Services, Tx} from '../platform/services';
import {loadVenueRow} from '../venues/queries';
import {lockGoods} from './goods';
import {lockPayment, savePayment} from './ledger';
import {refund} from './refunds';
import type {PaymentRow} from './tables';

const OPEN_FOR = 15 * MINUTE;

export async function openPayment(
  tx: Tx,
  userId: string,
  input: PaymentInput,
  isTest: boolean,
): Promise<string> {
  const goods = await lockGoods(tx, input);
  const {venueId} = await goods.quote(tx, {userId, ...input});
  const {partner, currency} = await loadVenueRow(tx.db, venueId);
  if (!partner) {
    throw new Refusal('billing_off');
  }
  const id = newId();
  await tx.db
    .insertInto('payments')
    .values({
      ...input,
      id,
      userId,
      venueId,
      currency,
      refundedCents: 0,
      status: 'open',
      test: flag(isTest),
      createdAt: tx.now,
      expiresAt: tx.now + OPEN_FOR,
    })
    .execute();
  return id;
}

/** Settles a verified receipt. `providerId` is null when the purchase charged nothing. */
export async function settlePayment(
  tx: Tx,
  known: PaymentRow,
  providerId: string | null,
): Promise<void> {
  const goods = await lockGoods(tx, known);
  const payment = await lockPayment(tx, known.id);
  if (providerId === null) {
    if (payment.status === 'open') {
      await savePayment(tx, payment, {status: 'failed'});
    }
    return;
  }
  const spent = await tx.db
    .selectFrom('payments')
    .select('refId')
    .where('providerId', '=', providerId)
    .executeTakeFirst();
  if (spent) {
    if (payment.providerId && spent.refId === payment.refId) {
      return;
    }
    throw fieldRefusal(
      'receipt',
      'That receipt has already paid for something else.',
    );
  }
  const captured = {status: 'paid', providerId, capturedAt: tx.now} as const;
  if (payment.providerId) {
    // A second charge is real money too, so it gets a ledger row of its own.
    const second = {...payment, ...captured, id: newId(), refundedCents: 0};
    await tx.db.insertInto('payments').values(second).execute();
    await refund(tx, second, 'paid_twice');
    return;
  }
  const paid = await savePayment(tx, payment, captured);
  if (payment.expiresAt <= tx.now) {
    await refund(tx, paid, 'late');
  } else if (!(await goods.deliver(tx, paid))) {
    await refund(tx, paid, 'unavailable');
  }
}

export async function expirePayments({
  db,
  write,
  clock,
}: Services): Promise<void> {
  const due = await db
    .selectFrom('payments')
    .select('id')
    .where('status', '=', 'open')
    .where('expiresAt', '<=', clock())
    .limit(DEADLINE_BATCH)
    .execute();
  await Promise.all(
    due.map(({id}) =>
      write(async tx => {
        const payment = await lockPayment(tx, id);
        if (payment.status === 'open') {
          await savePayment(tx, payment, {status: 'expired'});
        }
      }),
    ),
  );
}
