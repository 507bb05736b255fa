import {createPacer} from './pacer';
import {SLOT_BITS, SLOTS_PER_NAME, type SongIndex} from './songIndex';
import {Vocabulary} from './vocabulary';
import {FILLER_WORDS, indexName} from './words';

export interface NamedSong {
  title: string;
  artist: string;
}
type Pages = AsyncIterable<NamedSong[]> | Iterable<NamedSong[]>;
type Pace = () => Promise<void>;

const STEP = 2048;
const MAX_WORDS_PER_NAME = 24;

/** A merge sort that pauses, since sorting a large vocabulary at once would stall the server. */
async function sortWords(words: string[], pace: Pace): Promise<string[]> {
  if (words.length <= STEP) {
    await pace();
    return words.sort();
  }
  const half = words.length >>> 1;
  const left = await sortWords(words.slice(0, half), pace);
  const right = await sortWords(words.slice(half), pace);
  for (let l = 0, r = 0; l + r < words.length;) {
    const at = l + r;
    const takeLeft = r === right.length || (l < half && left[l]! < right[r]!);
    words[at] = takeLeft ? left[l++]! : right[r++]!;
    if (at % STEP === 0) {
      await pace();
    }
  }
  return words;
}

/** Each word's uses are a chain through two flat arrays, which costs no object per word. */
class WordUses {
  readonly lastUse = new Map<string, number>();
  count = 0;
  private links = new Int32Array(256);

  add(word: string, use: number): void {
    if (this.count * 2 === this.links.length) {
      const grown = new Int32Array(this.links.length * 2);
      grown.set(this.links);
      this.links = grown;
    }
    this.links[this.count * 2] = use;
    this.links[this.count * 2 + 1] = this.lastUse.get(word) ?? -1;
    this.lastUse.set(word, this.count++);
  }

  /** Writes a word's uses from `start` on, and returns where they end. */
  copyTo(target: Uint32Array, start: number, word: string): number {
    let end = start;
    for (let at = this.lastUse.get(word) ?? -1; at >= 0;) {
      target[end++] = this.links[at * 2]!;
      at = this.links[at * 2 + 1]!;
    }
    return end;
  }
}

/** Records a title's or artist's words, and returns its main slots and word count. */
function addName(
  wordUses: WordUses,
  name: string,
  song: number,
  firstSlot: number,
): [number, number] {
  const {words, mainWords, allWords} = indexName(name);
  let mainSlots = 0;
  for (const {text, place} of words.slice(0, MAX_WORDS_PER_NAME)) {
    const slot = firstSlot + Math.min(place, SLOTS_PER_NAME - 1);
    wordUses.add(text, (song << SLOT_BITS) | slot);
    if (place < mainWords && !FILLER_WORDS.has(text)) {
      mainSlots |= 1 << slot;
    }
  }
  return [mainSlots, Math.min(allWords, MAX_WORDS_PER_NAME)];
}

export async function buildIndex(pages: Pages): Promise<SongIndex> {
  const pace = createPacer();
  const wordUses = new WordUses();
  const mainSlots: number[] = [];
  const wordCounts: number[] = [];
  for await (const page of pages) {
    for (const {title, artist} of page) {
      const song = mainSlots.length;
      const inTitle = addName(wordUses, title, song, 0);
      const inArtist = addName(wordUses, artist, song, SLOTS_PER_NAME);
      mainSlots.push(inTitle[0] | inArtist[0]);
      wordCounts.push(inTitle[1] + inArtist[1]);
      if (song % 64 === 0) {
        await pace();
      }
    }
  }

  const words = await sortWords([...wordUses.lastUse.keys()], pace);
  const uses = new Uint32Array(wordUses.count);
  const useStarts = new Uint32Array(words.length + 1);
  const letterStarts = new Uint32Array(words.length + 1);
  for (const [id, word] of words.entries()) {
    useStarts[id + 1] = wordUses.copyTo(uses, useStarts[id]!, word);
    letterStarts[id + 1] = letterStarts[id]! + word.length;
    if (id % 256 === 0) {
      await pace();
    }
  }
  return {
    vocabulary: new Vocabulary(words.join(''), letterStarts),
    uses,
    useStarts,
    mainSlots: new Int32Array(mainSlots),
    wordCounts: new Uint8Array(wordCounts),
  };
}
