import type {Folded} from './fold';
import {isLink} from './linkOrSentence';
import {matchesOf, oneOf, spanOf, spansOf, type Span} from './span';
import {TOP_LEVEL_DOMAINS} from './topLevelDomains';

export interface Link extends Span {
  /** The address without scheme, "www." and path, which is what a venue allows. */
  host?: Span;
}

const LABEL = '[a-z0-9\\u00df-\\u052f][a-z0-9\\u00df-\\u052f_-]{0,62}';
const DOT_WORD = oneOf('dot d0t punto ponto punkt');
const BRACKETED_DOT = ` ?[([{<*_-] ?(?:\\.|${DOT_WORD}) ?[)\\]}>*_-] ?`;
const DOT = `${BRACKETED_DOT}| {1,3}${DOT_WORD} {0,3}| {0,3}[.。·•] {0,3}|(?:[,/]|\\.\\.| point )(?=com\\b)`;
// The ending is only looked ahead at, so that it can be the next match's name.
const NAME_DOT_ENDING = new RegExp(
  `(?<![a-z0-9\\u00df-\\u052f])(${LABEL})(${DOT})(?=(c0m|[a-z]{2,12})(?![a-z0-9'\\u00df-\\u052f]))`,
  'g',
);
const MAIL_HOSTS = oneOf(
  'gmail googlemail hotmail outlook yahoo icloud protonmail aol gmx',
);
const ANY_ENDING = oneOf([...TOP_LEVEL_DOMAINS.keys()].join(' '));
const OCTET = '(?:25[0-5]|2[0-4]\\d|1\\d\\d|[1-9]?\\d)';

const ADDRESS = new RegExp(
  `(?<![a-z0-9])(?:(?:h[tx]{2}ps? ?:? ?/ ?/ ?|[a-z]{2,10}://)(?:www\\.)?|www\\d?\\.(?=${LABEL}\\.[a-z]))([^\\s/?#]*[^\\s/?#.,!)])\\S*`,
  'g',
);
const UNMISTAKABLE = new RegExp(
  [
    `(?<![\\w.+-])[\\w.+-]{1,64}(?:@| ?[([{]at[)\\]}] ?)${LABEL}(?:\\.${LABEL}){0,4}\\.(?:${ANY_ENDING}\\b(?<!\\d\\.[ap]m)|[a-z]{3,}$)`,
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
