import {MAX_LIBRARY_TRACKS} from '@live-requests/domain/library/limits';
import {planQuery, POINTS, respacings, type Term} from './queryPlan';
import {SLOT_BITS, SLOTS_PER_NAME, type SongIndex} from './songIndex';

export interface Hit {
  position: number;
  /** Depends only on the song and the query, so hits of several indexes can be merged. */
  score: number;
}

const SLOT_MASK = (1 << SLOT_BITS) - 1;
const TITLE_SLOTS = (1 << SLOTS_PER_NAME) - 1;
const BONUS = {wholeTitle: 14, wholeArtist: 11, inOrder: 4, startsName: 4};
const RESPACING_PENALTY = 20;
const MAX_RESPACINGS = 6;

// Searches run one at a time and never pause, so they share their working arrays.
const alive = new Uint32Array(MAX_LIBRARY_TRACKS);
const isAlive = new Uint8Array(MAX_LIBRARY_TRACKS);
const scores = new Int16Array(MAX_LIBRARY_TRACKS);
const typos = new Uint8Array(MAX_LIBRARY_TRACKS);
const typedSlots = new Int32Array(MAX_LIBRARY_TRACKS);
const previousSlots = new Int32Array(MAX_LIBRARY_TRACKS);
const termPoints = new Uint8Array(MAX_LIBRARY_TRACKS);
const termSlots = new Int32Array(MAX_LIBRARY_TRACKS);

/** Starts the running with the songs of the rarest term, and returns how many they are. */
function enter({uses, useStarts, mainSlots}: SongIndex, terms: Term[]): number {
  const size = ({matches}: Term) =>
    matches.reduce(
      (sum, {from, to}) => sum + useStarts[to]! - useStarts[from]!,
      0,
    );
  const rarest = terms
    .filter(term => !term.isOptional)
    .reduce((a, b) => (size(b) < size(a) ? b : a));
  let count = 0;
  isAlive.fill(0, 0, mainSlots.length);
  for (const {from, to} of rarest.matches) {
    for (let at = useStarts[from]!, end = useStarts[to]!; at < end; at++) {
      const song = uses[at]! >>> SLOT_BITS;
      if (!isAlive[song]) {
        isAlive[song] = 1;
        alive[count++] = song;
        scores[song] = typos[song] = termPoints[song] = 0;
        typedSlots[song] = previousSlots[song] = 0;
      }
    }
  }
  return count;
}

/** Notes, for each song in the running, its best match for one term and the slots that match so well. */
function markMatches({uses, useStarts}: SongIndex, term: Term): void {
  for (const {from, to, points} of term.matches) {
    for (let at = useStarts[from]!, end = useStarts[to]!; at < end; at++) {
      const song = uses[at]! >>> SLOT_BITS;
      if (isAlive[song]) {
        const slot = 1 << (uses[at]! & SLOT_MASK);
        termSlots[song] =
          termPoints[song] === points ? termSlots[song]! | slot : slot;
        termPoints[song] = points;
      }
    }
  }
}

/** Scores the marked matches, and returns how many songs are still in the running. */
function narrow(count: number, term: Term, maxTypos: number): number {
  let kept = 0;
  for (let i = 0; i < count; i++) {
    const song = alive[i]!;
    const points = termPoints[song]!;
    termPoints[song] = 0;
    const isTypo = points <= POINTS.typo;
    if (
      points === 0 ||
      (isTypo && (term.isOptional || typos[song] === maxTypos))
    ) {
      if (term.isOptional) {
        alive[kept++] = song;
      } else {
        isAlive[song] = 0;
      }
      continue;
    }
    const slots = termSlots[song]!;
    const isNewWord = (slots & ~typedSlots[song]!) !== 0;
    const follows = (slots & (previousSlots[song]! << 1)) !== 0;
    const starts = (slots & (1 | (1 << SLOTS_PER_NAME))) !== 0;
    scores[song]! +=
      (isNewWord ? points : points >> 2) +
      (follows ? BONUS.inOrder : starts ? BONUS.startsName : 0);
    typos[song]! += isTypo ? 1 : 0;
    typedSlots[song]! |= slots;
    previousSlots[song] = slots;
    alive[kept++] = song;
  }
  return kept;
}

function finalScore({mainSlots, wordCounts}: SongIndex, song: number): number {
  const main = mainSlots[song]!;
  const missing = main & ~typedSlots[song]!;
  const hasTitle = (main & TITLE_SLOTS) !== 0 && (missing & TITLE_SLOTS) === 0;
  const hasArtist =
    (main & ~TITLE_SLOTS) !== 0 && (missing & ~TITLE_SLOTS) === 0;
  return (
    scores[song]! +
    (hasTitle ? BONUS.wholeTitle : 0) +
    (hasArtist ? BONUS.wholeArtist : 0) -
    wordCounts[song]! / 8
  );
}

function run(index: SongIndex, terms: Term[], limit: number): Hit[] {
  let count = enter(index, terms);
  const maxTypos = terms.length > 3 ? 2 : 1;
  for (let i = 0; i < terms.length && count > 0; i++) {
    markMatches(index, terms[i]!);
    count = narrow(count, terms[i]!, maxTypos);
  }

  const best: Hit[] = [];
  for (let i = 0; i < count; i++) {
    const score = finalScore(index, alive[i]!);
    if (best.length < limit || score > best[limit - 1]!.score) {
      const place = best.findLastIndex(hit => hit.score >= score) + 1;
      best.splice(place, 0, {position: alive[i]!, score});
      best.length = Math.min(best.length, limit);
    }
  }
  return best;
}

/** The best songs for `queryWords(text)`, in any word order and forgiving a slip. */
export function searchIndex(
  index: SongIndex,
  words: string[],
  limit: number,
): Hit[] {
  if (words.length === 0) {
    return [];
  }
  const {vocabulary} = index;
  const asTyped = run(index, planQuery(vocabulary, words, false), limit);
  // Slips are looked for unless the text as typed fills the list or is too long to match by chance.
  const hits =
    asTyped.length === limit || (asTyped.length > 0 && words.length > 4)
      ? asTyped
      : run(index, planQuery(vocabulary, words, true), limit);
  const isSpacedRight =
    (asTyped.length > 0 && words.length > 2) || asTyped.length === limit;
  const readings = isSpacedRight ? [] : respacings(vocabulary, words);
  for (const reading of readings.slice(0, MAX_RESPACINGS)) {
    const extraWords = reading.length - words.length;
    const penalty = extraWords * POINTS.exact + RESPACING_PENALTY;
    for (const hit of run(
      index,
      planQuery(vocabulary, reading, false),
      limit,
    )) {
      hits.push({...hit, score: hit.score - penalty});
    }
  }
  return hits
    .sort((a, b) => b.score - a.score)
    .filter(
      (hit, at) => hits.findIndex(h => h.position === hit.position) === at,
    )
    .slice(0, limit);
}
