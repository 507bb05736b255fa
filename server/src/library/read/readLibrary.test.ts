import {createReadStream, existsSync, readFileSync} from 'node:fs';
import {Readable} from 'node:stream';
import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {songKey} from '@live-requests/domain/queue/songKey';
import {LibraryFileError} from './entry';
import {readLibrary} from './readLibrary';
import {SAMPLE_SONGS, SAMPLES} from './samples';

const read = (content, name = 'library') =>
  readLibrary(Readable.from([Buffer.from(content)]), name);
const names = file => file.tracks.map(({title, artist}) => ({title, artist}));
const titles = async content => (await read(content)).tracks.map(t => t.title);

function* endless(start, piece) {
  yield Buffer.from(start);
  for (const chunk = Buffer.from(piece.repeat(5000)); ;) {
    yield chunk;
  }
}

describe('formats', () => {
  it.each(Object.keys(SAMPLES))('reads %s by its content', async name => {
    const file = await read(SAMPLES[name]);
    expect(names(file)).toEqual(SAMPLE_SONGS);
    expect(file.skips).toEqual([]);
    expect(JSON.stringify(file)).not.toContain('secret');
    expect(file.tracks[1]).toMatchObject({bpm: null, musicalKey: null});
    if (!/itunes|playlist|typed/.test(name)) {
      expect(file.tracks[0]).toMatchObject({bpm: 124, musicalKey: 'Am'});
    }
  });

  it('names the numbered keys of a Spotify export', async () => {
    const file = await read(
      'Track Name,Artist Name(s),Key,Mode,Tempo\nA,B,9,0,114.944\nC,D,6,1,90',
    );
    expect(file.tracks).toMatchObject([
      {musicalKey: 'Am', bpm: 114.9},
      {musicalKey: 'F#'},
    ]);
  });

  it('keeps quotes that belong to a title in an unquoted export', async () => {
    expect(
      await titles('Name\tArtist\n"Heroes"\tA\n"Open\tB\n12" Mix\tC\n'),
    ).toEqual(['"Heroes"', '"Open', '12" Mix']);
  });

  it("undoes a spreadsheet's quoting between tabs", async () => {
    expect(
      await titles('Name\tArtist\tNote\n"""Heroes"""\tA\t"two\nlines"\nB\tC'),
    ).toEqual(['"Heroes"', 'B']);
    expect(await titles('Name\tArtist\n"Hey, You"\tA')).toEqual(['Hey, You']);
  });

  it('shortens a name to what a request can carry', async () => {
    const [title] = await titles(`Title,Artist\n${'🎵'.repeat(130)},A`);
    expect(title).toBe(`${'🎵'.repeat(119)}…`);
  });
});

describe('skipped entries', () => {
  it('counts each reason, with examples', async () => {
    const file = await read(
      'Title,Artist,BPM\nOne,A\nONE (Radio Edit),a,120\nHorn,\n,B\n,,90\nHey, You,C,100\nC:\\secret\\x.mp3,',
    );
    expect(file.tracks).toMatchObject([{title: 'One', bpm: 120}]);
    expect(file.skips).toEqual([
      {reason: 'duplicate', count: 1, examples: ['ONE (Radio Edit) – a']},
      {reason: 'no_artist', count: 1, examples: ['Horn']},
      {reason: 'no_title', count: 1, examples: ['B']},
      {reason: 'no_tags', count: 2, examples: []},
      {reason: 'extra_cells', count: 1, examples: ['Hey']},
    ]);
  });

  it('takes nothing from the paths of a playlist', async () => {
    const file = await read('/music/A - B.mp3\nC - D.mp3', 'set.M3U');
    expect(file.tracks).toEqual([]);
    expect(file.skips).toEqual([{reason: 'no_tags', count: 2, examples: []}]);
  });
});

describe('refusals', () => {
  it.each([
    [' \n', /empty/],
    ['My list\nFoo;Bar\n1;2', /found: “Foo”, “Bar”.*“Title” and “Artist”/],
    [Buffer.from('Title,Artist\nHalo,Beyoncé\n', 'latin1'), /not UTF-8/],
    [Buffer.from('Title,Artist\nA,B', 'utf16le'), /not UTF-8/],
    ['PK\u0003\u0004rest', /workbook/],
    ['<html><body/></html>', /<html>/],
    [String(SAMPLES['rekordbox.xml']).slice(0, 300), /cut short at line/],
    ['<!DOCTYPE NML [<!ENTITY a "aa">]><NML>&a;</NML>', /entities/],
    ['<NML>&a;</NML>', /damaged/],
    ['Title,Artist\n"One,A\nTwo,B\n', /never closed/],
    ['Title,Artist\n"One,A\nTwo,"B"\nThree,C', /never closed at “"One,A”/],
  ])('explains what is wrong with %j', async (content, message) => {
    await expect(read(content)).rejects.toThrow(message);
  });

  it.each([
    ['<NML>', '<a>', /nested/],
    ['<NML a="', 'xxxx', /damaged/],
    ['#EXTM3U\n', 'xxxx', /too long/],
    ['Title,Artist\n"', 'xxxx', /too long/],
    ['#EXTM3U\n', 'a.mp3\n', /more than 200,000 tracks/],
  ])('stops reading %j followed by endless %j', async (start, piece, why) => {
    await expect(
      readLibrary(Readable.from(endless(start, piece)), ''),
    ).rejects.toThrow(why);
  });
});

describe('properties', () => {
  it('gives back any table, whatever its separator and chunks', async () => {
    const word = fc.string({
      unit: fc.constantFrom(...'abé曲🎵,;|"\''),
      minLength: 1,
    });
    const quote = cell => `"${cell.replaceAll('"', '""')}"`;
    await fc.assert(
      fc.asyncProperty(
        fc.uniqueArray(fc.record({title: word, artist: word}), {
          selector: songKey,
        }),
        fc.constantFrom(',', ';', '\t', '|'),
        fc.constantFrom('\n', '\r\n', '\r'),
        fc.integer({min: 0, max: 200}),
        async (songs, separator, lineEnd, offset) => {
          // The padding puts the end of the first chunk somewhere among the songs.
          const padding = {title: ' '.repeat(65_500 - offset), artist: ''};
          const bytes = Buffer.from(
            [{title: 'Title', artist: 'Artist'}, padding, ...songs]
              .map(row => quote(row.title) + separator + quote(row.artist))
              .join(lineEnd),
          );
          const chunks = [bytes.subarray(0, 65_536), bytes.subarray(65_536)];
          const file = await readLibrary(Readable.from(chunks), '');
          expect(names(file)).toEqual(songs);
        },
      ),
      {seed: 1, numRuns: 100},
    );
  });

  it('reads or refuses a damaged file, and never fails otherwise', async () => {
    const edit = fc.tuple(
      fc.nat(),
      fc.nat(20),
      fc.string({unit: fc.constantFrom(...'"<>&/,;\t\n\r\0=#é ')}),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...Object.values(SAMPLES)),
        fc.array(edit, {minLength: 1, maxLength: 3}),
        async (sample, edits) => {
          let bytes = Buffer.from(sample);
          for (const [seed, cut, insert] of edits) {
            const at = seed % bytes.length;
            bytes = Buffer.concat([
              bytes.subarray(0, at),
              Buffer.from(insert),
              bytes.subarray(at + cut),
            ]);
          }
          const outcome = await read(bytes).catch(error => error);
          if (outcome instanceof Error) {
            expect(outcome).toBeInstanceOf(LibraryFileError);
          } else {
            for (const {title, artist} of outcome.tracks) {
              expect(`${title}|${artist}`).toMatch(/^\P{Cc}+\|\P{Cc}+$/u);
            }
          }
        },
      ),
      {seed: 2, numRuns: 1500},
    );
  });
});

describe('real exports', () => {
  const folder = new URL(
    '../../../../../shared/cases/libraries/',
    import.meta.url,
  );

  it('gives the expected tracks of each', async ({skip}) => {
    skip(!existsSync(folder), '../shared/cases/libraries is absent');
    const cases = JSON.parse(
      readFileSync(new URL('expected.json', folder), 'utf8'),
    );
    for (const {file: name, entries, distinct, tracks} of cases) {
      const bytes = createReadStream(new URL(name, folder));
      const file = await readLibrary(bytes, name);
      const complete = tracks.filter(track => track.title && track.artist);
      const skipped = file.skips.reduce((sum, {count}) => sum + count, 0);
      expect([name, file.tracks.length, skipped]).toEqual([
        name,
        distinct,
        entries - distinct,
      ]);
      expect(names(file)).toEqual([
        ...new Map(complete.map(track => [songKey(track), track])).values(),
      ]);
    }
  });
});
