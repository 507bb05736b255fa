import type {Area} from '../types';

export type QueueParams = Record<never, never>;

export const queueArea: Area<QueueParams> = {
  screens: {},
};
