import notifee, {AndroidImportance} from '@notifee/react-native';
import {Vibration} from 'react-native';

export const buzz = (): void => Vibration.vibrate(200);

/**
 * The system's notification sound, so it follows the mute switch and needs the
 * notification permission. Pair it with `buzz`, which needs neither.
 */
export const chime = async (): Promise<void> => {
  const channelId = await notifee.createChannel({
    id: 'chime',
    name: 'Sound for new work',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  });
  await notifee.displayNotification({
    id: 'chime',
    title: 'Something new is waiting',
    android: {channelId, smallIcon: 'ic_notification', timeoutAfter: 3000},
    ios: {
      sound: 'default',
      foregroundPresentationOptions: {
        sound: true,
        banner: false,
        list: false,
        badge: false,
      },
    },
  });
};
