/** Words `from` up to, but not including, `to`. */
export interface WordRange {
  from: number;
  to: number;
}

const ABOVE_EVERY_LETTER = '\uffff';

/**
 * Sorted distinct words, packed into one string. Words that share a prefix are
 * neighbours, so binary search walks it like a trie at a fraction of the size.
 */
export class Vocabulary {
  private readonly all: WordRange;

  /** `starts` has one more item than there are words. */
  constructor(
    private readonly letters: string,
    private readonly starts: Uint32Array,
  ) {
    this.all = {from: 0, to: starts.length - 1};
  }

  get bytes(): number {
    return this.letters.length * 2 + this.starts.byteLength;
  }

  startingWith(prefix: string, within = this.all): WordRange {
    const from = this.firstFrom(prefix, within.from, within.to);
    const isFound = from < within.to && this.word(from).startsWith(prefix);
    return {
      from,
      to: isFound
        ? this.firstFrom(prefix + ABOVE_EVERY_LETTER, from, within.to)
        : from,
    };
  }

  exactly(word: string, within = this.all): WordRange {
    const from = this.firstFrom(word, within.from, within.to);
    const isFound = from < within.to && this.word(from) === word;
    return {from, to: isFound ? from + 1 : from};
  }

  /** Calls back with each spelling one slip away that may start a word, and the words to look among. */
  forEachCorrection(
    typed: string,
    visit: (spelling: string, within: WordRange) => void,
  ): void {
    let within = this.all;
    for (let at = 0; at <= typed.length && within.from < within.to; at++) {
      const before = typed.slice(0, at);
      const [here, after] = [typed.charAt(at), typed.slice(at + 1)];
      if (here) {
        visit(before + after, within);
      }
      if (after && after[0] !== here) {
        visit(before + after[0] + here + after.slice(1), within);
      }
      for (let next = within.from; next < within.to;) {
        const letter = this.word(next).charAt(at);
        if (!letter) {
          next += 1;
          continue;
        }
        const branch = this.startingWith(before + letter, {
          ...within,
          from: next,
        });
        if (letter !== here) {
          visit(before + letter + here + after, branch);
          if (here) {
            visit(before + letter + after, branch);
          }
        }
        next = Math.max(branch.to, next + 1);
      }
      within = here ? this.startingWith(before + here, within) : within;
    }
  }

  private word(id: number): string {
    return this.letters.slice(this.starts[id], this.starts[id + 1]);
  }

  private firstFrom(word: string, from: number, to: number): number {
    let [low, high] = [from, to];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.word(middle) < word) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }
}
