import {LRUCache} from 'lru-cache';
import {fold} from './fold';
import {spansOf, type Span} from './span';
import {STAND_INS} from './tokens';

/** A venue's own additions. Each term is plain text: a word or a phrase, in any script. */
export interface VenueTerms {
  banned: readonly string[];
  allowed: readonly string[];
}

const WORD_SIGN = /[\p{L}\p{N}\p{M}]/u;
// Scripts written without spaces, or with particles joined on, have no word edges to respect.
const UNSPACED =
  /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/u;
// Spelled-out ranges compile far faster than Unicode properties, once for each term.
const SPACED_LETTER = '[a-z0-9\\u00df-\\u0dff]';
const GAP = '[^a-z0-9\\u00df-\\u1fff\\u3040-\\ud7ff]';
const LONGEST_STRETCH = 30;
// V8 stops optimising a pattern beyond about 20 kB.
const TERMS_PER_PATTERN = 20;

function literal(sign: string): string {
  return sign.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');
}

function signPattern(sign: string, mayBeStarred: boolean): string {
  return WORD_SIGN.test(sign)
    ? `[${sign}${STAND_INS[sign] ?? ''}${mayBeStarred ? '*' : ''}]`
    : literal(sign);
}

/** The word as typed, with stand-ins, or stretched. A mere double is another word: "good" is not "god". */
function wordPattern(word: string): string {
  return word.replace(/(.)\1*/gsu, (run: string, sign: string, at: number) => {
    const count = run.length / sign.length;
    const typed = signPattern(sign, at > 0 && word.length > 3).repeat(count);
    const shortest = Math.max(3, count + 1);
    return /\p{L}/u.test(sign)
      ? `(?:${sign}{${shortest},${shortest + LONGEST_STRETCH}}|${typed})`
      : typed;
  });
}

function termPattern(term: string): string {
  const words = term.split(/\s+|(?<=\p{L})-(?=\p{L})/u);
  const signs = Array.from(words.join(''));
  const forms = [
    words
      .map(word => word.split("'").map(wordPattern).join("'?"))
      .join(`${GAP}{0,4}`),
  ];
  if (signs.length > 2 || UNSPACED.test(term)) {
    const isUnspaced = UNSPACED.test(term);
    forms.push(
      signs
        .map(sign => signPattern(sign, false))
        .join(`${GAP}{${isUnspaced ? 0 : 1},3}`),
    );
  }
  // Digits that merely look like the word (505 for "sos") are a number.
  const notNumber = /^[a-z]+$/.test(term) ? `(?<!\\d{${term.length}})` : '';
  return `(?:${forms.join('|')})${notNumber}`;
}

function hasEdge(sign: string | undefined): boolean {
  return sign !== undefined && WORD_SIGN.test(sign) && !UNSPACED.test(sign);
}

/** Longest first, so that a phrase wins over the word it starts with. */
function compile(terms: readonly string[]): RegExp[] {
  const folded = [...new Set(terms.map(term => fold(term).text.trim()))]
    .filter(term => /[^\s']/.test(term))
    .sort((a, b) => b.length - a.length);
  const patterns: RegExp[] = [];
  for (const startsWord of [true, false]) {
    const before = startsWord ? `(?<!${SPACED_LETTER})` : '';
    const sources = folded
      .filter(term => hasEdge(Array.from(term)[0]) === startsWord)
      .map(
        term =>
          termPattern(term) +
          (hasEdge(Array.from(term).at(-1)) ? `(?!${SPACED_LETTER})` : ''),
      );
    for (let at = 0; at < sources.length; at += TERMS_PER_PATTERN) {
      const batch = sources.slice(at, at + TERMS_PER_PATTERN);
      patterns.push(new RegExp(`${before}(?:${batch.join('|')})`, 'gu'));
    }
  }
  return patterns;
}

// Keyed by content, so a list read afresh from the database is not compiled again.
const compiled = new LRUCache<string, RegExp[], readonly string[]>({
  maxSize: 5_000,
  sizeCalculation: patterns => patterns.length + 1,
  memoMethod: (_key, _stale, {context}) => compile(context),
});

/** Where any of the terms stands as whole words in folded text, plain or disguised. */
export function findTerms(text: string, terms: readonly string[]): Span[] {
  if (terms.length === 0) {
    return [];
  }
  return compiled
    .memo(JSON.stringify(terms), {context: terms})
    .flatMap(pattern => spansOf(text, pattern));
}
