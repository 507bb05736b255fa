import type {
  LibraryFormat,
  SkipGroup,
} from '@live-requests/domain/library/types';
import {TrackCollector, type Track} from './collector';
import {EXPECTED_FILES, LibraryFileError, type EntrySink} from './entry';
import {readM3u} from './m3u';
import {readTable} from './table';
import {findLayout} from './tableLayout';
import {decodeText} from './text';
import {readXml} from './xml';

export interface LibraryFile {
  format: LibraryFormat;
  tracks: Track[];
  skips: SkipGroup[];
}

const XML_START = /^\s*<[?!a-z]/i;
const M3U_TAG = /^[ \t]*#EXT(?:M3U|INF:|VDJ:)/im;
const M3U_NAME = /\.m3u8?$/i;

async function* startingWith(
  head: string,
  rest: AsyncIterable<string>,
): AsyncGenerator<string> {
  yield head;
  yield* rest;
}

/** Goes by content. The name only marks a playlist of bare paths. */
async function readEntries(
  text: AsyncGenerator<string, void>,
  fileName: string,
  sink: EntrySink,
): Promise<LibraryFormat> {
  const head = (await text.next()).value ?? '';
  if (head.trim() === '') {
    throw new LibraryFileError(`That file is empty. ${EXPECTED_FILES}`);
  }
  if (XML_START.test(head)) {
    return readXml(startingWith(head.trimStart(), text), sink);
  }
  if (M3U_TAG.test(head) || M3U_NAME.test(fileName)) {
    return readM3u(startingWith(head, text), sink);
  }
  return readTable(startingWith(head, text), findLayout(head), sink);
}

/** Reads any supported export as it arrives. Throws `LibraryFileError` for a file at fault. */
export async function readLibrary(
  bytes: AsyncIterable<Uint8Array>,
  fileName: string,
): Promise<LibraryFile> {
  const collector = new TrackCollector();
  const format = await readEntries(decodeText(bytes), fileName, entry =>
    collector.add(entry),
  );
  return {format, tracks: collector.tracks, skips: collector.skips};
}
