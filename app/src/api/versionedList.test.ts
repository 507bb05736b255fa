import fc from 'fast-check';
import {advance, upsert, type Change} from './versionedList';

type List = {version: number; rows: {id: string; text: string}[]};

const change = (version: number, id: string, text: string): Change<List> => ({
  since: version - 1,
  version,
  apply: list => ({...list, rows: upsert(list.rows, {id, text})}),
});

const empty: List = {version: 0, rows: []};

test('whatever is lost or repeated, a list is right or knows that it is behind', () => {
  const step = fc.record({
    id: fc.constantFrom('a', 'b', 'c'),
    deliveries: fc.constantFrom(0, 1, 1, 1, 2),
  });
  fc.assert(
    fc.property(fc.array(step), fc.nat(), (steps, pick) => {
      const history = steps.map(({id}, at) => change(at + 1, id, `v${at}`));
      const truthAt = (version: number) =>
        advance(empty, history.slice(0, version)).list;
      const snapshot = truthAt(pick % (steps.length + 1));
      const heard = history.flatMap((frame, at) =>
        Array<Change<List>>(steps[at]!.deliveries).fill(frame),
      );
      const newest = Math.max(snapshot.version, ...heard.map(f => f.version));
      const missedOne = steps
        .slice(snapshot.version, newest)
        .some(({deliveries}) => deliveries === 0);

      const {list, behind} = advance(snapshot, heard);
      expect(behind).toBe(missedOne);
      if (!missedOne) {
        expect(list).toEqual(truthAt(newest));
      }
    }),
    {seed: 7, numRuns: 300},
  );
});

test('a deletion past a gap still takes the text away', () => {
  const start = {version: 1, rows: [{id: 'a', text: 'secret'}]};
  expect(advance(start, [change(3, 'a', '')])).toEqual({
    list: {version: 1, rows: [{id: 'a', text: ''}]},
    behind: true,
  });
});
