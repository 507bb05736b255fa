import {EXPECTED_FILES, LibraryFileError} from './entry';

const HEAD_BYTES = 64 * 1024;
const UTF16_BY_MARK: Record<string, string> = {
  fffe: 'utf-16le',
  feff: 'utf-16be',
};
const ZIP_SIGNATURE = '504b0304';

/** Regroups the upload so that the first chunk is enough to tell its format. */
async function* inLargeChunks(
  bytes: AsyncIterable<Uint8Array>,
): AsyncGenerator<Buffer> {
  let held: Uint8Array[] = [];
  let length = 0;
  for await (const chunk of bytes) {
    held.push(chunk);
    length += chunk.length;
    if (length >= HEAD_BYTES) {
      yield Buffer.concat(held);
      held = [];
      length = 0;
    }
  }
  yield Buffer.concat(held);
}

function decoderFor(head: Buffer): InstanceType<typeof TextDecoder> {
  if (head.toString('hex', 0, 4) === ZIP_SIGNATURE) {
    throw new LibraryFileError(
      'That is a workbook or a zip archive. Save the list as “CSV UTF-8”, or unzip the export, and pick that file.',
    );
  }
  const encoding = UTF16_BY_MARK[head.toString('hex', 0, 2)] ?? 'utf-8';
  if (encoding === 'utf-8' && head.subarray(0, 16).includes(0)) {
    throw new LibraryFileError(
      `That file is not UTF-8 text. ${EXPECTED_FILES}`,
    );
  }
  return new TextDecoder(encoding, {fatal: true});
}

/** UTF-8, or UTF-16 with a byte-order mark. Anything else is refused, since a guess would garble names. */
export async function* decodeText(
  bytes: AsyncIterable<Uint8Array>,
): AsyncGenerator<string> {
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  try {
    for await (const chunk of inLargeChunks(bytes)) {
      decoder ??= decoderFor(chunk);
      yield decoder.decode(chunk, {stream: true});
    }
    yield decoder?.decode() ?? '';
  } catch (error) {
    const {code} = error as NodeJS.ErrnoException;
    throw code === 'ERR_ENCODING_INVALID_ENCODED_DATA'
      ? new LibraryFileError(
          'The text in that file is not UTF-8, so accented names would come out wrong. Save it as “CSV UTF-8”, or export it as M3U8 or XML, and try again.',
        )
      : error;
  }
}
