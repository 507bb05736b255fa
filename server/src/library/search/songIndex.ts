import type {Vocabulary} from './vocabulary';

/** A title's words take slots 0-15 and an artist's 16-31; later words share the last. */
export const SLOTS_PER_NAME = 16;
export const SLOT_BITS = 5;

/** Finds songs by their position in the list it was built from, and holds none of their text. */
export interface SongIndex {
  vocabulary: Vocabulary;
  /** `song << SLOT_BITS | slot` for every use of every word, in vocabulary order. */
  uses: Uint32Array;
  /** Where each word's uses start, and where the last one's end. */
  useStarts: Uint32Array;
  /** Per song, a bit for each slot that must be typed to have named its title or artist in full. */
  mainSlots: Int32Array;
  wordCounts: Uint8Array;
}

export function indexBytes(index: SongIndex): number {
  const {vocabulary, uses, useStarts, mainSlots, wordCounts} = index;
  return [uses, useStarts, mainSlots, wordCounts].reduce(
    (sum, array) => sum + array.byteLength,
    vocabulary.bytes,
  );
}
