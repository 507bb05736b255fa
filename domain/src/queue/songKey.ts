import {foldText} from './songKeyFold';
import {namingPieces} from './songKeyLabels';

export {foldText};

const PLAIN_WORDS = /^[a-z0-9 ]+$/;
const ARTICLE_OR_CREDIT = /^the | f(?:ea)?t/;
const LEADING_THE = /^["“«.¡¿ ]*the[ -](?=.)/;
const TRAILING_THE = /(?<=.), ?the$/;
const AND = /&| \+ /g;
const STYLED_LETTER = /(?<=\p{L})(?:!|\$+)(?=\p{L})/gu;
const NOT_WORD = /[^\p{L}\p{N}\p{M}]+/gu;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

function dropArticle(name: string): string {
  return name.replace(LEADING_THE.test(name) ? LEADING_THE : TRAILING_THE, '');
}

function spellOut(name: string): string {
  return name
    .replace(AND, 'and')
    .replace(STYLED_LETTER, sign =>
      sign === '!' ? 'i' : 's'.repeat(sign.length),
    );
}

/** The last resort for a name made only of apostrophes or invisible characters. */
function codePoints(text: string): string {
  return Array.from(text.trim(), sign => `#${sign.codePointAt(0)}`).join('');
}

function nameKey(text: string): string {
  const folded = foldText(text).trim();
  if (PLAIN_WORDS.test(folded) && !ARTICLE_OR_CREDIT.test(folded)) {
    return folded.replace(/ /g, '');
  }
  const spaced = folded.replace(/\s+/g, ' ');
  const [first = spaced, ...labels] = namingPieces(spaced);
  const name = spellOut([dropArticle(first), ...labels].join(' '));
  if (LETTER_OR_DIGIT.test(name)) {
    return name.replace(NOT_WORD, '');
  }
  return name.replace(/ /g, '') || codePoints(text);
}

/** Equal for two spellings of one title. Holds no space or NUL; empty only for blank text. */
export function titleKey(title: string): string {
  return nameKey(title);
}

/** Equal for two spellings of one artist. Holds no space or NUL; empty only for blank text. */
export function artistKey(artist: string): string {
  return nameKey(artist);
}

/** Equal exactly when both the title keys and the artist keys are. */
export function songKey(song: {title: string; artist: string}): string {
  return `${titleKey(song.title)} ${artistKey(song.artist)}`;
}
