import Music from 'lucide-react-native/icons/music';
import {lazyPart} from '../../utils/lazyPart';
import type {Area} from '../types';

export type QueueParams = Record<never, never>;

export const queueArea: Area<QueueParams> = {
  screens: {},
  hubTabs: [
    {
      key: 'requests',
      label: 'Requests',
      icon: Music,
      component: lazyPart(
        async () => (await import('../../screens/Requests/Requests')).Requests,
      ),
    },
  ],
  listeners: [
    lazyPart(
      async () =>
        (await import('../../screens/Requests/RequestAlerts')).RequestAlerts,
    ),
  ],
};
