import {Platform} from 'react-native';
import Share, {type ShareOptions} from 'react-native-share';
import type {Poster, ShareContent, ShareOutcome, TextFile} from './types';

// Both are globals in Hermes, which React Native's types leave out.
declare const btoa: (bytes: string) => string;
declare const unescape: (text: string) => string;

const openSheet = async (options: ShareOptions): Promise<ShareOutcome> => {
  const {success} = await Share.open({...options, failOnCancel: false});
  return success ? 'shared' : 'cancelled';
};

const shareBytes = (
  name: string,
  mimeType: string,
  base64: string,
): Promise<ShareOutcome> => {
  // The name becomes a path in the cache, and Android adds the extension itself.
  const filename = name.replace(/[\\/:*?"<>|]/g, '-');
  // Android misreads a data address whose type has a charset.
  const type = mimeType.replace(/;.*/, '');
  return openSheet({
    url: `data:${type};base64,${base64}`,
    type,
    filename:
      Platform.OS === 'android' ? filename.replace(/\.\w+$/, '') : filename,
    // The library's file provider serves the internal cache only.
    useInternalStorage: true,
  });
};

export const shareText = (content: ShareContent): Promise<ShareOutcome> =>
  openSheet(content);

export const shareFile = (file: TextFile): Promise<ShareOutcome> =>
  shareBytes(
    file.name,
    file.mimeType,
    btoa(unescape(encodeURIComponent(file.text))),
  );

/** What the poster's button should say on this platform. */
export const posterAction: 'Print' | 'Share' = 'Share';

/** The share sheet offers printing for a picture, so the QR goes as one. */
export const printPoster = async ({qr, title, url}: Poster): Promise<void> => {
  if (qr) {
    const png = await new Promise<string>(resolve => qr.toDataURL(resolve));
    await shareBytes(`${title}.png`, 'image/png', png.replace(/\s/g, ''));
  } else {
    await shareText({title, url});
  }
};
