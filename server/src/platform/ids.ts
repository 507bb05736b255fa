import {createHash, randomBytes, randomInt} from 'node:crypto';
import {CODE_ALPHABET, CODE_LENGTH} from '@live-requests/domain/codes';

/** Short, because ids travel to every guest. */
export const newId = (): string => randomBytes(12).toString('base64url');

export const newSecret = (): string => randomBytes(32).toString('base64url');

/** Secrets are stored only as this, so a copy of the database signs nobody in. */
export const digest = (secret: string): string =>
  createHash('sha256').update(secret).digest('base64url');

export const newCode = (): string =>
  Array.from(
    {length: CODE_LENGTH},
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
