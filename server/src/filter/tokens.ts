import {matchesOf, type Span} from './span';

/** One way to read a stretch of text as a single word. */
export interface Reading extends Span {
  word: string;
  /** Pieced together, so even an unmistakable stem has to explain the whole word. */
  isGuess?: boolean;
}

/** The signs that people type in place of each letter. */
export const STAND_INS: Readonly<Record<string, string>> = {
  a: '@4',
  b: '8',
  c: '(¢<',
  e: '3€',
  g: '69',
  i: '1!|¡',
  l: '1|',
  o: '0',
  s: '$5',
  t: '7+',
  z: '2',
};
export const LETTER_FOR = new Map(
  Object.entries(STAND_INS)
    .reverse()
    .flatMap(([letter, signs]) =>
      Array.from(signs, sign => [sign, letter] as const),
    ),
);

// Latin, Greek and Cyrillic; a word in any other script ends at its edge.
const LETTERS = 'a-z\\u00df-\\u052f';
const SIGNS = [...LETTER_FOR.keys()].join('');
const TOKEN = new RegExp(`[${LETTERS}${SIGNS}]+(?:'[${LETTERS}]+)*`, 'g');
const LETTER_RUN = new RegExp(`[${LETTERS}]+`, 'g');
export const ONLY_LETTERS = new RegExp(`^[${LETTERS}]+$`);
const SIGN = new RegExp(`[${SIGNS}]`, 'g');

export function spell(word: string): string {
  return word
    .replace(SIGN, sign => LETTER_FOR.get(sign) ?? sign)
    .replaceAll("'", '');
}

/** Runs of letters and stand-ins, without the punctuation that ends a sentence. */
export function tokensOf(text: string): Reading[] {
  return matchesOf(text, TOKEN).map(({0: run, index: start}) => {
    let length = run.length;
    while (length > 1 && '!|(<+'.includes(run.charAt(length - 1))) {
      length--;
    }
    return {start, end: start + length, word: run.slice(0, length)};
  });
}

/** A token with digits or signs in it: they may be letters ("sh1t"), or part it ("shit4ever"). */
export function standInReadings(token: Reading): Reading[] {
  const runs = matchesOf(token.word, LETTER_RUN).map(({0: word, index}) => ({
    start: token.start + index,
    end: token.start + index + word.length,
    word,
  }));
  if (runs.length === 0) {
    return [];
  }
  const spellings = new Set([
    spell(token.word),
    spell(token.word.replace(/(?<!\d)\d+$/, '')),
    spell(token.word.replace(/[1|]/g, 'l')),
    spell(token.word.replace(/^[(<¡@]/, '')),
  ]);
  return [...runs, ...Array.from(spellings, word => ({...token, word}))];
}
