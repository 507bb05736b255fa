import {matchesOf, oneOf, spanOf, wordsOf, type Span} from './span';

const NUMBER_WORDS = new Map(
  [
    'zero one two three four five six seven eight nine',
    'cero uno dos tres cuatro cinco seis siete ocho nueve',
    'oh',
    'o',
    'nought',
  ].flatMap(list =>
    wordsOf(list).map((word, digit) => [word, String(digit)] as const),
  ),
);
NUMBER_WORDS.set('hundred', '00');
const REPEATS: Record<string, number> = {double: 2, triple: 3, treble: 3};
const NUMBER_WORD = oneOf([...NUMBER_WORDS.keys()].join(' '));
const LONG_NUMBER_WORD = `(?!oh?(?!ne|cho))${NUMBER_WORD}`;

// Digits may hold a letter o or l in place of 0 or 1, and number words may run together.
const GROUP = new RegExp(
  `(?:\\b(double|triple|treble) )?(?:((?:(?<![a-z])o)?\\d(?:[ol]{0,3}\\d)*(?:o{1,3}(?![a-z]))?)|(?<![a-z])((?:${LONG_NUMBER_WORD}){1,15}|oh?)(?![a-z']))`,
  'g',
);
const SPOKEN_DIGIT = new RegExp(
  oneOf([...NUMBER_WORDS.keys()].sort((a, b) => b.length - a.length).join(' ')),
  'g',
);
const GAP = /^(?:[^a-z:%]{0,5}|x| (?:dash|dot|then) )$/;

const DAY = '(?:0?[1-9]|[12]\\d|3[01])';
const YEAR = '(?:19|20)\\d\\d';
const NOT_A_PHONE = new RegExp(
  `(?<!\\d[.,/-]?)(?:${[
    `${DAY}[./-]${DAY}[./-](?:${YEAR}|\\d\\d)(?:-${DAY}[./]${DAY}[./](?:${YEAR}|\\d\\d))?`,
    `${YEAR}[./-]${DAY}[./-]${DAY}`,
    '[012]?\\d[.:][0-5]\\d(?:[-/][012]?\\d[.:][0-5]\\d){0,5}',
    '[1-9]\\d?(?:[.,]\\d{3}){1,2}(?:[.,]\\d\\d)?',
    '[1-9]\\d{0,2}(?:[.,]\\d{3}){0,3}[.,]000',
    '(?<=[$£€¥₹] ?)[1-9]\\d{0,8}(?:[.,]\\d\\d)?',
    '\\d{1,12}/10{1,2}',
    '\\d\\.\\d{3,8}',
    '[1-9](?:00|15|30|45)-[012]\\d(?:00|15|30|45)',
  ].join('|')})(?![.,/-]?\\d)`,
  'g',
);
const CALL_CUE = new RegExp(
  `\\b${oneOf('call ring te?xt whats?app phone tel cell mobile dial sms hmu digits llama(?:me)? appelle my.n(?:umber|um|o)')}\\b[^\\d]{0,14}$`,
);
const LIST_CUE = new RegExp(
  `\\b${oneOf('table booth room seat locker ticket order booking ref reference receipt score bpm flight lottery raffle bus route age')}s?\\b[^\\d]{0,12}$`,
);
const COMPACT_DATE = new RegExp(
  `^(?:[0-3]\\d[0-3]\\d${YEAR}|${YEAR}[01]\\d[0-3]\\d)$`,
);
const YEAR_OR_TIME = new RegExp(`^(?:${YEAR}|(?:[01]\\d|2[0-4])[0-5][05])$`);

const TEMPO = /^1\d\d$/;

interface NumberRun extends Span {
  groups: string[];
}

function digitsOf([, repeat, typed, spoken = '']: RegExpExecArray): string {
  const digits =
    typed?.replaceAll('o', '0').replaceAll('l', '1') ??
    spoken.replace(SPOKEN_DIGIT, word => NUMBER_WORDS.get(word) ?? '');
  return digits.charAt(0).repeat(REPEATS[repeat ?? ''] ?? 1) + digits.slice(1);
}

function numberRuns(text: string): NumberRun[] {
  const runs: NumberRun[] = [];
  for (const match of matchesOf(text, GROUP)) {
    const {start, end} = spanOf(match);
    const run = runs.at(-1);
    if (run && GAP.test(text.slice(run.end, start))) {
      run.groups.push(digitsOf(match));
      run.end = end;
    } else {
      runs.push({start, end, groups: [digitsOf(match)]});
    }
  }
  return runs;
}

/** Countdowns, dance counts, chants, and neighbouring tables or tempos. */
function isCounting(groups: readonly string[]): boolean {
  const reach = groups.every(group => group.length > 1) ? 12 : 1;
  const steps = groups
    .slice(1)
    .map((group, at) => Math.abs(Number(group) - Number(groups[at])));
  const small = steps.filter(
    step => step <= reach && (step > 0 || reach > 1),
  ).length;
  return steps.length > 0 && small >= steps.length * 0.75;
}

function isOrdinary(groups: readonly string[], digits: string): boolean {
  return (
    new Set(digits).size <= 2 ||
    COMPACT_DATE.test(digits) ||
    isCounting(groups) ||
    '123456789'.includes(digits) ||
    groups.every(group => TEMPO.test(group)) ||
    groups.every(group => YEAR_OR_TIME.test(group)) ||
    groups.every(group => /^[1-9]\d?[05]?0+$/.test(group))
  );
}

function isListOrDate(groups: readonly string[], shape: string): boolean {
  if (groups.some(group => group.length > 2)) {
    const yearsOrTimes = groups.filter(group => YEAR_OR_TIME.test(group));
    return yearsOrTimes.join('').length * 2 + 2 >= groups.join('').length;
  }
  // Five pairs is how several countries write a number; a list usually rises.
  const rises = groups.every((group, at) => group >= (groups[at - 1] ?? ''));
  return rises || shape !== '2-2-2-2-2';
}

function isPhone(text: string, {start, end, groups}: NumberRun): boolean {
  const digits = groups.join('');
  if (digits.length < 7) {
    return false;
  }
  const before = text.slice(Math.max(0, start - 30), start);
  if (
    /(?:\+ ?\(?|plus )$/.test(before) &&
    digits.length >= 9 &&
    !isCounting(groups)
  ) {
    return true;
  }
  if (isOrdinary(groups, digits)) {
    return false;
  }
  const shape = groups.map(group => group.length).join('-');
  if (
    CALL_CUE.test(before) ||
    /(?:^|-)(?:3-3-4|5-3-3|5-6)(?:-|$)/.test(shape) ||
    (digits.length >= 10 && digits.startsWith('0'))
  ) {
    return true;
  }
  if (LIST_CUE.test(before)) {
    return false;
  }
  if (groups.every(group => group.length === 1)) {
    return true;
  }
  if (groups.some(group => group.length >= 7) || /^(?:3-4|4-4)$/.test(shape)) {
    return true;
  }
  return (
    digits.length >= 9 &&
    !text.slice(start, end).includes(', ') &&
    !isListOrDate(groups, shape)
  );
}

/** Phone numbers in digits or words, leaving dates, times, prices and lists of numbers alone. */
export function findPhones(text: string): Span[] {
  const rest = text.replace(NOT_A_PHONE, found => ':'.repeat(found.length));
  return numberRuns(rest).filter(run => isPhone(rest, run));
}
