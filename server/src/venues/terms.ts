import type {VenueTerms} from '@live-requests/domain/venues/schemas';
import {screen, type Texts} from '../filter/screen';
import type {VenueRow} from './tables';

export const termsOf = (venue: VenueRow): VenueTerms =>
  JSON.parse(venue.terms) as VenueTerms;

export const screenText = (venue: VenueRow, texts: Texts): void =>
  screen(texts, termsOf(venue));
