import type {Area} from '../types';

export type OrdersParams = Record<never, never>;

export const ordersArea: Area<OrdersParams> = {
  screens: {},
};
