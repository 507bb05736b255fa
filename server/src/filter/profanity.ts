import {
  COMPOUND_HEADS,
  COMPOUND_TAILS,
  ENDINGS,
  INNOCENT_WORDS,
} from './lexicon';
import {INNOCENT_PHRASES, STRONG_PHRASES} from './phrases';
import {readingsOf} from './readings';
import {insideAny, oneOf, spansOf, type Span} from './span';
import {squeeze, stemsIn, type Stem} from './stems';
import type {Reading} from './tokens';

const HEAD = new RegExp(`^${oneOf(squeeze(COMPOUND_HEADS))}{0,3}$`);
const ENDING = oneOf(squeeze(ENDINGS));
// The leading dot is the stem's last letter, kept so that repeats of it collapse.
const TAIL = new RegExp(
  `^.${ENDING}?(?:${oneOf(squeeze(COMPOUND_TAILS))}${ENDING}?)?$`,
);
const PLURAL = /^.(?:[sz]|(?<=[os])es)?$/;
const LONGEST_COMPOUND = 200;

function explainsWord(
  {word, isGuess}: Reading,
  {reach, ...stem}: Stem,
): boolean {
  if (reach === 'anywhere' && !isGuess) {
    return true;
  }
  if (word.length > LONGEST_COMPOUND) {
    return false;
  }
  const rest = squeeze(word.slice(stem.end - 1));
  return reach === 'word'
    ? stem.start === 0 && PLURAL.test(rest)
    : HEAD.test(squeeze(word.slice(0, stem.start))) && TAIL.test(rest);
}

function isRefused(reading: Reading): boolean {
  return stemsIn(reading.word).some(stem => explainsWord(reading, stem));
}

/** Slurs and strong profanity in folded text. */
export function findProfanity(text: string): Span[] {
  const found = [
    ...readingsOf(text)
      .filter(isRefused)
      .filter(({start, end}) => !INNOCENT_WORDS.has(text.slice(start, end))),
    ...spansOf(text, STRONG_PHRASES),
  ];
  if (found.length === 0) {
    return found;
  }
  const isInnocent = insideAny(spansOf(text, INNOCENT_PHRASES));
  return found.filter(span => !isInnocent(span));
}
