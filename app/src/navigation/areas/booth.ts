import {lazyPart} from '../../utils/lazyPart';
import type {Area} from '../types';

export type BoothParams = {Booth: {venueId: string}};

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
  },
};
