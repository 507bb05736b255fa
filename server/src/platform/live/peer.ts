import type {Socket} from 'node:net';
import type {ServerFrame} from '@live-requests/domain/live/frames';
import type {WebSocket} from 'ws';

/** A reader this far behind is dropped; it reconnects and refetches. */
const MAX_BUFFERED_BYTES = 1024 * 1024;

export const encode = (frame: ServerFrame): Buffer =>
  Buffer.from(JSON.stringify(frame));

/** The sending side of one socket. */
export class Peer {
  userId = '';

  constructor(
    readonly socket: WebSocket,
    private readonly wire: Socket,
  ) {}

  send(frame: ServerFrame): void {
    this.write([encode(frame)]);
  }

  /** Sends encoded frames in one write to the network. */
  write(frames: readonly Buffer[]): void {
    if (this.socket.readyState !== this.socket.OPEN) {
      return;
    }
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      this.socket.terminate();
      return;
    }
    this.wire.cork();
    frames.forEach(frame => this.socket.send(frame, {binary: false}));
    this.wire.uncork();
  }
}
