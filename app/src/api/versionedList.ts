import type {Versioned} from '@live-requests/domain/live/versioned';

export interface HasVersion {
  version: number;
}

/** One frame, with the way to apply it. */
export interface Change<List> extends Omit<Versioned, 'eventId'> {
  apply(list: List): List;
}

export interface Advanced<List> {
  list: List;
  /** A change was missed, so the list must be fetched again. */
  behind: boolean;
}

/**
 * Applies the changes that are newer than the list. Past a gap they still
 * apply, so deleted text goes at once, but the version stays where it was.
 */
export const advance = <List extends HasVersion>(
  start: List,
  changes: readonly Change<List>[],
): Advanced<List> => {
  let list = start;
  let newest = start.version;
  for (const {since, version, apply} of changes) {
    if (version > list.version) {
      list = {
        ...apply(list),
        version: since > list.version ? list.version : version,
      };
      newest = Math.max(newest, version);
    }
  }
  return {list, behind: list.version < newest};
};

/** The rows with `row` in place of its older copy, or after them if it is new. */
export const upsert = <Row extends {id: string}>(
  rows: readonly Row[],
  row: Row,
): Row[] =>
  rows.some(({id}) => id === row.id)
    ? rows.map(old => (old.id === row.id ? row : old))
    : [...rows, row];
