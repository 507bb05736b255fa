import type {PushMessage} from './types';

export const showNotification = async ({
  id,
  title,
  body,
}: PushMessage): Promise<void> => {
  try {
    const notification = new Notification(title, {body, tag: id});
    notification.addEventListener('click', () => window.focus());
  } catch {
    // Chrome on Android grants the permission but only lets service workers use it.
  }
};
