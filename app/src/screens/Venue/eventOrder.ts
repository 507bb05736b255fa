import type {VenueEvent} from '@live-requests/domain/events/schemas';

const RANK = {live: 0, draft: 1, ended: 2};

/** The live event, then drafts soonest first, then past nights latest first. */
export const inWorkingOrder = (events: readonly VenueEvent[]): VenueEvent[] =>
  [...events].sort(
    (a, b) =>
      RANK[a.status] - RANK[b.status] ||
      a.startsAt.localeCompare(b.startsAt) * (a.status === 'ended' ? -1 : 1),
  );
