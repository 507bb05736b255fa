import Ban from 'lucide-react-native/icons/ban';
import {lazyPart} from '../../utils/lazyPart';
import type {Area} from '../types';

export type BoothParams = {
  Booth: {venueId: string};
  SetHistory: {eventId: string};
  DoNotPlay: {venueId: string};
};

export const boothArea: Area<BoothParams> = {
  screens: {
    Booth: {
      path: 'booth/:venueId',
      title: 'DJ queue',
      dark: true,
      component: lazyPart(
        async () => (await import('../../screens/Booth/Booth')).Booth,
      ),
    },
    SetHistory: {
      path: 'event/:eventId/set-list',
      title: 'History',
      dark: true,
      component: lazyPart(
        async () => (await import('../../screens/Booth/SetHistory')).SetHistory,
      ),
    },
    DoNotPlay: {
      path: 'booth/:venueId/do-not-play',
      title: 'Do not play',
      dark: true,
      component: lazyPart(
        async () => (await import('../../screens/Booth/DoNotPlay')).DoNotPlay,
      ),
    },
  },
  managerCards: [
    {
      title: 'Do not play',
      detail: 'Songs and artists that guests cannot request',
      icon: Ban,
      to: venue => ['DoNotPlay', {venueId: venue.id}],
    },
  ],
};
