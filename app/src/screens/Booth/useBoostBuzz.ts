import {useEffect, useRef} from 'react';
import {buzz} from '../../services/device/attention';
import type {Slot} from './arrange';

export const useBoostBuzz = (
  ranked: readonly Slot[],
  enabled: boolean,
): void => {
  const known = useRef(new Map<string, number>());
  useEffect(() => {
    const rose = ranked.some(
      ({request}) => request.boostCents > (known.current.get(request.id) ?? 0),
    );
    ranked.forEach(({request}) =>
      known.current.set(request.id, request.boostCents),
    );
    if (rose && enabled) {
      buzz();
    }
  }, [ranked, enabled]);
};
