import {sourceSpan, type Folded} from './fold';
import {matchesOf, oneOf, spanOf, spansOf, type Span} from './span';
import {TOP_LEVEL_DOMAINS} from './topLevelDomains';

export interface Link extends Span {
  /** The address without scheme, "www." and path, which is what a venue allows. */
  host?: Span;
}

const LABEL = '[a-z0-9\\u00df-\\u052f][a-z0-9\\u00df-\\u052f_-]{0,62}';
const DOT_WORD = oneOf('dot d0t punto ponto punkt');
const BRACKETED_DOT = ` ?[([{<*_-] ?(?:\\.|${DOT_WORD}) ?[)\\]}>*_-] ?`;
const DOT = `${BRACKETED_DOT}| {1,3}${DOT_WORD} {0,3}| {0,3}[.。·•] {0,3}|,(?=com\\b)`;
// The ending is only looked ahead at, so that it can be the next match's name.
const NAME_DOT_ENDING = new RegExp(
  `(?<![a-z0-9\\u00df-\\u052f])(${LABEL})(${DOT})(?=(c0m|[a-z]{2,12})(?![a-z0-9'\\u00df-\\u052f]))`,
  'g',
);
const MAIL_HOSTS = oneOf(
  'gmail googlemail hotmail outlook yahoo icloud protonmail aol gmx',
);
const OCTET = '(?:25[0-5]|2[0-4]\\d|1\\d\\d|[1-9]?\\d)';

const ADDRESS = new RegExp(
  `(?<![a-z0-9])(?:(?:h[tx]{2}ps? ?:? ?/ ?/ ?|[a-z]{2,10}://)(?:www\\.)?|www\\d?\\.(?=${LABEL}\\.[a-z]))([^\\s/?#]*[^\\s/?#.,!)])\\S*`,
  'g',
);
const UNMISTAKABLE = new RegExp(
  [
    `(?<![\\w.+-])[\\w.+-]{1,64}(?:@| ?[([{]at[)\\]}] ?)${LABEL}(?:\\.${LABEL}){0,4}\\.[a-z]{2,}(?<!\\d\\.[ap]m)`,
    `(?<![\\w.+-])[\\w.+-]{1,64}(?: ?@ ?| at )${MAIL_HOSTS}\\b`,
    `\\b(?:www|w w w)(?: ${DOT_WORD} | ?\\. ?| )${LABEL}(?:(?:${DOT})[a-z]{2,}| (?:com|net|org)\\b)(?<!www\\.\\S{1,80})`,
    `(?:\\.|\\bd ?o ?t) {0,3}(?:c o m|n e t|o r g|c\\.o\\.m)\\b`,
    `\\b[a-z]{3,63}dot(?:com|net|org)\\b`,
    `(?<![\\d.])(?=[\\d.]{0,12}\\d{3})${OCTET}(?:\\.${OCTET}){3}(?!\\.?\\d)`,
    '\\b(?:mailto|tel|sms):[\\w+]\\S*',
  ].join('|'),
  'g',
);

const PATH =
  /(?::\d{2,5})?(?:\/|\?(?=\w+=)| slash | \/ (?=\w+$))[\w@#~?+]\S{0,200}/y;
const INVITATION = new RegExp(
  `(?:\\b${oneOf('visit check(?:_out)? (?:go|head)_to follow(?:_(?:me|us)(?:_(?:on|at))?)? (?:tickets|pics|photos|info|up|us|me|more)_(?:at|on|from) website site link url via').replaceAll('_', ' ')}:?|[a-z]:) $`,
);
const NOT_A_NAME =
  /^(?:the|a|polka|that|this|little|red|mr|mrs|ms|dr|st|ft|feat|vs|\d+)$/;
// "Com" is Portuguese for "with".
const PORTUGUESE =
  /^com (?:amor|carinho|certeza|voces?|muit[oa]s?|tod[oa]s?|[ao]s?|meus?|minhas?|uma?|el[ea])\b/;

function opensSentence(folded: Folded, ending: Span): boolean {
  const {start, end} = sourceSpan(folded, ending);
  return /^\p{Lu}\p{Ll}/u.test(folded.source.slice(start, end));
}

function isLink(
  folded: Folded,
  match: RegExpExecArray,
  hasPath: boolean,
): boolean {
  const {text} = folded;
  const [, name = '', dot = '', ending = ''] = match;
  const start = spanOf(match).end;
  const end = start + ending.length;
  const certainty = TOP_LEVEL_DOMAINS.get(ending.replace('0', 'o'));
  if (!certainty || PORTUGUESE.test(text.slice(start, start + 20))) {
    return false;
  }
  const isClassic = /^(?:c[o0]m|net|org)$/.test(ending);
  const isSentence = opensSentence(folded, {start, end});
  if (/[([{<*_-]/.test(dot)) {
    return true;
  }
  if (/^\. +$/.test(dot)) {
    const endsThere = !/^ ?[a-z]/.test(text.slice(end, end + 2));
    return hasPath
      ? certainty === 'sure'
      : isClassic && (endsThere || (!isSentence && ending !== 'net'));
  }
  if (hasPath || (dot === '.' && isClassic)) {
    return true;
  }
  if (NOT_A_NAME.test(name) || (name.length < 2 && !isClassic)) {
    return false;
  }
  const isSpoken = /[a-z]/.test(dot);
  if (certainty === 'sure') {
    return dot === '.' || isSpoken || !isSentence;
  }
  if (isSentence || (dot !== '.' && !isSpoken && dot !== ' . ')) {
    return false;
  }
  const before = text.slice(Math.max(0, match.index - 24), match.index);
  const closesClause = /^(?:$|[.,!]? ?$| (?:for|now|tonight)\b)/.test(
    text.slice(end, end + 9),
  );
  const looksLikeAddress =
    isSpoken ||
    match.index === 0 ||
    /[a-z][\d_-]/.test(name) ||
    INVITATION.test(before);
  return certainty === 'likely' || (closesClause && looksLikeAddress);
}

function bareLinks(folded: Folded): Link[] {
  const links: Link[] = [];
  let hostStart = 0;
  let previousEnd = -1;
  for (const match of matchesOf(folded.text, NAME_DOT_ENDING)) {
    const [, , dot, ending = ''] = match;
    // A subdomain belongs to the host: allowing example.com does not allow other.example.com.
    hostStart = match.index === previousEnd ? hostStart : match.index;
    previousEnd = dot === '.' && match[1] !== 'www' ? spanOf(match).end : -1;
    const host = {start: hostStart, end: spanOf(match).end + ending.length};
    PATH.lastIndex = host.end;
    const path = PATH.exec(folded.text)?.[0] ?? '';
    if (isLink(folded, match, path !== '')) {
      if (links.at(-1)?.start === host.start) {
        links.pop();
      }
      links.push({start: host.start, end: host.end + path.length, host});
    }
  }
  return links;
}

/** Links and e-mail addresses, plain or disguised. */
export function findLinks(folded: Folded): Link[] {
  const addresses = matchesOf(folded.text, ADDRESS).map(match => {
    const [whole, host = ''] = match;
    const start = match.index + whole.indexOf(host);
    return {...spanOf(match), host: {start, end: start + host.length}};
  });
  return [
    ...addresses,
    ...spansOf(folded.text, UNMISTAKABLE),
    ...bareLinks(folded),
  ];
}
