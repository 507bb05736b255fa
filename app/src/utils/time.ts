import {MINUTE, wallClock} from '@live-requests/domain/time';
import moment from 'moment';

/** An ISO 8601 time or epoch milliseconds. */
type Instant = string | number;

// moment knows no time zones, so it is handed the zone's wall clock.
const inZone = (at: Instant, timeZone: string): moment.Moment =>
  moment.utc(wallClock(new Date(at).getTime(), timeZone));

/** "22:30" on the venue's clock. */
export const formatTime = (at: Instant, timeZone: string): string =>
  inZone(at, timeZone).format('HH:mm');

/** "Sat 9 Jan, 22:30" on the venue's clock. */
export const formatDateTime = (at: Instant, timeZone: string): string =>
  inZone(at, timeZone).format('ddd D MMM, HH:mm');

/** "Sat 9 Jan, 22:00 – 04:00"; the end names its day only when it is a day or more away. */
export const formatSpan = (
  from: Instant,
  to: Instant,
  timeZone: string,
): string => {
  const formatEnd =
    moment(to).diff(from, 'days') < 1 ? formatTime : formatDateTime;
  return `${formatDateTime(from, timeZone)} – ${formatEnd(to, timeZone)}`;
};

/** "Sat 9 Jan" for a `YYYY-MM-DD` date, or the given moment pattern. */
export const formatDate = (date: string, pattern = 'ddd D MMM'): string =>
  moment.utc(date, 'YYYY-MM-DD').format(pattern);

/** "12 min", "3 h 5 min"; never negative. */
export const formatDuration = (ms: number): string => {
  const minutes = Math.max(0, Math.floor(ms / MINUTE));
  if (minutes < 60) {
    return `${minutes} min`;
  }
  const rest = minutes % 60;
  return `${Math.floor(minutes / 60)} h${rest ? ` ${rest} min` : ''}`;
};

/** "just now", "12 min ago", "3 days ago". Pass the server's clock as `now`. */
export const formatAgo = (at: Instant, now: number): string => {
  const ms = now - new Date(at).getTime();
  if (ms < MINUTE) {
    return 'just now';
  }
  return moment.duration(ms).asDays() < 1
    ? `${formatDuration(ms)} ago`
    : moment(at).from(now);
};
