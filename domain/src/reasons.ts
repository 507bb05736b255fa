/** Every refusal: its HTTP status, and the words shown when there are no better ones. */
export const REASONS = {
  malformed: [400, "That request couldn't be read."],
  unauthorized: [401, 'Please sign in.'],
  forbidden: [403, "You don't have access to this."],
  suspended: [403, "Your account is suspended, so you can't post or buy."],
  not_found: [404, "We couldn't find that."],
  stale: [409, 'That has changed in the meantime.'],
  too_large: [413, 'That is too large to send.'],
  invalid: [422, 'Please check what you entered.'],
  underage: [422, 'You must be 18 or older to use this app.'],
  email_taken: [422, 'That e-mail address already has an account.'],
  filtered: [422, 'Message not sent: content not allowed'],
  limit: [422, "You've reached the limit."],
  duplicate: [422, "You've already asked for this song."],
  paused: [422, "DJ isn't taking requests"],
  closed: [422, "This event isn't live."],
  recently_played: [422, 'That song was played recently. Try another.'],
  do_not_play: [422, "The DJ isn't playing that tonight."],
  sold_out: [422, 'Sold out'],
  price: [422, 'That price is no longer on offer.'],
  billing_off: [422, "This venue isn't taking payments in the app."],
  rate_limited: [429, 'Too many tries. Please wait and try again.'],
  internal: [500, 'Something went wrong on our side. Please try again.'],
  unavailable: [503, "The server can't do that right now. Please try again."],
} as const satisfies Record<string, readonly [number, string]>;

export type Reason = keyof typeof REASONS;

export const statusOf = (reason: Reason): number => REASONS[reason][0];
export const messageOf = (reason: Reason): string => REASONS[reason][1];

/** The body of every error answer. `fields` maps a field's path to its message. */
export interface Problem {
  reason: Reason;
  message: string;
  fields?: Record<string, string>;
}
