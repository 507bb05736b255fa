import {once} from 'node:events';
import type {
  ServerFrame,
  ServerFrames,
} from '@live-requests/domain/live/frames';
import {WebSocket} from 'ws';

export interface Listener {
  socket: WebSocket;
  /** Takes the oldest frame of a type, waiting for one if need be. */
  next<Type extends keyof ServerFrames>(
    type: Type,
  ): Promise<ServerFrames[Type]>;
  closed: Promise<number>;
}

/** Opens a socket and sends `join`. */
export async function listen(
  url: string,
  token: string,
  eventId?: string,
): Promise<Listener> {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live`);
  const frames: ServerFrame[] = [];
  socket.on('message', raw =>
    frames.push(JSON.parse(String(raw)) as ServerFrame),
  );
  await once(socket, 'open');
  socket.send(JSON.stringify({type: 'join', data: {token, eventId}}));
  return {
    socket,
    closed: new Promise(resolve => socket.on('close', resolve)),
    async next<Type extends keyof ServerFrames>(type: Type) {
      for (;;) {
        const at = frames.findIndex(frame => frame.type === type);
        if (at >= 0) {
          return frames.splice(at, 1)[0]?.data as ServerFrames[Type];
        }
        await once(socket, 'message');
      }
    },
  };
}
