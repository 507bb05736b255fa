import {useEffect, useRef, useState} from 'react';
import type {ViewProps} from 'react-native';
import {keepPositions, type Slot} from './arrange';

/** Long enough for the second tap of a double tap to land on the same row. */
const SETTLE_MS = 1200;

interface HeldOrder {
  slots: readonly Slot[];
  changed: boolean;
  catchUp(): void;
  handlers: ViewProps;
}

/** Holds the rows still while a finger or the pointer is on them. Another `listKey` lets go. */
export const useHeldOrder = (
  live: readonly Slot[],
  listKey: string,
): HeldOrder => {
  const [held, setHeld] = useState<{
    listKey: string;
    slots: readonly Slot[];
  } | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const slots =
    held?.listKey === listKey ? keepPositions(held.slots, live) : live;
  const hold = (): void => {
    clearTimeout(timer.current);
    if (held?.listKey !== listKey || held.slots.length < slots.length) {
      setHeld({listKey, slots});
    }
  };
  const letGo = (): void => {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setHeld(null), SETTLE_MS);
  };

  return {
    slots,
    changed: slots.some(({request}, index) => request !== live[index]?.request),
    catchUp: () => setHeld(old => old && {listKey, slots: live}),
    handlers: {
      onTouchStart: hold,
      onTouchMove: hold,
      onTouchEnd: letGo,
      onTouchCancel: letGo,
      onPointerMove: hold,
      onPointerLeave: letGo,
    },
  };
};
