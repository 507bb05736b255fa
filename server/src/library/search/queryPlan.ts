import type {Vocabulary, WordRange} from './vocabulary';
import {FILLER_WORDS, MAX_WORD_LENGTH} from './words';

/** What a song earns for one typed word. */
export const POINTS = {exact: 40, prefix: 30, typo: 12, typoInPrefix: 8};

export interface Term {
  /** Weakest first, so that a better match of the same song replaces it. */
  matches: (WordRange & {points: number})[];
  isOptional: boolean;
}

const MAX_QUERY_WORDS = 10;
const MIN_LENGTH_FOR_TYPO_IN_PREFIX = 4;
const SPELLED_WITH_LETTERS =
  /^[\p{Script=Latin}\p{Script=Cyrillic}\p{Script=Greek}\d]+$/u;

const isEmpty = (range: WordRange): boolean => range.from === range.to;

function matchesFor(
  vocabulary: Vocabulary,
  word: string,
  allowTypo: boolean,
): Term['matches'] {
  const inPrefix: Term['matches'] = [];
  const whole: Term['matches'] = [];
  if (allowTypo && SPELLED_WITH_LETTERS.test(word)) {
    vocabulary.forEachCorrection(word, (spelling, within) => {
      const range = vocabulary.startingWith(spelling, within);
      if (isEmpty(range)) {
        return;
      }
      whole.push({...vocabulary.exactly(spelling, range), points: POINTS.typo});
      if (
        Math.min(word.length, spelling.length) >= MIN_LENGTH_FOR_TYPO_IN_PREFIX
      ) {
        inPrefix.push({...range, points: POINTS.typoInPrefix});
      }
    });
  }
  return [
    ...inPrefix,
    ...whole,
    {...vocabulary.startingWith(word), points: POINTS.prefix},
    {...vocabulary.exactly(word), points: POINTS.exact},
  ].filter(range => !isEmpty(range));
}

export function planQuery(
  vocabulary: Vocabulary,
  typed: string[],
  allowTypos: boolean,
): Term[] {
  const words = typed.slice(0, MAX_QUERY_WORDS);
  const hasOnlyFiller = words.every(word => FILLER_WORDS.has(word));
  // Nearly anything is one slip from a very short word, unless others narrow it down.
  const shortestTypo = words.join('').length >= 5 ? 1 : 3;
  return words.map(word => ({
    matches: matchesFor(
      vocabulary,
      word,
      allowTypos && word.length >= shortestTypo,
    ),
    isOptional: !hasOnlyFiller && FILLER_WORDS.has(word),
  }));
}

/** The same query with one space added, removed, moved or typed as a letter, where that makes known words. */
export function respacings(
  vocabulary: Vocabulary,
  typed: string[],
): string[][] {
  const words = typed.slice(0, MAX_QUERY_WORDS);
  const found: {reading: string[]; shortest: number}[] = [];
  const consider = (at: number, replaced: number, ...parts: string[]) => {
    const areKnown = parts.every(
      (part, i) =>
        part !== '' &&
        !isEmpty(
          i < parts.length - 1
            ? vocabulary.exactly(part)
            : vocabulary.startingWith(part),
        ),
    );
    if (areKnown) {
      found.push({
        reading: words.toSpliced(at, replaced, ...parts),
        shortest: Math.min(...parts.map(part => part.length)),
      });
    }
  };
  for (const [at, word] of words.entries()) {
    for (let cut = 1; cut < word.length; cut++) {
      consider(at, 1, word.slice(0, cut), word.slice(cut));
      if (word.length > 5) {
        consider(at, 1, word.slice(0, cut), word.slice(cut + 1));
      }
    }
    const next = words[at + 1];
    if (next) {
      consider(at, 2, (word + next).slice(0, MAX_WORD_LENGTH));
      consider(at, 2, word.slice(0, -1), word.slice(-1) + next);
      consider(at, 2, word + next.charAt(0), next.slice(1));
    }
  }
  // A reading that mends an unknown word, into long words, is least likely to be chance.
  const unknown = words.filter(word => isEmpty(vocabulary.startingWith(word)));
  return found
    .filter(({reading}) => !unknown.some(word => reading.includes(word)))
    .sort((a, b) => b.shortest - a.shortest)
    .map(({reading}) => reading);
}
