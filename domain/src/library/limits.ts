export const MAX_LIBRARY_MEGABYTES = 150;
export const MAX_LIBRARY_BYTES = MAX_LIBRARY_MEGABYTES * 1024 * 1024;
export const MAX_LIBRARY_TRACKS = 200_000;
/** All of a venue's imports together, so that they fit the search cache. */
export const MAX_VENUE_TRACKS = 600_000;
export const MAX_SUGGESTIONS = 10;

export const LIBRARY_TOO_LARGE = `That file is over ${MAX_LIBRARY_MEGABYTES} MB. Export a playlist or crate instead of the whole collection.`;
