import fc from 'fast-check';
import {expect, it} from 'vitest';
import {parseMoney, typedMoney} from './money';

it.each([
  ['5', 'EUR', 500],
  ['5.50', 'EUR', 550],
  ['5,5', 'EUR', 550],
  [' £5 ', 'GBP', 500],
  ['1.250,00', 'EUR', 125000],
  ['1,250', 'JPY', 1250],
  ['1,250', 'USD', undefined],
  ['5.5', 'JPY', undefined],
  ['-5', 'USD', undefined],
  ['', 'USD', undefined],
])('reads %j in %s as %s', (typed, currency, cents) => {
  expect(parseMoney(typed, currency)).toBe(cents);
});

it('reads back every amount it writes', () => {
  fc.assert(
    fc.property(
      fc.nat(1e9),
      fc.constantFrom('USD', 'JPY', 'KWD'),
      (cents, currency) => {
        expect(parseMoney(typedMoney(cents, currency), currency)).toBe(cents);
      },
    ),
    {seed: 1},
  );
});
