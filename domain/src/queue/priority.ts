/** Priority is counted in milliseconds of waiting, so that ties are exact. */
const POINT = 1_200_000;
const CENT = POINT / 100;
const SUPPORTER = POINT / 2;

export interface Ranked {
  id: string;
  boostCents: number;
  supporters: number;
  createdAt: string;
}

const score = (request: Ranked, now: number): number => {
  const waited = Math.max(0, now - Date.parse(request.createdAt));
  return (
    Math.max(0, request.boostCents * CENT + POINT - waited) +
    Math.max(0, request.supporters - 1) * SUPPORTER
  );
};

export const priorityAt = (request: Ranked, now: number): number =>
  score(request, now) / POINT;

const compareText = (a: string, b: string): number =>
  Number(a > b) - Number(a < b);

/** Oldest first. ISO times in UTC sort as text. */
export const byAge = (a: Ranked, b: Ranked): number =>
  compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);

export const inQueueOrder = <T extends Ranked>(
  requests: readonly T[],
  now: number,
): T[] =>
  requests
    .map(request => ({request, score: score(request, now)}))
    .sort((a, b) => b.score - a.score || byAge(a.request, b.request))
    .map(({request}) => request);

const boosted = (request: Ranked, cents: number): Ranked => ({
  ...request,
  boostCents: request.boostCents + cents,
});

/** A small boost does nothing for a request whose priority has long been at the floor. */
export const boostRaises = (
  request: Ranked,
  cents: number,
  now: number,
): boolean => score(boosted(request, cents), now) > score(request, now);

/** The place, from 1, that a request has or would have with `extraCents` more. */
export const placeInQueue = (
  queue: readonly Ranked[],
  request: Ranked,
  now: number,
  extraCents = 0,
): number => {
  const own = score(boosted(request, extraCents), now);
  const isAhead = (other: Ranked): boolean =>
    other.id !== request.id &&
    (own - score(other, now) || byAge(other, request)) < 0;
  return queue.filter(isAhead).length + 1;
};
