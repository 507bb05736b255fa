// ISO 4217's exceptions to two decimals. Intl's own table differs between
// runtimes, which would let two phones read one amount a hundred times apart.
const NO_DECIMALS =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export const decimalsOf = (currency: string): number => {
  if (NO_DECIMALS.includes(currency)) {
    return 0;
  }
  return THREE_DECIMALS.includes(currency) ? 3 : 2;
};

const formatters = new Map<string, Intl.NumberFormat>();

/** An amount in minor units, written for the reader's locale. */
export const formatMoney = (cents: number, currency: string): string => {
  const decimals = decimalsOf(currency);
  const formatter =
    formatters.get(currency) ??
    new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  formatters.set(currency, formatter);
  return formatter.format(cents / 10 ** decimals);
};

/** The bare figure that goes into a form field and comes back through `parseMoney`. */
export const typedMoney = (cents: number, currency: string): string => {
  const decimals = decimalsOf(currency);
  return (cents / 10 ** decimals).toFixed(decimals);
};

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/**
 * Reads `5`, `5.50`, `5,50`, `£5` or `1.250,00` as minor units. Anything else
 * gives undefined, as does `1,250` where it could mean two amounts.
 */
export const parseMoney = (
  typed: string,
  currency: string,
): number | undefined => {
  const decimals = decimalsOf(currency);
  const figure = typed
    .toUpperCase()
    .replace(currency, '')
    .replace(/[\s\p{Sc}]/gu, '');
  const plain = PLAIN.exec(figure);
  const grouped = GROUPED.exec(figure);
  const couldBeEither = plain && grouped && decimals > 0;
  const [whole, fraction = ''] = grouped
    ? [grouped[1]?.replace(/\D/g, ''), grouped[3]]
    : [plain?.[1], plain?.[2]];
  if (couldBeEither) {
    return decimals === 3 ? Number(whole) : undefined;
  }
  if (!(whole || fraction) || /[1-9]/.test(fraction.slice(decimals))) {
    return undefined;
  }
  const cents = Number(
    whole + fraction.slice(0, decimals).padEnd(decimals, '0'),
  );
  return Number.isSafeInteger(cents) ? cents : undefined;
};
