import type {VipReservation} from './schemas';

export interface VipFrames {
  'reservation:update': {reservation: VipReservation};
}

export interface VipMine {
  reservation?: VipReservation;
}
