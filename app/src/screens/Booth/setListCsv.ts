import type {BoothRequest} from '@live-requests/domain/queue/schemas';
import {formatTime} from '../../utils/time';

type Played = Pick<
  BoothRequest,
  'title' | 'artist' | 'supporters' | 'status' | 'startedAt' | 'createdAt'
>;

const FORMULA_START = /^\s*[=+\-@]/;

/** Guests type the titles, so a leading apostrophe stops a spreadsheet from running one. */
const cell = (text: string): string =>
  `"${text.replace(FORMULA_START, "'$&").replace(/"/g, '""')}"`;

const playedAt = (request: Played): string =>
  request.startedAt ?? request.createdAt;

/** The played songs in order. The byte order mark makes Excel read accents. */
export const setListCsv = (
  requests: readonly Played[],
  timeZone: string,
): string => {
  const rows = requests
    .filter(({status}) => status === 'played' || status === 'playing')
    .sort((a, b) => Date.parse(playedAt(a)) - Date.parse(playedAt(b)))
    .map(request => [
      formatTime(playedAt(request), timeZone),
      request.title,
      request.artist,
      String(request.supporters),
    ]);
  const lines = [['Time', 'Title', 'Artist', 'Supporters'], ...rows].map(
    row => `${row.map(cell).join(',')}\r\n`,
  );
  return `\uFEFF${lines.join('')}`;
};
