export const ROLES = ['manager', 'dj', 'staff', 'display'] as const;
export type Role = (typeof ROLES)[number];

/** A manager can do whatever any other role can. */
export const actsAs = (
  role: Role | null,
  ...wanted: readonly Role[]
): boolean => role !== null && (role === 'manager' || wanted.includes(role));
