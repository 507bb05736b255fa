import type {Order} from './schemas';

export interface OrderFrames {
  'order:update': {order: Order};
}

export interface OrderMine {
  order?: Order;
}
