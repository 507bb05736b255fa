import {useCallback, useEffect, useState} from 'react';
import {locate} from '../../services/device/locate';
import {checkPermission} from '../../services/device/permissions';
import type {LocateResult} from '../../services/device/types';

export interface Position {
  /** Rounded to about 100 metres, which is all that "near you" needs. */
  point?: {lat: number; lng: number};
  /** `offer` while asking may still work, `refused` after an ask that gave nothing. */
  state: 'none' | 'offer' | 'locating' | 'found' | 'refused';
  ask(): void;
}

const rough = (degrees: number): number => Math.round(degrees * 1000) / 1000;

/** Uses a permission already given. Otherwise it prompts only on `ask`. */
export const usePosition = (): Position => {
  const [position, setPosition] = useState<Omit<Position, 'ask'>>({
    state: 'none',
  });

  const ask = useCallback(async () => {
    setPosition({state: 'locating'});
    const found: LocateResult = await locate();
    setPosition(
      found.status === 'granted'
        ? {
            state: 'found',
            point: {lat: rough(found.lat), lng: rough(found.lng)},
          }
        : {state: 'refused'},
    );
  }, []);

  useEffect(() => {
    void checkPermission('location').then(permission => {
      if (permission === 'granted') {
        void ask();
      } else if (permission === 'denied') {
        setPosition({state: 'offer'});
      }
    });
  }, [ask]);

  return {...position, ask};
};
