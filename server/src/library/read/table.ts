import {Writable} from 'node:stream';
import {pipeline} from 'node:stream/promises';
import {CsvError, parse} from 'csv-parse';
import type {LibraryFormat} from '@live-requests/domain/library/types';
import {LibraryFileError, type Entry, type EntrySink} from './entry';
import {keyName} from './musicalKey';
import {csvOptions, type TableLayout} from './tableLayout';

/** A spreadsheet's quoting, in a tab-separated file that showed none near its top. */
const QUOTED_CELL = /^"(?=.*(?:,|""))((?:[^"]|"")*)"$/;

const isBlank = (cell: string): boolean => cell.trim() === '';

function unclosedQuote(where: string): LibraryFileError {
  return new LibraryFileError(
    `A quotation mark is opened and never closed ${where}. Fix that row, or save the file again from a spreadsheet.`,
  );
}

function toEntry(row: string[], layout: TableLayout): Entry {
  const {columns, delimiter, header, hasQuoting} = layout;
  const name = (column: number): string => {
    const cell = row[column] ?? '';
    const lineEnd = cell.search(/[\r\n]/);
    if (lineEnd >= 0 && cell.includes(delimiter) && cell.includes('"')) {
      throw unclosedQuote(`at “${cell.slice(0, Math.min(lineEnd, 40))}”`);
    }
    const quoted = hasQuoting ? undefined : QUOTED_CELL.exec(cell)?.[1];
    return quoted?.replaceAll('""', '"') ?? cell;
  };
  // Spotify's exports number the key, and give major or minor in another column.
  const key = row[columns.musicalKey];
  const mode = row[columns.mode]?.trim();
  return {
    title: name(columns.title),
    artist: name(columns.artist),
    bpm: row[columns.bpm],
    musicalKey:
      mode && /^[\d. ]+$/.test(key ?? '')
        ? keyName(Number(key), Number(mode) === 0)
        : key,
    hasExtraCells:
      delimiter !== '\t' && !row.slice(header.length).every(isBlank),
  };
}

export async function readTable(
  text: AsyncIterable<string>,
  layout: TableLayout,
  sink: EntrySink,
): Promise<LibraryFormat> {
  const {columns, header} = layout;
  // A Serato history opens with a row that names the set.
  let maybeSetName = columns.startTime >= 0;

  const readRow = (row: string[]) => {
    const repeatsHeader =
      row[columns.title] === header[columns.title] &&
      row[columns.artist] === header[columns.artist];
    if (repeatsHeader || row.every(isBlank)) {
      return;
    }
    const isSetName = maybeSetName && isBlank(row[columns.artist] ?? '');
    maybeSetName = false;
    if (!isSetName) {
      sink(toEntry(row, layout));
    }
  };

  const rows = parse({
    ...csvOptions(layout.delimiter, layout.hasQuoting),
    from_line: layout.headerLine,
  });
  const reader = new Writable({
    objectMode: true,
    write(row: string[], _encoding, done) {
      try {
        readRow(row);
        done();
      } catch (error) {
        done(error as Error);
      }
    },
  });
  try {
    await pipeline(text, rows, reader);
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    throw error.code === 'CSV_QUOTE_NOT_CLOSED'
      ? unclosedQuote(`after row ${rows.info.records}`)
      : new LibraryFileError(
          `Line ${rows.info.lines} is too long or badly quoted. Fix that row, or export the file again.`,
        );
  }
  return 'table';
}
