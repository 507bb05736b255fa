import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {buildIndex} from './buildIndex';
import {searchIndex} from './searchIndex';
import {queryWords} from './words';

const SONGS = [
  ['Love Story (Extended Mix)', 'Taylor Swift'],
  ['Crazy in Love', 'Beyoncé'],
  ['Lovefool', 'The Cardigans'],
  ['Love', 'Keyshia Cole'],
  ['Live Forever', 'Oasis'],
  ['Dancing Queen', 'ABBA'],
  ['Queen of Dancing', 'Night Shift'],
  ['Mr. Brightside', 'Killers'],
  ['Thunderstruck', 'AC/DC'],
  ['So What', 'P!nk'],
  ["Don't Stop Believin'", 'Journey'],
  ['Uptown Funk', 'Mark Ronson'],
  ['Must Be the Moon', '!!!'],
  ['夜に駆ける', 'YOASOBI'],
  ['Группа крови', 'Кино'],
].map(([title, artist]) => ({title, artist}));

const index = await buildIndex([SONGS]);
const find = (query, limit = 10) =>
  searchIndex(index, queryWords(query), limit).map(
    hit => SONGS[hit.position].title,
  );

describe('searchIndex', () => {
  it.each([
    ['BEYONCE', 'Crazy in Love'],
    ['abba queen dancing', 'Dancing Queen'],
    ['dancing queen by abba', 'Dancing Queen'],
    ['dancing q', 'Dancing Queen'],
    ['queen of d', 'Queen of Dancing'],
    ['the killers', 'Mr. Brightside'],
    ['brigthside', 'Mr. Brightside'],
    ['brigts', 'Mr. Brightside'],
    ['vrightside', 'Mr. Brightside'],
    ['aba', 'Dancing Queen'],
    ['acdc', 'Thunderstruck'],
    ['ac dc', 'Thunderstruck'],
    ['pink', 'So What'],
    ['don’t stop believing', "Don't Stop Believin'"],
    ['up town funk', 'Uptown Funk'],
    ['dancingqueen', 'Dancing Queen'],
    ['!!!', 'Must Be the Moon'],
    ['駆ける', '夜に駆ける'],
    ['КИНО група', 'Группа крови'],
  ])('puts first for %j: %s', (query, title) => {
    expect(find(query)[0]).toBe(title);
  });

  it('ranks a whole title first and a slip last', () => {
    const found = find('love');
    expect(found).toHaveLength(5);
    expect([found[0], found[4]]).toEqual(['Love', 'Live Forever']);
    expect(find('love', 2)).toEqual(found.slice(0, 2));
  });

  it.each(['', '  ', 'zzzz', 'oasis abba', '%'])('finds nothing for %j', q => {
    expect(find(q)).toEqual([]);
  });

  it('finds nothing in an empty list', async () => {
    expect(searchIndex(await buildIndex([]), ['love'], 5)).toEqual([]);
  });

  it('finds any song of a large list after any one slip', async () => {
    const letter = fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz');
    const word = fc.string({unit: letter, minLength: 4, maxLength: 9});
    const songs = fc
      .sample(fc.tuple(word, word, word), {seed: 3, numRuns: 5000})
      .map(([a, b, artist]) => ({title: `${a} ${b}`, artist}));
    const large = await buildIndex([songs.slice(0, 99), songs.slice(99)]);
    fc.assert(
      fc.property(
        fc.nat(4999),
        fc.nat(),
        fc.nat(3),
        letter,
        (id, n, kind, c) => {
          const text = `${songs[id].artist} ${songs[id].title}`;
          const at = n % text.length;
          const [before, here, after] = [
            text.slice(0, at),
            text[at],
            text.slice(at + 1),
          ];
          const typed = [
            before + after,
            before + c + after,
            before + c + here + after,
            before + after.charAt(0) + here + after.slice(1),
          ][kind];
          expect(searchIndex(large, queryWords(typed), 3)[0]?.position).toBe(
            id,
          );
        },
      ),
      {seed: 4, numRuns: 1000},
    );
  });

  it('answers any text with distinct songs, best first', () => {
    fc.assert(
      fc.property(
        fc.string({unit: fc.constantFrom(...'love the!夜🎵\uffff-')}),
        query => {
          const hits = searchIndex(index, queryWords(query), 10);
          expect(new Set(hits.map(hit => hit.position)).size).toBe(hits.length);
          expect(hits).toEqual(hits.toSorted((a, b) => b.score - a.score));
        },
      ),
      {seed: 5, numRuns: 500},
    );
  });
});
