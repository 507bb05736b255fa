import type {Area} from '../types';

export type ChatParams = {Moderate: undefined};

export const chatArea: Area<ChatParams> = {
  screens: {},
};
