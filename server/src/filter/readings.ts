import {OFTEN_DISGUISED} from './lexicon';
import {matchesOf, spanOf} from './span';
import {
  LETTER_FOR,
  ONLY_LETTERS,
  spell,
  standInReadings,
  tokensOf,
  type Reading,
} from './tokens';

const CHUNK_WITH_HOLE =
  /(?<!\S)(?=\S{0,30}(?:[a-z][^a-z\s']\S|[a-z][*#]|[$5][a-z]*\*))\S{3,32}(?!\S)/g;
const CHUNK_EDGES = /^[^a-z$5@]+|[.,!?:;)"'\u0080-\uffff]+$/g;
const LONGEST_GAP = 4;

const DISGUISED_STARTS = new Set(
  OFTEN_DISGUISED.flatMap(word =>
    Array.from(word, (_, at) => word.slice(0, at + 1)),
  ),
);

function joined(tokens: readonly Reading[]): Reading {
  return {
    start: tokens[0]?.start ?? 0,
    end: tokens.at(-1)?.end ?? 0,
    word: spell(tokens.map(token => token.word).join('')),
  };
}

/** Splits wherever `breaks` says two neighbours do not belong together. */
function groups(
  tokens: readonly Reading[],
  breaks: (token: Reading, group: readonly Reading[]) => boolean,
): Reading[][] {
  const found: Reading[][] = [];
  for (const token of tokens) {
    const group = found.at(-1);
    if (group && !breaks(token, group)) {
      group.push(token);
    } else {
      found.push([token]);
    }
  }
  return found.filter(group => group.length >= 3);
}

/** "f u c k" and "s.h.i.t", also next to a real one-letter word or a second spelled word. */
function spelledOut(text: string, tokens: readonly Reading[]): Reading[] {
  const gap = (left?: Reading, right?: Reading): string =>
    text.slice(left?.end, right?.start);
  const runs = groups(
    tokens.filter(token => token.word.length === 1),
    (token, group) => {
      const between = gap(group.at(-1), token);
      return between.length > LONGEST_GAP || /[a-z]/.test(between);
    },
  ).filter(run => run.some(token => ONLY_LETTERS.test(token.word)));
  return runs.flatMap(run => {
    const evenlySpaced = groups(
      run,
      (token, group) =>
        group.length > 1 &&
        gap(group.at(-1), token) !== gap(group[0], group[1]),
    );
    const lead = /^(?:ura|ur|[aiu])?/.exec(joined(run).word)?.[0].length;
    const tail = /[aiu]$/.test(run.at(-1)?.word ?? '') ? -1 : undefined;
    return [run, run.slice(lead), run.slice(0, tail), ...evenlySpaced].map(
      joined,
    );
  });
}

/** "fu ck" and "bi.tch". Only a few words are sought, since most neighbours join into something. */
function splitWords(tokens: readonly Reading[]): Reading[] {
  const spelled = tokens.map(token =>
    ONLY_LETTERS.test(token.word) ? token.word : spell(token.word),
  );
  const found: Reading[] = [];
  tokens.forEach((first, from) => {
    let word = spelled[from] ?? '';
    let end = first.end;
    for (let at = from + 1; DISGUISED_STARTS.has(word); at++) {
      const next = tokens[at];
      if (!next || next.start - end > LONGEST_GAP) {
        break;
      }
      word += spelled[at];
      end = next.end;
      if (
        OFTEN_DISGUISED.some(
          stem =>
            word.startsWith(stem) &&
            stem.length > word.length - next.word.length,
        )
      ) {
        found.push({start: first.start, end, word, isGuess: true});
      }
    }
  });
  return found;
}

function fitsAt(signs: readonly string[], stem: string, from: number): boolean {
  let holes = 0;
  let digits = 0;
  for (let at = 0; at < stem.length; at++) {
    const sign = signs[from + at];
    if (sign !== stem[at] && LETTER_FOR.get(sign ?? '') !== stem[at]) {
      if (at === 0 || sign === undefined || /[\p{L}']/u.test(sign)) {
        return false;
      }
      holes++;
      digits += /\d/.test(sign) ? 1 : 0;
    }
  }
  return holes > 0 && (digits === 0 || holes === 1);
}

/** "f*ck", "bulls**t" and "sh_t": signs that stand for any letter. */
function filledIn(match: RegExpExecArray): Reading[] {
  const signs = Array.from(
    match[0].replace(/^\*+(.*?)\*+$/, '$1').replace(CHUNK_EDGES, ''),
  );
  const found: Reading[] = [];
  signs.forEach((sign, from) => {
    const letter = LETTER_FOR.get(sign) ?? sign;
    for (const stem of DISGUISED_STARTS.has(letter) ? OFTEN_DISGUISED : []) {
      if (stem[0] === letter && fitsAt(signs, stem, from)) {
        const word = signs
          .toSpliced(from, stem.length, stem)
          .join('')
          .replaceAll('*', '');
        // A lone star inside a word is deliberate; a dot or a dash may be punctuation.
        const isGuess = !/^[a-z]+\*[a-z]+$/.test(match[0]);
        found.push({...spanOf(match), word: spell(word), isGuess});
      }
    }
  });
  return found;
}

/** A letter typed three times or more may stand for one, or for a double. */
function unstretched(reading: Reading): Reading[] {
  const single = reading.word.replace(/(.)\1{2,}/g, '$1');
  const vowelsSingle = reading.word.replace(/([aeiou])\1+/g, '$1');
  return [single, vowelsSingle].map(word => ({...reading, word}));
}

/** Every word that folded text shows or hides. */
export function readingsOf(text: string): Reading[] {
  const tokens = tokensOf(text);
  const isPlain = ({word}: Reading): boolean => ONLY_LETTERS.test(word);
  const readings = tokens
    .filter(isPlain)
    .concat(
      tokens.filter(token => !isPlain(token)).flatMap(standInReadings),
      spelledOut(text, tokens),
      splitWords(tokens),
      matchesOf(text, CHUNK_WITH_HOLE).flatMap(filledIn),
    )
    .filter(({word}) => word.length > 1);
  return readings.concat(
    readings.filter(({word}) => /(.)\1\1/.test(word)).flatMap(unstretched),
  );
}
