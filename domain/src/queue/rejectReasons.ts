export const REJECT_REASONS = [
  'not_in_library',
  'wrong_vibe',
  'already_played',
  'explicit',
] as const;
export type RejectReason = (typeof REJECT_REASONS)[number];

export const REJECT_WORDING: Record<RejectReason, string> = {
  not_in_library: "Don't have it",
  wrong_vibe: "Doesn't fit the set",
  already_played: 'Already played',
  explicit: 'Too explicit',
};
