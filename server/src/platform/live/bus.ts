import {EventEmitter} from 'node:events';
import type {ServerFrame} from '@live-requests/domain/live/frames';
import type {ListName} from '@live-requests/domain/live/versioned';

export type Notice =
  /** A list reached a version. Each process reads the changed rows for its own sockets. */
  | {kind: 'list'; eventId: string; list: ListName; version: number}
  /** A frame for every socket in any of these rooms, once. */
  | {kind: 'frame'; rooms: string[]; frame: ServerFrame}
  /** A user's sessions, roles or attendance changed, so their sockets are checked again. */
  | {kind: 'access'; userId: string};

/** Carries what committed transactions published. */
export class Bus extends EventEmitter<{
  /** Published by this process. */
  committed: [notices: Notice[]];
  /** To be acted on here, whichever process published it. */
  notice: [notice: Notice];
}> {
  publish(notices: Notice[]): void {
    notices.forEach(notice => this.emit('notice', notice));
    this.emit('committed', notices);
  }
}
