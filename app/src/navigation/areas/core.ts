import type {NavigatorScreenParams} from '@react-navigation/native';
import {lazyPart} from '../../utils/lazyPart';
import type {Area} from '../types';

export type HubTabParams = Record<string, undefined>;

export type CoreParams = {
  Start: undefined;
  Home: undefined;
  Join: {code?: string} | undefined;
  Hub: {eventId: string} & Partial<NavigatorScreenParams<HubTabParams>>;
  VenuePage: {venueId: string};
  NotFound: undefined;
};

export const coreArea: Area<CoreParams> = {
  screens: {
    Start: {
      path: '',
      title: 'Welcome',
      component: lazyPart(
        async () => (await import('../../screens/Start/Start')).Start,
      ),
    },
    Home: {
      path: 'home',
      title: 'Home',
      component: lazyPart(
        async () => (await import('../../screens/Home/Home')).Home,
      ),
    },
    Join: {
      path: 'j/:code?',
      title: 'Join an event',
      component: lazyPart(
        async () => (await import('../../screens/Join/Join')).Join,
      ),
    },
    Hub: {
      path: 'event/:eventId',
      title: 'Tonight',
      component: lazyPart(
        async () => (await import('../../screens/Hub/Hub')).Hub,
      ),
    },
    VenuePage: {
      path: 'venue/:venueId',
      title: 'Venue',
      component: lazyPart(
        async () =>
          (await import('../../screens/VenuePage/VenuePage')).VenuePage,
      ),
    },
    NotFound: {
      path: '*',
      title: 'Page not found',
      open: true,
      component: lazyPart(
        async () => (await import('../../screens/Problem/NotFound')).NotFound,
      ),
    },
  },
};
