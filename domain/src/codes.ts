/** No 0, O, 1, I or L: codes are read off a screen across a dark room. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const CODE_LENGTH = 6;

/** A code as typed, without its case, spaces and dashes. */
export const tidyCode = (typed: string): string =>
  typed.toUpperCase().replace(/[\s-]/g, '');

export const joinLink = (linkBase: string, code: string): string =>
  `${linkBase}/j/${code}`;

/** The join code in a scanned link or in typed text, if there is one. */
export const readJoinCode = (scanned: string): string | undefined => {
  const code = tidyCode(/\/j\/([^/?#]+)/i.exec(scanned)?.[1] ?? scanned);
  return code.length === CODE_LENGTH && /^[A-Z\d]+$/.test(code)
    ? code
    : undefined;
};
