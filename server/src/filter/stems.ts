import {
  RegExpMatcher,
  SyntaxKind,
  collapseDuplicatesTransformer,
  type BlacklistedTerm,
} from 'obscenity';
import {DOUBLED_LETTERS, dataset, reachOf, type Reach} from './lexicon';
import type {Span} from './span';

/** A refused stem found inside one word. */
export interface Stem extends Span {
  reach: Reach;
}

/** Collapses every repeated character to one. */
export function squeeze(text: string): string {
  return text.replace(/(.)\1+/g, '$1');
}

/** Letters that a squeezed word must hold for the pattern to have a chance. */
function needleOf({pattern}: BlacklistedTerm): string {
  return pattern.nodes
    .map(node =>
      node.kind === SyntaxKind.Literal
        ? squeeze(String.fromCodePoint(...node.chars))
        : '',
    )
    .reduce((longest, next) => (next.length > longest.length ? next : longest));
}

const collapseRepeats = collapseDuplicatesTransformer({
  defaultThreshold: 1,
  customThresholds: new Map(Array.from(DOUBLED_LETTERS, letter => [letter, 2])),
});

// A matcher tries each of its patterns in turn, which for the whole list would take most of
// the time budget. So each pattern gets its own, run only on words that hold its needle.
// obscenity's exceptions are left out: reach and the innocent lists do that job by whole words.
const detectors = dataset.build().blacklistedTerms.map(term => ({
  needle: needleOf(term),
  matcher: new RegExpMatcher({
    blacklistedTerms: [term],
    blacklistMatcherTransformers: [collapseRepeats],
  }),
}));
const ANY_NEEDLE = new RegExp(detectors.map(({needle}) => needle).join('|'));

export function stemsIn(word: string): Stem[] {
  const squeezed = squeeze(word);
  if (!ANY_NEEDLE.test(squeezed)) {
    return [];
  }
  return detectors
    .filter(({needle}) => squeezed.includes(needle))
    .flatMap(({matcher}) => matcher.getAllMatches(word))
    .map(match => ({
      start: match.startIndex,
      end: match.endIndex + 1,
      reach: reachOf(
        dataset.getPayloadWithPhraseMetadata(match).phraseMetadata,
      ),
    }));
}
