import {foldText} from '@live-requests/domain/queue/songKey';
import {LRUCache} from 'lru-cache';
import {resolveConfusablesTransformer} from 'obscenity';
import {wordsOf, type Span} from './span';

/** Lower-case text without invisible characters, accents or look-alikes. */
export interface Folded {
  source: string;
  text: string;
  /** For each position in `text`, where it came from in `source`; absent when they line up. */
  origins?: number[];
}

const PRINTABLE_ASCII = /^[ -~]*$/;
const APOSTROPHE = /['`´‘’ʼ]/;
const MARK = /^\p{M}/u;
// Marks on these are accents or decoration; elsewhere they change the word.
const SHEDS_MARKS = /^$|[\p{sc=Latin}\p{sc=Greek}\p{sc=Common}]/u;
const NEVER_LOOK_ALIKE =
  /[\p{sc=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Devanagari}\p{sc=Cyrillic}\p{sc=Greek}\p{Sc}\p{P}\p{M}\p{RI}×]/u;
const DIGIT_ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

// obscenity maps several Cyrillic or Greek letters to one Latin letter, which would
// make different words of those languages equal. These pairs keep them apart.
const TWINS = new Map(
  wordsOf(`аa вb еe кk мm нh оo рp сc тt уy хx іi јj ѕs һh ԁd ԝw ѵv цu пn гr ӏl ԛq ғf
    αa βb εe ιi κk νv οo ρp τt υu χx ηn ϲc ϝf
    ᴀa ʙb ᴄc ᴅd ᴇe ꜰf ɢg ʜh ɪi ᴊj ᴋk ʟl ᴍm ɴn ᴏo ᴘp ʀr ꜱs ᴛt ᴜu ᴠv ᴡw ʏy`).map(
    pair => [pair.charAt(0), pair.charAt(1)],
  ),
);
const confusables = resolveConfusablesTransformer();

function latinTwin(sign: string): string {
  const code = sign.codePointAt(0) ?? 0;
  const zero = DIGIT_ZEROS.find(first => code >= first && code < first + 10);
  if (zero !== undefined) {
    return String(code - zero);
  }
  if (code < 0x80 || TWINS.has(sign) || NEVER_LOOK_ALIKE.test(sign)) {
    return TWINS.get(sign) ?? sign;
  }
  const twin = 'transform' in confusables ? confusables.transform(code) : code;
  return String.fromCodePoint(twin ?? code).toLowerCase();
}

const foldedSigns = new LRUCache<string, string>({
  max: 20_000,
  memoMethod: sign =>
    APOSTROPHE.test(sign)
      ? "'"
      : Array.from(foldText(sign).normalize('NFD'), latinTwin).join(''),
});

export function fold(source: string): Folded {
  if (PRINTABLE_ASCII.test(source)) {
    return {source, text: source.toLowerCase().replaceAll('`', "'")};
  }
  let text = '';
  let base = '';
  let at = 0;
  const origins: number[] = [];
  for (const sign of source) {
    const folded = foldedSigns.memo(sign);
    const isMark = folded > '\u02ff' && MARK.test(folded);
    if (!isMark || !SHEDS_MARKS.test(base)) {
      text += folded;
      base = isMark || folded === '' ? base : sign;
      while (origins.length < text.length) {
        origins.push(at);
      }
    }
    at += sign.length;
  }
  return {source, text, origins};
}

/** The part of the source that a span of folded text was made from. */
export function sourceSpan({source, origins}: Folded, span: Span): Span {
  if (!origins) {
    return span;
  }
  const start = origins[span.start] ?? source.length;
  const last = origins[span.end - 1] ?? start;
  return {start, end: Math.max(origins[span.end] ?? source.length, last + 1)};
}
