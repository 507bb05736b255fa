export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A venue's day runs from this wall-clock time to the same time next morning. */
const DAY_STARTS_AT = '06:00';

export const toIso = (epochMs: number): string =>
  new Date(epochMs).toISOString();

export const isCalendarDate = (date: string): boolean => {
  const epochMs = /^\d{4}-\d\d-\d\d$/.test(date) ? Date.parse(date) : NaN;
  return !Number.isNaN(epochMs) && toIso(epochMs).startsWith(date);
};

export const addDays = (date: string, days: number): string =>
  toIso(Date.parse(date) + days * DAY).slice(0, 10);

// Building a formatter costs about fifty times as much as using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

const formatterFor = (timeZone: string): Intl.DateTimeFormat => {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formatters.set(timeZone, formatter);
  return formatter;
};

export const isTimeZone = (timeZone: string): boolean => {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', {timeZone}));
  } catch {
    return false;
  }
};

/** What a clock on the venue's wall shows, as `YYYY-MM-DDTHH:mm`. */
export const wallClock = (epochMs: number, timeZone: string): string => {
  const [month, day, year, hour, minute] =
    formatterFor(timeZone).format(epochMs).match(/\d+/g) ?? [];
  return `${year}-${month}-${day}T${hour}:${minute}`;
};

/** The inverse of `wallClock`. A time that a clock change skips moves forward. */
export const instantAt = (wall: string, timeZone: string): number => {
  const asUtc = Date.parse(`${wall}:00Z`);
  const usingOffsetAt = (epochMs: number): number =>
    asUtc - (Date.parse(`${wallClock(epochMs, timeZone)}:00Z`) - epochMs);
  const before = usingOffsetAt(asUtc - DAY);
  const after = usingOffsetAt(asUtc + DAY);
  return [before, after].find(at => wallClock(at, timeZone) === wall) ?? before;
};

/** The night a moment belongs to: 01:30 on Sunday is Saturday's. */
export const venueDay = (epochMs: number, timeZone: string): string => {
  const wall = wallClock(epochMs, timeZone);
  const date = wall.slice(0, 10);
  return wall.slice(11) < DAY_STARTS_AT ? addDays(date, -1) : date;
};
