import {once} from 'node:events';
import type {Readable} from 'node:stream';
import {Worker} from 'node:worker_threads';
import {
  LIBRARY_TOO_LARGE,
  MAX_LIBRARY_BYTES,
} from '@live-requests/domain/library/limits';
import type {ImportSummary} from '@live-requests/domain/library/types';
import type {Track} from './read/collector';
import {LibraryFileError} from './read/entry';

type FileSummary = Pick<ImportSummary, 'format' | 'imported' | 'skips'>;

export type ParserReply =
  | {summary: FileSummary}
  | {refusal: Pick<LibraryFileError, 'reason' | 'message'>};

export interface ParsedUpload extends FileSummary {
  batches: AsyncIterable<Track[]>;
}

const STALLED_AFTER_MS = 60_000;

function startParser(fileName: string): Worker {
  const options = {
    stdin: true,
    workerData: fileName,
    // Without a ceiling V8 lets garbage pile up to several times the live data.
    resourceLimits: {maxOldGenerationSizeMb: 192, maxYoungGenerationSizeMb: 8},
  };
  if (!import.meta.url.endsWith('.ts')) {
    return new Worker(
      new URL('./parseLibrary.worker.js', import.meta.url),
      options,
    );
  }
  // Run from source, a worker does not inherit the TypeScript loader.
  const source = new URL('./parseLibrary.worker.ts', import.meta.url).href;
  return new Worker(
    `import('tsx/esm/api').then(tsx => (tsx.register(), import(${JSON.stringify(source)})))`,
    {...options, eval: true},
  );
}

/** Feeds the upload to the parser until it answers. The rest of a refused upload is left unread. */
function feed(upload: Readable, parser: Worker): Promise<ParserReply> {
  let received = 0;
  let stopWatching = () => {};
  return new Promise<ParserReply>((resolve, reject) => {
    const cutShort = () =>
      reject(
        new LibraryFileError('The upload stopped part of the way. Try again.'),
      );
    const stalled = setTimeout(cutShort, STALLED_AFTER_MS);
    const count = (chunk: Buffer) => {
      stalled.refresh();
      received += chunk.length;
      if (received > MAX_LIBRARY_BYTES) {
        reject(new LibraryFileError(LIBRARY_TOO_LARGE, 'too_large'));
      }
    };
    stopWatching = () => {
      clearTimeout(stalled);
      upload.off('data', count).unpipe();
    };
    parser
      .once('message', resolve)
      .on('error', (error: NodeJS.ErrnoException) =>
        reject(
          error.code === 'ERR_WORKER_OUT_OF_MEMORY'
            ? new LibraryFileError(
                'That file holds more text than can be read at once. Export a playlist or crate instead.',
                'too_large',
              )
            : error,
        ),
      );
    upload.on('data', count).on('error', cutShort).pipe(parser.stdin!);
    if (upload.destroyed) {
      cutShort();
    }
  }).finally(() => stopWatching());
}

async function* pullBatches(parser: Worker): AsyncGenerator<Track[]> {
  for (;;) {
    parser.postMessage('next');
    const [batch] = (await once(parser, 'message', {
      signal: AbortSignal.timeout(STALLED_AFTER_MS),
    })) as [Track[]];
    if (batch.length === 0) {
      return;
    }
    yield batch;
  }
}

/** Reads a whole upload on another thread, which holds the tracks until `save` has taken them. */
export async function parseUpload<T>(
  upload: Readable,
  fileName: string,
  save: (parsed: ParsedUpload) => Promise<T>,
): Promise<T> {
  const parser = startParser(fileName);
  try {
    const reply = await feed(upload, parser);
    if ('refusal' in reply) {
      throw new LibraryFileError(reply.refusal.message, reply.refusal.reason);
    }
    return await save({...reply.summary, batches: pullBatches(parser)});
  } finally {
    await parser.terminate();
  }
}
