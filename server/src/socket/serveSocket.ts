import websocket from '@fastify/websocket';
import {CLOSE_CODES} from '@live-requests/domain/live/frames';
import {SECOND} from '@live-requests/domain/time';
import type {FastifyInstance} from 'fastify';
import {Audiences} from '../platform/live/audiences';
import {Rooms} from '../platform/live/rooms';
import {userRoom} from '../platform/live/tell';
import type {Services} from '../platform/services';
import {Connection, type Hub} from './connection';

const MAX_FRAME_BYTES = 16 * 1024;
const JOIN_WITHIN = 10 * SECOND;
const KEEP_ALIVE_AFTER = 30 * SECOND;

export async function serveSocket(
  app: FastifyInstance,
  services: Services,
): Promise<void> {
  const hub: Hub = {
    services,
    rooms: new Rooms(),
    audiences: new Audiences(services),
  };
  services.bus.on('notice', notice => {
    if (notice.kind === 'list') {
      hub.audiences.reached(notice.eventId, notice.list, notice.version);
    } else if (notice.kind === 'frame') {
      hub.rooms.send(notice.rooms, notice.frame);
    } else {
      hub.rooms
        .members(userRoom(notice.userId))
        .forEach(connection => connection.recheck());
    }
  });

  await app.register(websocket, {
    options: {maxPayload: MAX_FRAME_BYTES},
    // ws has already sent the close code for an oversized or broken frame.
    errorHandler: (_error, socket) => socket.close(),
  });
  app.get('/live', {websocket: true}, (socket, request) => {
    const connection = new Connection(
      hub,
      socket,
      request.socket.setKeepAlive(true, KEEP_ALIVE_AFTER),
    );
    const joinTimer = setTimeout(() => {
      if (!connection.isKnown) {
        socket.close(CLOSE_CODES.limit, 'no join');
      }
    }, JOIN_WITHIN);
    socket.on('message', raw => connection.receive(String(raw)));
    socket.on('close', () => {
      clearTimeout(joinTimer);
      connection.closed();
    });
  });
}
