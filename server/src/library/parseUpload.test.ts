import {PassThrough, Readable} from 'node:stream';
import {describe, expect, it} from 'vitest';
import {parseUpload} from './parseUpload';

const collect = async ({imported, batches}) => {
  const titles = [];
  for await (const batch of batches) {
    titles.push(...batch.map(track => track.title));
  }
  return {imported, titles};
};

describe('parseUpload', () => {
  it('hands over every track once, across batches', async () => {
    const titles = Array.from({length: 1234}, (_, at) => `Song ${at}`);
    const file = `Title,Artist\n${titles.map(title => `${title},A`).join('\n')}`;
    const got = await parseUpload(
      Readable.from([Buffer.from(file)]),
      '',
      collect,
    );
    expect(got.imported).toBe(1234);
    expect(got.titles.toSorted()).toEqual(titles.toSorted());
  });

  it('refuses a bad file without waiting for its end', async () => {
    const upload = new PassThrough();
    upload.write('Foo,Bar\n'.repeat(20_000));
    await expect(parseUpload(upload, '', collect)).rejects.toThrow(/“Foo”/);
    expect(upload.destroyed).toBe(false);
  });

  it('saves nothing of an upload that breaks off', async () => {
    const upload = new PassThrough();
    upload.write('Title,Artist\nOne,A\n');
    const parsing = parseUpload(upload, '', collect);
    upload.destroy(new Error('aborted'));
    await expect(parsing).rejects.toThrow(/stopped part of the way/);
  });

  it('refuses an upload that runs past the size limit', async () => {
    const piece = Buffer.from(`#${'x'.repeat(2 ** 20)}\n`);
    const upload = Readable.from([
      Buffer.from('#EXTM3U\n'),
      ...Array(151).fill(piece),
    ]);
    await expect(parseUpload(upload, '', collect)).rejects.toMatchObject({
      reason: 'too_large',
    });
  });
});
