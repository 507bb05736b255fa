/** The lists of an event that are sent as versioned changes. */
export type ListName = 'queue' | 'chat' | 'shoutouts';

/** A frame that takes a list from version `since` to `version`. */
export interface Versioned {
  eventId: string;
  since: number;
  version: number;
}
