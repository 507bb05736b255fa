import {
  RegExpMatcher,
  TextCensor,
  asteriskCensorStrategy,
  englishDataset,
  englishRecommendedTransformers,
} from 'obscenity';

export interface VenueTerms {
  banned: readonly string[];
  allowed: readonly string[];
}

const matcher = new RegExpMatcher({
  ...englishDataset.build(),
  ...englishRecommendedTransformers,
});
const censor = new TextCensor().setStrategy(asteriskCensorStrategy());
const CONTACT = /https?:\/\/\S+|\w+\.(?:com|net|org|io)\b|\d{10,}/gi;

export function maskText(text: string, terms?: VenueTerms): string {
  const banned = new Set(terms?.banned.map(term => term.toLowerCase()));
  const stars = (found: string): string => '*'.repeat(found.length);
  return censor
    .applyTo(text, matcher.getAllMatches(text))
    .replace(CONTACT, stars)
    .replace(/\p{L}+/gu, word =>
      banned.has(word.toLowerCase()) ? stars(word) : word,
    );
}

export function isAllowed(text: string, terms?: VenueTerms): boolean {
  return maskText(text, terms) === text;
}
