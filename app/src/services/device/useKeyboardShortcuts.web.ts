import {useEffect, useEffectEvent} from 'react';
import type {Shortcuts} from './types';

const TYPING =
  'input, textarea, select, [contenteditable], [aria-modal="true"]';
const PRESSABLE = 'a, button, [role="button"], [role="tab"], [role="switch"]';

export const hasKeyboardShortcuts: boolean =
  window.matchMedia('(hover: hover)').matches;

const belongsToPage = ({key, target}: KeyboardEvent): boolean =>
  target instanceof Element &&
  target.closest(
    key === 'Enter' || key === ' ' ? `${TYPING}, ${PRESSABLE}` : TYPING,
  ) !== null;

// A held arrow keeps moving, but a held "skip" must not skip the whole queue.
const isAccidental = (event: KeyboardEvent): boolean =>
  event.ctrlKey ||
  event.metaKey ||
  event.altKey ||
  (event.repeat && !event.key.startsWith('Arrow'));

export const useKeyboardShortcuts = (
  shortcuts: Shortcuts,
  enabled: boolean = true,
): void => {
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (belongsToPage(event) || isAccidental(event)) {
      return;
    }
    const {key} = event;
    const run = shortcuts[key.length === 1 ? key.toLowerCase() : key];
    if (run) {
      event.preventDefault();
      run();
    }
  });

  useEffect(() => {
    if (!enabled) {
      return;
    }
    const listener = (event: KeyboardEvent): void => onKeyDown(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, [enabled]);
};
