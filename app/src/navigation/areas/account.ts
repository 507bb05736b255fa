import {lazyPart} from '../../utils/lazyPart';
import type {Area} from '../types';

export type AccountParams = {
  Profile: undefined;
  ResetPassword: {token: string};
  Invite: {token: string};
};

export const accountArea: Area<AccountParams> = {
  screens: {
    Profile: {
      path: 'profile',
      title: 'Profile',
      component: lazyPart(
        async () => (await import('../../screens/Account/Profile')).Profile,
      ),
    },
    Invite: {
      path: 'invite/:token',
      title: 'Staff invite',
      component: lazyPart(
        async () => (await import('../../screens/Account/Invite')).Invite,
      ),
    },
  },
};
