import {foldText} from '@live-requests/domain/queue/songKey';

export const MAX_WORD_LENGTH = 24;

const PLAIN = /^[a-z0-9 ]*$/;
const WORD = /[\p{L}\p{N}\p{M}]+/gu;
const STYLED_LETTER = /(?<=\p{L})[!$](?=[\p{L}$])/gu;
const UNSPACED_SCRIPT =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}]/u;
const VERSION_LABEL = /.(?:[([]| - | f(?:ea)?t\.? | featuring )/;

/** Words that people add or leave out freely. */
export const FILLER_WORDS = new Set([
  'the',
  'and',
  'by',
  'feat',
  'ft',
  'featuring',
]);

export interface IndexedWord {
  text: string;
  /** Which word of its title or artist it is, or stands for. */
  place: number;
}

export interface IndexedName {
  words: IndexedWord[];
  /** How many words come before a bracket or credit, as in "Levels (Radio Edit)". */
  mainWords: number;
  allWords: number;
}

const clip = (word: string): string => word.slice(0, MAX_WORD_LENGTH);

function split(folded: string): string[] {
  if (PLAIN.test(folded)) {
    return folded.split(' ').filter(Boolean);
  }
  const spelled = folded.replace(STYLED_LETTER, sign =>
    sign === '!' ? 'i' : 's',
  );
  // A name of symbols alone, such as "!!!", is searched as it stands.
  return spelled.match(WORD) ?? folded.split(/\s+/).filter(Boolean);
}

export function queryWords(query: string): string[] {
  return split(foldText(query)).map(clip);
}

/** The words of a title or artist, with the other ways that people type them. */
export function indexName(name: string): IndexedName {
  const folded = foldText(name);
  const parts = split(folded);
  const words = parts.map((part, place) => ({text: clip(part), place}));
  if (PLAIN.test(folded)) {
    return {words, mainWords: parts.length, allWords: parts.length};
  }

  // "AC/DC" and "R.E.M." are also typed as one word.
  for (const token of folded.split(' ')) {
    const pieces = PLAIN.test(token) ? [] : split(token);
    if (pieces.length > 1) {
      const place = Math.max(0, parts.indexOf(pieces[0] ?? ''));
      const text = clip(pieces.join(''));
      words.push(...pieces.map((_, i) => ({text, place: place + i})));
    }
  }
  // Without spaces a word may start at any letter.
  if (UNSPACED_SCRIPT.test(folded)) {
    for (const part of parts.filter(text => UNSPACED_SCRIPT.test(text))) {
      for (let start = 1; start < Math.min(part.length, 16); start++) {
        words.push({text: clip(part.slice(start)), place: Infinity});
      }
    }
  }
  const labelAt = folded.search(VERSION_LABEL);
  const main = labelAt < 0 ? parts : split(folded.slice(0, labelAt + 1));
  return {words, mainWords: main.length, allWords: parts.length};
}
