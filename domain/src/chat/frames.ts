import type {Versioned} from '../live/versioned';
import type {ChatMessage} from './schemas';

export interface ChatFrames {
  'chat:new': Versioned & {message: ChatMessage};
  'chat:update': Versioned & {message: ChatMessage};
}
