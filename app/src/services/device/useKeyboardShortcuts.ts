import type {Shortcuts} from './types';

/** Whether it is worth showing the keys. */
export const hasKeyboardShortcuts: boolean = false;

/** Shortcuts are for a laptop's browser; a phone has none. */
export const useKeyboardShortcuts: (
  shortcuts: Shortcuts,
  enabled?: boolean,
) => void = () => {};
