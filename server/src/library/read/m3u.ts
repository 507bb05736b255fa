import type {LibraryFormat} from '@live-requests/domain/library/types';
import {
  LibraryFileError,
  MAX_PIECE_LENGTH,
  type Entry,
  type EntrySink,
} from './entry';

const INFO_LINE = /^#EXTINF:[^,]*,(.*)$/i;
const ARTIST_SEPARATOR = /(?:^|\s)[-–—](?:\s|$)/;
const ESCAPES: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&apos;': "'",
};

function fromInfo(label: string): Entry {
  const separator = ARTIST_SEPARATOR.exec(label);
  return separator
    ? {
        artist: label.slice(0, separator.index),
        title: label.slice(separator.index + separator[0].length),
      }
    : {title: label};
}

/** VirtualDJ's tags look like XML but may hold a bare `&` or `<`. */
function fromVirtualDj(line: string): Entry {
  const tag = (name: string) => {
    const start = line.indexOf(`<${name}>`);
    const end = line.indexOf(`</${name}>`, start);
    return start < 0 || end < 0
      ? undefined
      : line
          .slice(start + name.length + 2, end)
          .replace(/&[a-z]{2,4};/g, escape => ESCAPES[escape] ?? escape);
  };
  const [title, remix] = [tag('title'), tag('remix')];
  return {
    title: title && remix ? `${title} (${remix})` : title,
    artist: tag('artist'),
    bpm: tag('bpm'),
    musicalKey: tag('key'),
  };
}

export async function readM3u(
  text: AsyncIterable<string>,
  sink: EntrySink,
): Promise<LibraryFormat> {
  // Tags describe the path that follows them. The path only ends the entry.
  let described: Entry | undefined;

  const readLine = (line: string) => {
    const label = INFO_LINE.exec(line)?.[1];
    if (label !== undefined) {
      described ??= fromInfo(label);
    } else if (line.startsWith('#EXTVDJ:')) {
      const tagged = fromVirtualDj(line);
      described = tagged.title ? tagged : described;
    } else if (line !== '' && !line.startsWith('#')) {
      sink(described ?? {});
      described = undefined;
    }
  };

  let unfinished = '';
  for await (const chunk of text) {
    const lines = (unfinished + chunk).split(/[\r\n]+/);
    unfinished = lines.pop() ?? '';
    if (unfinished.length > MAX_PIECE_LENGTH) {
      throw new LibraryFileError(
        'A line of that playlist is too long to be a track. Export it again.',
      );
    }
    lines.forEach(line => readLine(line.trim()));
  }
  readLine(unfinished.trim());
  if (described) {
    sink(described);
  }
  return 'm3u';
}
