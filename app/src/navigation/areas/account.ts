import type {Area} from '../types';

export type AccountParams = {
  Profile: undefined;
  ResetPassword: {token: string};
  Invite: {token: string};
};

export const accountArea: Area<AccountParams> = {
  screens: {},
};
