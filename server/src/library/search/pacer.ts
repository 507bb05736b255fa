import {setImmediate} from 'node:timers/promises';

const SLICE_MS = 4;

/** Awaited inside a long job, it lets live traffic through every few milliseconds. */
export function createPacer(): () => Promise<void> {
  let sliceStart = performance.now();
  return async () => {
    if (performance.now() - sliceStart > SLICE_MS) {
      await setImmediate();
      sliceStart = performance.now();
    }
  };
}
