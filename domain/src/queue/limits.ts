import {SECOND} from '../time';

export const MAX_QUEUED_REQUESTS = 3;
export const MAX_SUPPORTED_REQUESTS = 5;
export const MAX_SONG_TEXT = 120;
export const MAX_NOTE = 100;

/** DJs mix out early, so a skip after this long counts as played. */
export const COUNTS_AS_PLAYED_AFTER = 30 * SECOND;
