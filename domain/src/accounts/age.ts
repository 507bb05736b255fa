import {toIso} from '../time';

export const MINIMUM_AGE = 18;

/** Someone born on 29 February comes of age on 1 March in a common year. */
export const isAdult = (birthDate: string, now: number): boolean => {
  const year = String(Number(birthDate.slice(0, 4)) + MINIMUM_AGE).padStart(
    4,
    '0',
  );
  return (
    year.length === 4 && year + birthDate.slice(4) <= toIso(now).slice(0, 10)
  );
};
