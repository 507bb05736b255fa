import {SaxesParser} from 'saxes';
import type {LibraryFormat} from '@live-requests/domain/library/types';
import {
  EXPECTED_FILES,
  LibraryFileError,
  MAX_PIECE_LENGTH,
  type EntrySink,
} from './entry';
import {DIALECT_BY_ROOT, type XmlDialect} from './xmlDialects';

const MAX_DEPTH = 64;
// DJ programs copy control characters from file tags into their exports.
const HARMLESS_FAULT = /(disallowed character|malformed character entity)\.$/;

function openDialect(root: string, sink: EntrySink): XmlDialect {
  const dialect = DIALECT_BY_ROOT.get(root);
  if (!dialect) {
    throw new LibraryFileError(
      `That XML file starts with <${root.slice(0, 40)}>, so it is no music library. ${EXPECTED_FILES}`,
    );
  }
  return dialect(sink);
}

export async function readXml(
  text: AsyncIterable<string>,
  sink: EntrySink,
): Promise<LibraryFormat> {
  const parser = new SaxesParser();
  const path: string[] = [];
  let dialect: XmlDialect | undefined;
  let content = '';
  let sinceLastTag = 0;

  const damaged = () =>
    new LibraryFileError(
      `That XML file is damaged or cut short at line ${parser.line}. Export it again.`,
    );
  const addContent = (piece: string) => {
    content += piece;
  };

  parser.on('error', error => {
    if (!HARMLESS_FAULT.test(error.message)) {
      throw damaged();
    }
  });
  parser.on('doctype', doctype => {
    if (doctype.includes('<!ENTITY')) {
      throw new LibraryFileError(
        'That XML file defines its own entities, which are not read. Export it again from your DJ program.',
      );
    }
  });
  parser.on('opentag', tag => {
    if (path.push(tag.name) > MAX_DEPTH) {
      throw new LibraryFileError(
        `That XML file is nested more than ${MAX_DEPTH} levels deep. Export it again from your DJ program.`,
      );
    }
    dialect ??= openDialect(tag.name, sink);
    dialect.open(path, tag.attributes);
    content = '';
    sinceLastTag = 0;
  });
  parser.on('text', addContent);
  parser.on('cdata', addContent);
  parser.on('closetag', () => {
    dialect?.close?.(path, content);
    path.pop();
    content = '';
  });

  for await (const chunk of text) {
    if (sinceLastTag > MAX_PIECE_LENGTH) {
      throw damaged();
    }
    sinceLastTag += chunk.length;
    parser.write(chunk);
  }
  parser.close();
  if (!dialect) {
    throw damaged();
  }
  return dialect.format;
}
