import type {PaymentKind} from '@live-requests/domain/payments/schemas';
import {fieldRefusal} from '../platform/refusal';
import type {Tx} from '../platform/services';
import type {PaymentRow} from './tables';

/** Something a feature sells. `lock` is always called before the others. */
export interface Goods {
  kind: PaymentKind;
  /** Locks what `refId` belongs to, which comes before payments in the lock order. */
  lock(tx: Tx, refId: string): Promise<unknown>;
  /** Refuses unless this user may buy it now at this amount. */
  quote(
    tx: Tx,
    order: {userId: string; refId: string; amountCents: number},
  ): Promise<{venueId: string}>;
  /** The payment is already `paid`. False means too late, and it is refunded in full. */
  deliver(tx: Tx, payment: PaymentRow): Promise<boolean>;
  /** The venue's manager has refunded some or all of this payment. */
  refunded?(tx: Tx, payment: PaymentRow): Promise<void>;
}

export async function lockGoods(
  tx: Tx,
  {kind, refId}: Pick<PaymentRow, 'kind' | 'refId'>,
): Promise<Goods> {
  const goods = tx.features.find(
    feature => feature.goods?.kind === kind,
  )?.goods;
  if (!goods) {
    throw fieldRefusal('kind', 'Nothing of that kind is on sale.');
  }
  await goods.lock(tx, refId);
  return goods;
}
