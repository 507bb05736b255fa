import notifee, {AndroidImportance} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {PushMessage} from './types';

// A tap only opens the app, but notifee warns unless something listens.
notifee.onBackgroundEvent(async () => {});

// Android renders these fields as HTML, and song titles are typed by guests.
const asText = (text: string): string =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;

export const showNotification = async ({
  id,
  title,
  body,
}: PushMessage): Promise<void> => {
  const channelId = await notifee.createChannel({
    id: 'updates',
    name: 'Your songs and refunds',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    // notifee refuses an id that is present but undefined.
    ...(id ? {id} : {}),
    title: asText(title),
    body: asText(body),
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
    },
    ios: {sound: 'default'},
  });
};
