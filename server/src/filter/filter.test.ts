import fc from 'fast-check';
import {englishDataset} from 'obscenity';
import {describe, expect, it} from 'vitest';
import {isAllowed, maskText} from './filter';
import {externalCases, groupedCases} from './fixtures/cases';

const misjudged = (cases: ReturnType<typeof groupedCases>) =>
  cases
    .filter(({text, allowed}) => isAllowed(text) !== allowed)
    .map(({text}) => text);

describe('isAllowed', () => {
  const cases = groupedCases();
  it.each([...new Set(cases.map(({kind}) => kind))])(
    'judges messages of kind %s',
    kind => {
      expect(misjudged(cases.filter(item => item.kind === kind))).toEqual([]);
    },
  );

  it('judges the external cases', ({skip}) => {
    const external = externalCases();
    skip(external.length === 0, 'the external cases are absent');
    expect(misjudged(external)).toEqual([]);
  });
});

describe("obscenity's own list", () => {
  const listed = new Set(
    englishDataset.build().blacklistedTerms.map(
      ({id}) =>
        englishDataset.getPayloadWithPhraseMetadata({
          termId: id,
          startIndex: 0,
          endIndex: 0,
          matchLength: 0,
        }).phraseMetadata!.originalWord,
    ),
  );
  const mild =
    'anal anus arse ass bestiality boob cum dick hooker orgasm piss scat semen sex tit turd'.split(
      ' ',
    );
  const strong = [...listed].filter(
    word => !mild.includes(word) && !word.includes(' '),
  );
  const swap = (pairs: Record<string, string>) => (word: string) =>
    word.replace(/./g, letter => pairs[letter] ?? letter);
  const disguises: Record<string, (word: string) => string> = {
    plain: word => word,
    shouted: word => `${word.toUpperCase()}!!!`,
    plural: word => `${word}s`,
    spaced: word => [...word].join(' '),
    dotted: word => [...word].join('.'),
    stretched: word => word.replace(/[aeiou]/, '$&$&$&$&'),
    digits: swap({i: '1', o: '0', e: '3'}),
    // A final "!" is punctuation, so it never stands for a letter.
    signs: word => swap({a: '@', s: '$'})(word).replace(/i(?=.)/g, '!'),
    cyrillic: swap({a: 'а', o: 'о', e: 'е', c: 'с', i: 'і'}),
    accented: word => word.replace(/[aeiou]/g, '$&\u0301'),
    invisible: word => [...word].join('\u200b'),
    wide: word =>
      word.replace(/./g, letter =>
        String.fromCharCode(letter.charCodeAt(0) + 0xfee0),
      ),
  };

  it.each(Object.entries(disguises))(
    'refuses every slur and strong word, %s',
    (_name, disguise) => {
      expect(strong.length).toBeGreaterThan(40);
      const texts = strong.flatMap(word => [
        disguise(word),
        `what a ${disguise(word)} he is`,
      ]);
      expect(texts.filter(text => isAllowed(text))).toEqual([]);
    },
  );
});

describe('maskText', () => {
  it.each([
    ["Bitch, Don't Kill My Vibe", "*****, Don't Kill My Vibe"],
    ['Señor 🎉 ｓｈｉｔ é', 'Señor 🎉 **** é'],
    ['𝐟𝐮𝐜𝐤 it', '**** it'],
    ['s h i t song', '* * * * song'],
    ['see example.com/a now', 'see ************* now'],
    ['Ring 07700 900123', 'Ring ***** ******'],
  ])('masks only the offending part of %s', (text, masked) => {
    expect(maskText(text)).toBe(masked);
  });

  it.each([
    'will.i.am',
    'India.Arie',
    'The Pussycat Dolls',
    '5-1-5-0',
    '1, 2, 3, 4',
    '25 or 6 to 4',
    'Mr.Brightside',
  ])('leaves %s alone', text => expect(maskText(text)).toBe(text));

  it('keeps the length of any text, and changes only what is refused', () => {
    const piece = fc.oneof(
      fc.string({unit: 'binary', maxLength: 4}),
      fc.constantFrom(
        ' ',
        '.',
        'shit',
        'com',
        '555',
        '0142',
        'é',
        '\u200b',
        '\ud83d',
        '@',
      ),
    );
    fc.assert(
      fc.property(fc.array(piece), pieces => {
        const text = pieces.join('');
        const masked = maskText(text);
        expect([...masked]).toHaveLength([...text].length);
        expect(masked === text).toBe(isAllowed(text));
      }),
      {seed: 4, numRuns: 500},
    );
  });
});
