import {existsSync, readFileSync} from 'node:fs';
import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {artistKey, foldText, songKey, titleKey} from './songKey';

// Model-labelled pairs.
const SAME = [
  ['Don’t Start Now', 'dont  start now'],
  ['Blind\u200bing Lights\ufe0f', 'Blinding\tLights'],
  ['Straße', 'STRASSE'],
  ['Ænima', 'aenima'],
  ['Şımarık', 'SIMARIK'],
  ['İstanbul', 'istanbul'],
  ['Ο Χορός', 'ο χοροσ'],
  ['ｶﾞﾗｽ', 'ガラス'],
  ['봄날'.normalize('NFD'), '봄날'],
  ['Heroes - 2017 Remaster', 'Heroes'],
  [
    'Heroes – Single Version / Remastered 2014',
    'Heroes (Album Version) [Clean]',
  ],
  ['Levels (Skrillex Remix) [Radio Edit]', 'Levels - Skrillex Remix'],
  ['Clean (Explicit)', 'Clean'],
  ['Stay (feat. Mikky Ekko)', 'Stay featuring Mikky Ekko'],
  ['Stay feat.Mikky Ekko - Radio Edit', 'Stay'],
  ['Song 2 (ft. Someone)', 'Song 2'],
  ['Lie feat. Eminem, Pt. 2', 'Lie (Pt. 2)'],
  ['Pursuit (feat. MGMT - Aoki Remix)', 'Pursuit [Aoki Remix]'],
  ['Woman Like Me feat. Little Mix', 'Woman Like Me'],
  ['Little Feat feat. Bonnie Raitt', 'Little Feat'],
  ['Beatles, The', 'The Beatles'],
  ['Business, The (Remix)', 'The Business (Remix)'],
  ['Simon&Garfunkel', 'Simon and Garfunkel'],
  ['P!nk', 'Pink'],
  ['Ke$ha', 'Kesha'],
  ['❤️', '❤ (Radio Edit)'],
  ['Love ❤️', 'Love'],
];
const DIFFERENT = [
  ['мой', 'мои'],
  ['все', 'всё'],
  ['ハン', 'パン'],
  ['दिल', 'दल'],
  ['Levels (Extended Mix)', 'Levels'],
  ['Levels (Live)', 'Levels'],
  ['Levels (Tiësto Radio Edit)', 'Levels'],
  ['Levels (2011)', 'Levels'],
  ['So Fresh, So Clean', 'So Fresh, So'],
  ['(Come) Clean', 'Come'],
  ['Stay (with Justin Bieber)', 'Stay'],
  ['Lie feat. Eminem Part II', 'Lie feat. Eminem'],
  ['Pursuit feat. MGMT Aoki Remix', 'Pursuit feat. MGMT Tiesto Remix'],
  ['Pursuit (feat. MGMT Remix)', 'Pursuit'],
  ['50 Ft. Queenie', '50'],
  ['Six Ft. Under', 'Six'],
  ['Ft. Worth Blues', 'Ft. Lauderdale Blues'],
  ['Little Feat & Friends', 'Little'],
  ['Little Feat (Live)', 'Little (Live)'],
  ['Daft Punk', 'Da'],
  ['Birds of a Feather', 'Birds of a'],
  ['Them', 'M'],
  ['Breathe', 'Brea'],
  ['1+1', '1 and 1'],
  ['+', '÷'],
  ['( )', '[ ]'],
];

describe('titleKey and artistKey', () => {
  it.each(SAME)('merge %s with %s', (a, b) => {
    expect(titleKey(a)).toBe(titleKey(b));
    expect(artistKey(a)).toBe(artistKey(b));
  });

  it.each(DIFFERENT)('keep %s apart from %s', (a, b) => {
    expect(titleKey(a)).not.toBe(titleKey(b));
    expect(artistKey(a)).not.toBe(artistKey(b));
  });

  it('are never empty for non-blank text, and hold no space or NUL', () => {
    const piece = fc.oneof(
      fc.string({unit: 'binary', maxLength: 2}),
      fc.constantFrom(
        ' ',
        '\0',
        "'",
        '\u200b',
        '(',
        ')',
        ' - ',
        'the ',
        ', the',
        'feat. ',
        'clean',
      ),
    );
    fc.assert(
      fc.property(fc.array(piece, {maxLength: 6}), pieces => {
        const text = pieces.join('');
        const key = titleKey(text);
        expect(key === '').toBe(text.trim() === '');
        expect(key.includes(' ') || key.includes('\0')).toBe(false);
      }),
      {seed: 1, numRuns: 2000},
    );
  });

  it('ignore case, spacing, tags and credits, but not a remix', () => {
    const word = fc.stringMatching(/^[a-eg-su-zéñøйж]{1,8}$/);
    fc.assert(
      fc.property(fc.array(word, {minLength: 1, maxLength: 4}), words => {
        const key = titleKey(words.join(' '));
        const dressed = ` The ${words.join('  ').toUpperCase().normalize('NFD')} (feat. Guest) - Radio Edit`;
        expect(titleKey(dressed)).toBe(key);
        expect(titleKey(`${dressed} (Remix)`)).not.toBe(key);
      }),
      {seed: 2},
    );
  });
});

describe('songKey', () => {
  it('keeps title and artist apart', () => {
    expect(songKey({title: 'ab', artist: 'c'})).not.toBe(
      songKey({title: 'a', artist: 'bc'}),
    );
  });

  it('judges the external pairs', ({skip}) => {
    const file = new URL(
      '../../../../shared/cases/songs.jsonl',
      import.meta.url,
    );
    skip(!existsSync(file), 'the external cases are absent');
    const pairs = readFileSync(file, 'utf8')
      .trim()
      .split('\n')
      .map(line => JSON.parse(line));
    expect(
      pairs.filter(({a, b, same}) => (songKey(a) === songKey(b)) !== same),
    ).toEqual([]);
  });
});

describe('foldText', () => {
  it('folds letters and leaves words, tags and punctuation for search', () => {
    expect(foldText('The Beyoncé’s MØ (Radio Edit), Йога')).toBe(
      'the beyonces mo (radio edit), йога',
    );
  });
});
