import {boostRaises} from '@live-requests/domain/queue/priority';
import {MAX_CENTS} from '@live-requests/domain/schema';
import type {Goods} from '../payments/goods';
import {Refusal} from '../platform/refusal';
import {loadVenue} from '../venues/queries';
import {assertQueued, assertTakingRequests} from './intake';
import {
  isSupporter,
  loadRequest,
  lockRequest,
  recount,
  saveRequest,
  tellSupporters,
} from './rows';
import {toCrowd} from './views';

export const boosts: Goods = {
  kind: 'boost',
  lock: lockRequest,
  quote: async (tx, {userId, refId, amountCents}) => {
    const {event, row} = await lockRequest(tx, refId);
    if (!(await isSupporter(tx.db, refId, userId))) {
      throw new Refusal(
        'forbidden',
        'You can boost only a song you asked for or support.',
      );
    }
    assertTakingRequests(event, tx.now);
    assertQueued(row);
    if (
      !(await loadVenue(tx.db, row.venueId)).boostTiers.includes(amountCents)
    ) {
      throw new Refusal('price');
    }
    if (!boostRaises(toCrowd(row), amountCents, tx.now)) {
      throw new Refusal(
        'price',
        "That boost wouldn't move this song up. Pick a larger one.",
      );
    }
    return {venueId: row.venueId};
  },
  deliver: async (tx, {refId, userId, amountCents}) => {
    const row = await loadRequest(tx.db, refId);
    if (
      !userId ||
      row.status !== 'queued' ||
      row.boostCents + amountCents > MAX_CENTS ||
      !(await isSupporter(tx.db, refId, userId))
    ) {
      return false;
    }
    await recount(tx, row);
    await tellSupporters(tx, refId, userId);
    return true;
  },
  refunded: async (tx, {refId}) => {
    const row = await loadRequest(tx.db, refId);
    await (['queued', 'playing'].includes(row.status)
      ? recount(tx, row)
      : saveRequest(tx, row, {}));
    await tellSupporters(tx, refId);
  },
};
