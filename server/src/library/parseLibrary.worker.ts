import {parentPort, workerData} from 'node:worker_threads';
import {LibraryFileError} from './read/entry';
import {readLibrary} from './read/readLibrary';
import type {ParserReply} from './parseUpload';

const BATCH_SIZE = 500;

const reply = (message: ParserReply): void => parentPort?.postMessage(message);

try {
  const {format, tracks, skips} = await readLibrary(
    process.stdin,
    workerData as string,
  );
  // In key order a batch touches a few pages of the database's index, not hundreds.
  tracks.sort((a, b) => (a.songKey < b.songKey ? -1 : 1));
  let sent = 0;
  parentPort?.on('message', () => {
    parentPort?.postMessage(tracks.slice(sent, (sent += BATCH_SIZE)));
  });
  reply({summary: {format, imported: tracks.length, skips}});
} catch (error) {
  if (!(error instanceof LibraryFileError)) {
    throw error;
  }
  reply({refusal: {reason: error.reason, message: error.message}});
}
