import {pick} from '@react-native-documents/picker';
import axios from 'axios';
import {pickFile} from './pickFile';

test("axios hands the file's address to React Native untouched", async () => {
  const uri = 'content://documents/42';
  jest
    .mocked(pick)
    .mockResolvedValueOnce([
      {uri, name: 'rekordbox.xml', size: 150e6},
    ] as never);
  const file = await pickFile();
  const adapter = jest.fn().mockResolvedValue({status: 200});

  await axios.request({
    method: 'PUT',
    url: '/library',
    adapter,
    ...file!.upload,
  });

  const [sent] = adapter.mock.lastCall;
  expect(file).toMatchObject({name: 'rekordbox.xml', size: 150e6});
  expect(sent.data).toEqual({uri});
  expect(sent.headers.getContentType()).toBe('application/octet-stream');
});

test('backing out gives nothing, and other failures are thrown', async () => {
  expect(await pickFile()).toBeNull();
  jest.mocked(pick).mockRejectedValueOnce(new Error('No file manager'));
  await expect(pickFile()).rejects.toThrow('No file manager');
});
