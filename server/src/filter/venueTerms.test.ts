import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {isAllowed, maskText} from './filter';

const banning = (...banned: string[]) => ({banned, allowed: []});
const allowing = (...allowed: string[]) => ({banned: [], allowed});

describe('banned terms', () => {
  it.each([
    [
      'molly',
      [
        'MOLLY?',
        'got m0lly',
        'm o l l y',
        'm.o.l.l.y',
        'mooolllly',
        'mоlly',
        'mo\u200blly',
        'm*lly',
        "molly's",
      ],
    ],
    [
      ' Club  Rival ',
      ['off to club rival', 'Club-Rival', '#clubrival', 'club r1val'],
    ],
    ["Joe's Café", ['joes cafe', 'JOE’S CAFÉ']],
    ['дурак', ['ты ДУРАК!', 'дypak', 'д у р а к']],
    ['馬鹿', ['この馬鹿やろう', '馬 鹿']],
    ['ばか', ['ほんとばかだ']],
    ['حمار', ['يا حمار']],
    ['🍆', ['nice🍆']],
    ['c++', ['I like C++']],
    ['.*', ['a .* b']],
  ])('finds %s however it is typed', (term, texts) => {
    expect(texts.filter(text => isAllowed(text, banning(term)))).toEqual([]);
  });

  it.each([
    ['molly', 'mollycoddle'],
    ['god', 'good night'],
    ['nowhere', 'nowhereville'],
    ['club rival', 'club arrival'],
    ['дурак', 'дураками'],
    ['ばか', 'はか'],
    ['sos', 'room 505'],
    ['c++', 'plan c'],
    ['.*', 'anything'],
    ['(a|b', 'a'],
    [' ', 'hello there'],
    ['\u200b', 'hello'],
  ])('does not find %s in %s', (term, text) => {
    expect(isAllowed(text, banning(term))).toBe(true);
  });

  it('masks the term', () => {
    expect(maskText('Miss Molly (Live)', banning('molly'))).toBe(
      'Miss ***** (Live)',
    );
  });

  it('follows a list that was changed in place', () => {
    const terms = banning('molly');
    expect(isAllowed('polly', terms)).toBe(true);
    terms.banned.push('polly');
    expect(isAllowed('polly', terms)).toBe(false);
  });

  it('takes any text as a term, and finds it', () => {
    const anyText = fc.oneof(fc.string(), fc.string({unit: 'binary'}));
    fc.assert(
      fc.property(anyText, text => {
        const term = `x${text}`;
        expect(isAllowed(`say ${term} now`, banning(term, text))).toBe(false);
      }),
      {seed: 5, numRuns: 300},
    );
  });
});

describe('allowed terms', () => {
  it('excuse the term and nothing else', () => {
    const terms = allowing('Bitch Juice');
    expect(isAllowed('two bitch juice please', terms)).toBe(true);
    expect(isAllowed('bitch', terms)).toBe(false);
    expect(isAllowed('bitch juice is shit', terms)).toBe(false);
  });

  it.each([
    ['example.com', true],
    ['https://www.example.com/tickets', true],
    ['www.example.com', true],
    ['ring 020 7946 0958', true],
    ['other.example.com', false],
    ['example.com.example.net', false],
    ['example.net/example.com', false],
    ['https://example.com@example.net', false],
    ['ring 020 7946 0959', false],
  ])("let the venue's own address and number through: %s", (text, allowed) => {
    expect(isAllowed(text, allowing('example.com', '020 7946 0958'))).toBe(
      allowed,
    );
  });

  it('outrank a ban only as a longer phrase', () => {
    const terms = {banned: ['coke'], allowed: ['coke', 'rum and coke']};
    expect(isAllowed('rum and coke', terms)).toBe(true);
    expect(isAllowed('got coke?', terms)).toBe(false);
  });
});
