import {fold, sourceSpan, type Folded} from './fold';
import {findLinks, type Link} from './links';
import {findPhones} from './phones';
import {findProfanity} from './profanity';
import {insideAny, type Span} from './span';
import {findTerms, type VenueTerms} from './venueTerms';

export type {VenueTerms};

const NO_TERMS: VenueTerms = {banned: [], allowed: []};

function findOffences(folded: Folded, terms: VenueTerms): Span[] {
  const {text} = folded;
  const builtIn: Link[] = [
    ...findProfanity(text),
    ...findLinks(folded),
    ...findPhones(text),
  ];
  const banned = findTerms(text, terms.banned);
  if (builtIn.length + banned.length === 0) {
    return [];
  }
  const allowed = findTerms(text, terms.allowed);
  const isExcused = insideAny(allowed);
  // Only a longer allowed phrase outranks a ban, so a term on both lists stays banned.
  const isInLongerPhrase = ({start, end}: Span): boolean =>
    isExcused({start: start - 1, end}) || isExcused({start, end: end + 1});
  return [
    ...builtIn.filter(offence => !isExcused(offence.host ?? offence)),
    ...banned.filter(span => !isInLongerPhrase(span)),
  ];
}

/** False for slurs, strong profanity, links, e-mail addresses, phone numbers and the venue's banned terms. */
export function isAllowed(text: string, terms: VenueTerms = NO_TERMS): boolean {
  return findOffences(fold(text), terms).length === 0;
}

/** The text with an asterisk for each character that `isAllowed` objects to. */
export function maskText(text: string, terms: VenueTerms = NO_TERMS): string {
  const folded = fold(text);
  const offences = findOffences(folded, terms);
  if (offences.length === 0) {
    return text;
  }
  const isMasked = insideAny(offences.map(span => sourceSpan(folded, span)));
  return text.replace(/\S/gu, (sign: string, at: number) =>
    isMasked({start: at, end: at + 1}) ? '*' : sign,
  );
}
