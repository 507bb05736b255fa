import {messageOf} from '@live-requests/domain/reasons';
import {fieldRefusal} from '../platform/refusal';
import {isAllowed} from './filter';

export type Texts = Record<string, string | undefined>;

/** Refuses the first field whose text the filter does not allow. */
export function screen(
  texts: Texts,
  terms?: Parameters<typeof isAllowed>[1],
): void {
  for (const [field, text] of Object.entries(texts)) {
    if (text && !isAllowed(text, terms)) {
      throw fieldRefusal(field, messageOf('filtered'), 'filtered');
    }
  }
}
