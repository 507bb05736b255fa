const BOUNDARY = /([()[\]{}【】]| [-‐‒–—―−] )/;
const CLOSERS = ')]}】';

const YEAR = '(?:19|20)\\d\\d';
const EDITION_TAG = new RegExp(
  '\\b(?:radio[ -]?edit|original mix|(?:single|album) version|' +
    `(?:explicit|clean|(?:${YEAR} )?re-?master(?:ed)?(?: ${YEAR})?)(?: version)?)\\b`,
  'g',
);
const TAG_SEPARATORS = /^[ ,;/.&-]*$/;

const CREDIT_WORD = /(?<![a-z0-9])(?:featuring|feat|ft)(?![a-z0-9])[.:]? ?/g;
const NAME_GOES_ON = /^(?:$|[&,+/]|(?:and|with|of|featuring|feat|ft)\b)/;
const NUMBER_BEFORE = /\d[ -]?$/;
const FEET_OR_FORT = /^(?:tall|deep|under|high|away|worth|lauderdale)$/;
const PART_LABEL =
  /\b(?:(?:part|pt|vol)\b\.? ?(?:\d|(?:[ivx]+|one|two|three|four)\b)|(?:part|pt)\d)/;
const REMIX_LABEL =
  /\b(?:remix|rmx|mix|edit|version|bootleg|rework|mashup|instrumental|acoustic|live)\b/;
// A performer's name rather than a kind of mix.
const BAND_NAMED_MIX = /\b(?:little mix|mix-a-lot|mix master)\b/g;

function isEditionTag(label: string): boolean {
  const rest = label.replace(EDITION_TAG, '');
  return rest !== label && TAG_SEPARATORS.test(rest);
}

/** What follows the guest's name in a credit and makes it another song. */
function labelAfterCredit(credit: string): string {
  const names = credit.replace(BAND_NAMED_MIX, 'band');
  const remix = names.search(REMIX_LABEL);
  const part = names.search(PART_LABEL);
  if (remix > 0 && (part < 0 || remix < part)) {
    // Nothing marks where the guest ends and the remixer begins, so only the first word goes.
    return names.slice(names.indexOf(' ') + 1);
  }
  return part < 0 ? '' : names.slice(part);
}

function dropCredit(piece: string, opensText: boolean): string {
  for (const {0: word, index} of piece.matchAll(CREDIT_WORD)) {
    const credit = piece.slice(index + word.length);
    const justBefore = piece.slice(Math.max(0, index - 2), index);
    const isMeasure =
      word.startsWith('ft') &&
      (NUMBER_BEFORE.test(justBefore) || FEET_OR_FORT.test(credit));
    const isName = (opensText && index === 0) || NAME_GOES_ON.test(credit);
    if (!isMeasure && !isName) {
      return `${piece.slice(0, index)} ${labelAfterCredit(credit)}`.trim();
    }
  }
  return piece;
}

/**
 * Splits folded, single-spaced text at brackets and " - ", and returns the
 * pieces that name the song: no edition tags and no featured artists.
 */
export function namingPieces(text: string): string[] {
  const parts = text.split(BOUNDARY);
  const pieces: string[] = [];
  for (let at = 0; at < parts.length; at += 2) {
    const isFirst = pieces.length === 0;
    const isLabel = !isFirst && !CLOSERS.includes(parts[at - 1] ?? '');
    const piece = dropCredit((parts[at] ?? '').trim(), isFirst);
    if (piece !== '' && !(isLabel && isEditionTag(piece))) {
      pieces.push(piece);
    }
  }
  return pieces;
}
