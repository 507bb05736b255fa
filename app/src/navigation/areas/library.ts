import ListMusic from 'lucide-react-native/icons/list-music';
import {lazyPart} from '../../utils/lazyPart';
import type {Area} from '../types';

export type LibraryParams = {Library: {venueId: string}};

export const libraryArea: Area<LibraryParams> = {
  screens: {
    Library: {
      path: 'venue/:venueId/library',
      title: 'Music library',
      component: lazyPart(
        async () => (await import('../../screens/Library/Library')).Library,
      ),
    },
  },
  managerCards: [
    {
      title: 'Music library',
      detail: 'Import songs for guests to pick from',
      icon: ListMusic,
      to: venue => ['Library', {venueId: venue.id}],
    },
  ],
};
