import {EVERYDAY_WORDS} from './everydayWords';
import {sourceSpan, type Folded} from './fold';
import {oneOf, spanOf} from './span';
import {TOP_LEVEL_DOMAINS} from './topLevelDomains';

const INVITATION = new RegExp(
  `(?:\\b${oneOf('visit check(?:_out)? (?:go|head)_to follow(?:_(?:me|us)(?:_(?:on|at))?)? (?:tickets|pics|photos|info|up|us|me|more)_(?:at|on|from) website site link url via').replaceAll('_', ' ')}:?|[a-z]:) $`,
);
const NOT_A_NAME =
  /^(?:the|a|polka|little|red|aunt|auntie|mr|mrs|ms|dr|st|ft|feat|vs|\d+)$/;
// "Com" is Portuguese for "with".
const PORTUGUESE =
  /^com (?:amor|carinho|certeza|voces?|muit[oa]s?|tod[oa]s?|[ao]s?|meus?|minhas?|uma?|el[ea])\b/;
const CLASSIC_ENDING = /^(?:c[o0]m|net|org)$/;
// What follows an address, but seldom the first word of a sentence.
const AFTER_ADDRESS =
  /^(?:[.,!)]* ?$| [^a-z0-9]| (?:for|now|tonight|has)\b| is (?!it\b))/;

/** A name, a dot and an ending, which may be an address or two sentences. */
interface Candidate {
  name: string;
  dot: string;
  ending: string;
  hasPath: boolean;
  /** The ending is written like "This". */
  isCapitalised: boolean;
  before: string;
  after: string;
}

function isEveryday(name: string): boolean {
  return EVERYDAY_WORDS.has(name) || /([a-z])\1\1/.test(name);
}

/** With a space or a stand-in for the dot, only an ending that is no word gives an address away. */
function isDisguisedLink({
  name,
  dot,
  ending,
  hasPath,
  isCapitalised,
  after,
}: Candidate): boolean {
  const certainty = TOP_LEVEL_DOMAINS.get(ending);
  const isClassic = CLASSIC_ENDING.test(ending);
  const closes = AFTER_ADDRESS.test(after);
  if (!certainty || /[([{<*_-]/.test(dot)) {
    return certainty !== undefined;
  }
  if (/^\. +$/.test(dot)) {
    return hasPath
      ? certainty === 'sure'
      : isClassic && (closes || (!isCapitalised && ending !== 'net'));
  }
  if (hasPath || NOT_A_NAME.test(name)) {
    return hasPath;
  }
  if (isClassic || isEveryday(name) || isCapitalised) {
    return isClassic && (ending !== 'net' || closes || !isCapitalised);
  }
  return (
    certainty === 'sure' ||
    (/[a-z]|^ \. $/.test(dot) && (closes || certainty === 'likely'))
  );
}

function isPlainLink({
  name,
  ending,
  hasPath,
  isCapitalised,
  before,
  after,
}: Candidate): boolean {
  const certainty = TOP_LEVEL_DOMAINS.get(ending);
  if (!certainty) {
    return (
      hasPath &&
      ending.length > 2 &&
      !isCapitalised &&
      !isEveryday(name) &&
      !isEveryday(ending)
    );
  }
  if (CLASSIC_ENDING.test(ending)) {
    return hasPath || ending !== 'net' || !isCapitalised || !isEveryday(name);
  }
  if (hasPath || name.length < 2 || NOT_A_NAME.test(name)) {
    return hasPath;
  }
  // "It is" and "love is" open sentences.
  const closes =
    AFTER_ADDRESS.test(after) &&
    !/^(?:it|so|love|life|music|party|bar) (?:is|has)/.test(ending + after);
  const isInvited = INVITATION.test(before);
  if (certainty === 'sure') {
    return (
      !isEveryday(name) ||
      isInvited ||
      ending.length > 2 ||
      (closes && ending !== 'gg')
    );
  }
  if (isCapitalised || isEveryday(name)) {
    return closes && isInvited && !isCapitalised;
  }
  return certainty === 'likely' || closes || isInvited;
}

/** Whether a match of name, dot and ending is an address rather than a missing space. */
export function isLink(
  folded: Folded,
  match: RegExpExecArray,
  hasPath: boolean,
): boolean {
  const {source, text} = folded;
  const [, name = '', dot = '', ending = ''] = match;
  const start = spanOf(match).end;
  const end = start + ending.length;
  const typed = sourceSpan(folded, {start, end});
  const candidate = {
    name,
    dot,
    ending: ending.replace('0', 'o'),
    hasPath,
    isCapitalised: /^\p{Lu}\p{Ll}/u.test(source.slice(typed.start, typed.end)),
    before: text.slice(Math.max(0, match.index - 24), match.index),
    after: text.slice(end, end + 10),
  };
  const judge = dot === '.' ? isPlainLink : isDisguisedLink;
  return judge(candidate) && !PORTUGUESE.test(text.slice(start, start + 20));
}
