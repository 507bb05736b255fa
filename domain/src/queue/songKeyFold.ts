const PRINTABLE_ASCII = /^[ -~]*$/;
const APOSTROPHES = /['`´‘’‚‛ʹʻʼ′＇｀]/g;
const LINE_BREAKS = /[\t-\r\u0085]/g;
const INVISIBLE = /[\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}]/gu;
// Marks on any other script (Japanese, Hindi, Thai, Cyrillic) change the word.
const ACCENTED = /([a-z\u00df-\u02af\u0370-\u03ff])\p{M}+/gu;

/** Letters that Unicode does not decompose into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  ς: 'σ',
};
const UNDECOMPOSED = new RegExp(
  `[${Object.keys(PLAIN_LETTERS).join('')}]`,
  'g',
);

/**
 * Text without apostrophes, invisible characters, case, compatibility forms or
 * Latin and Greek accents. Spaces and punctuation stay, so it can be split into words.
 */
export function foldText(text: string): string {
  // Apostrophes go first: decomposition would turn ´ into a space and an accent.
  const bare = text.replace(APOSTROPHES, '');
  if (PRINTABLE_ASCII.test(bare)) {
    return bare.toLowerCase();
  }
  return bare
    .replace(LINE_BREAKS, ' ')
    .replace(INVISIBLE, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTED, '$1')
    .replace(UNDECOMPOSED, letter => PLAIN_LETTERS[letter] ?? letter)
    .normalize('NFC');
}
