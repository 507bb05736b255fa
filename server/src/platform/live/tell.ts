import type {MineUpdate, ServerFrame} from '@live-requests/domain/live/frames';
import type {Role} from '@live-requests/domain/venues/roles';
import type {Tx} from '../services';

export const userRoom = (userId: string): string => `user:${userId}`;
export const roleRoom = (venueId: string, role: Role): string =>
  `venue:${venueId}:${role}`;
export const guestRoom = (eventId: string): string => `guests:${eventId}`;

export function tellRooms(tx: Tx, rooms: string[], frame: ServerFrame): void {
  tx.publish({kind: 'frame', rooms, frame});
}

export function tellUser(tx: Tx, userId: string, frame: ServerFrame): void {
  tellRooms(tx, [userRoom(userId)], frame);
}

/** Tells a user of their own request, shoutout, order, booking or payment. */
export function tellOwner(
  tx: Tx,
  userId: string | null,
  data: MineUpdate,
): void {
  if (userId) {
    tellUser(tx, userId, {type: 'mine:update', data});
  }
}

/** Tells these roles at a venue, and always its managers. */
export function tellCrew(
  tx: Tx,
  venueId: string,
  roles: readonly Role[],
  frame: ServerFrame,
): void {
  tellRooms(
    tx,
    ['manager' as const, ...roles].map(role => roleRoom(venueId, role)),
    frame,
  );
}

/** After a change to what a user may do: rechecks their sockets and has their app catch up. */
export function tellAccountChanged(tx: Tx, userId: string): void {
  tellUser(tx, userId, {type: 'account:update', data: {}});
  tx.publish({kind: 'access', userId});
}
