import {AppState} from 'react-native';
import {checkPermission, requestPermission} from '../device/permissions';
import {showNotification} from './showNotification';
import type {LocalPush, PushMessage} from './types';

export type {Push, PushMessage} from './types';

const handlers = new Set<(message: PushMessage) => void>();

/**
 * The local `Push`: no vendor, so messages come from the app itself. In the
 * foreground a handler shows a toast; otherwise the system shows a notification.
 */
export const push: LocalPush = {
  register: async () =>
    (await requestPermission('notifications')) === 'granted',

  onMessage(handler) {
    handlers.add(handler);
    return () => {
      handlers.delete(handler);
    };
  },

  async fire(message) {
    handlers.forEach(handler => handler(message));
    if (
      AppState.currentState !== 'active' &&
      (await checkPermission('notifications')) === 'granted'
    ) {
      await showNotification(message);
    }
  },
};
