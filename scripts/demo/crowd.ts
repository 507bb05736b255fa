import {randomInt} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import type {QueueAnswer} from '@live-requests/domain/queue/schemas';
import {Refused} from '../../harness/client';
import {
  pay,
  requestSong,
  type Account,
  type ClubEvent,
} from '../../harness/scene';
import type {DemoNight} from './furnish';
import {songs} from './songs';

export const CROWD_MINUTES = 60;
const TURN_MS = 4000;
const BOOSTS_CENTS = [200, 200, 500, 500, 1000];

const anyOf = <Item>(items: readonly Item[]): Item =>
  items[randomInt(items.length)]!;

async function takeTurn(guest: Account, event: ClubEvent): Promise<void> {
  const {queue, mine} = await guest.get<QueueAnswer>(
    `/events/${event.id}/requests`,
  );
  const waiting = mine.filter(row => row.status === 'queued' && !row.withdrawn);
  const roll = randomInt(100);
  if (roll < 20 && waiting.length > 0) {
    await pay(guest, 'boost', anyOf(waiting).id, anyOf(BOOSTS_CENTS));
  } else if (roll < 60 && queue.length > 0) {
    await guest.post(`/requests/${anyOf(queue).id}/support`);
  } else {
    await requestSong(guest, event, anyOf(songs));
  }
}

/** Guests request, tap Me too and boost, until `signal` or their time is up. */
export async function runCrowd(
  {crowd, night}: DemoNight,
  signal: AbortSignal,
): Promise<void> {
  const leavesAt = Date.now() + CROWD_MINUTES * 60_000;
  while (!signal.aborted && Date.now() < leavesAt) {
    try {
      await takeTurn(anyOf(crowd), night.event).catch((error: unknown) => {
        // Limits, duplicates and a paused queue are part of any night.
        if (!(error instanceof Refused && error.status < 500)) throw error;
      });
      await sleep(TURN_MS, undefined, {signal});
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  }
}
