import type {Area} from '../types';

export type VipParams = Record<never, never>;

export const vipArea: Area<VipParams> = {
  screens: {},
};
