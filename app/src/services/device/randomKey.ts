import {nanoid} from '@reduxjs/toolkit';

/**
 * For idempotency keys, never for secrets: it needs no `crypto`, which Hermes
 * and plain-HTTP pages lack.
 */
export const randomKey = (): string => nanoid();
