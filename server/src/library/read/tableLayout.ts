import type {Options} from 'csv-parse';
import {parse} from 'csv-parse/sync';
import {findColumns, type Columns} from './columns';
import {LibraryFileError, MAX_PIECE_LENGTH} from './entry';

export interface TableLayout {
  header: string[];
  /** Counted from 1. */
  headerLine: number;
  columns: Columns;
  delimiter: string;
  hasQuoting: boolean;
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_LINES_ABOVE_HEADER = 30;
const MAX_HEADER_LENGTH = 4000;
const MAX_HEADERS_SHOWN = 12;
/** A whole cell in quotes that needs them: the mark of a spreadsheet. */
const SPREADSHEET_CELL =
  /[\t\r\n]"[^"\t]*(?:""[^"\t]*){2,}"[\t\r\n]|\t"[^"\t\n]*\n[^"\t]*"[\t\r\n]/;

export function csvOptions(delimiter: string, hasQuoting: boolean): Options {
  return {
    delimiter,
    quote: hasQuoting ? '"' : false,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    // Lets a quote open after a typed space. With tabs it would eat empty cells.
    ltrim: delimiter !== '\t',
    skip_empty_lines: true,
    max_record_size: MAX_PIECE_LENGTH,
  };
}

function splitLine(line: string, delimiter: string): string[] {
  const options = csvOptions(delimiter, true);
  const [cells = []] = parse(line, {...options, skip_records_with_error: true});
  return cells;
}

function noHeader(candidates: string[][]): LibraryFileError {
  const found = candidates
    .map(cells => cells.map(cell => cell.trim().slice(0, 40)).filter(Boolean))
    .reduce((widest, cells) => (cells.length > widest.length ? cells : widest));
  const shown = found.slice(0, MAX_HEADERS_SHOWN).map(cell => `“${cell}”`);
  const more = found.length > shown.length ? ' and more' : '';
  return new LibraryFileError(
    `Could not tell which columns hold the songs. Headers found: ${shown.join(', ') || 'none'}${more}. Needed: “Title” and “Artist”, in a row above the tracks.`,
  );
}

/** Finds the header among the first lines, which also settles the separator. */
export function findLayout(head: string): TableLayout {
  const lines = head.split(/\r\n|\n|\r/, MAX_LINES_ABOVE_HEADER + 1);
  const candidates: string[][] = [];
  for (const [index, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const header = splitLine(line.slice(0, MAX_HEADER_LENGTH), delimiter);
      const columns = findColumns(header);
      if (columns) {
        // Rekordbox and iTunes never quote, so there a quote is part of a title.
        const hasQuoting =
          delimiter !== '\t' ||
          line.includes('"') ||
          SPREADSHEET_CELL.test(head);
        return {header, headerLine: index + 1, columns, delimiter, hasQuoting};
      }
      candidates.push(header);
    }
  }
  throw noHeader(candidates);
}
