import type {Versioned} from '../live/versioned';
import type {Shoutout} from './schemas';

export interface ShoutoutFrames {
  'shoutout:approved': Versioned & {shoutout: Shoutout};
  'shoutout:removed': Versioned & {id: string};
}

export interface ShoutoutMine {
  shoutout?: Shoutout;
}
