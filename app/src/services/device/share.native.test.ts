import {Platform} from 'react-native';
import Share from 'react-native-share';
import {printPoster, shareFile, shareText} from './share';

const open = jest.mocked(Share.open);
const lastShared = () => open.mock.lastCall![0];

test('a file keeps every character, under a name that is no path', async () => {
  const text = '\ufefftitle,artist\r\nDéjà Vu 🎉,宇多田ヒカル\r\n';
  await shareFile({
    name: 'AC/DC night.csv',
    mimeType: 'text/csv;charset=utf-8',
    text,
  });

  const [head, base64] = lastShared().url!.split(',');
  expect(head).toBe('data:text/csv;base64');
  expect(Buffer.from(base64!, 'base64').toString()).toBe(text);
  expect(lastShared().filename).toBe(
    Platform.OS === 'ios' ? 'AC-DC night.csv' : 'AC-DC night',
  );
});

test('closing the sheet is no error', async () => {
  open.mockResolvedValueOnce({success: false, message: ''});
  expect(await shareText({title: 'Pass', message: 'K7M2QX'})).toBe('cancelled');
  expect(lastShared().failOnCancel).toBe(false);
});

test('a poster goes as its QR picture, or as the link without one', async () => {
  const poster = {
    view: null,
    title: 'Friday',
    url: 'https://club.example/j/K7M2QX',
  };
  await printPoster({...poster, qr: {toDataURL: done => done('iVBO\r\nRw0K')}});
  expect(lastShared().url).toBe('data:image/png;base64,iVBORw0K');

  await printPoster(poster);
  expect(lastShared().url).toBe(poster.url);
});
