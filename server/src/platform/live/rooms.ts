import type {ServerFrame} from '@live-requests/domain/live/frames';
import {encode, type Peer} from './peer';

/** Named groups of this process's sockets, for frames that need no version. */
export class Rooms<Member extends Peer> {
  private readonly rooms = new Map<string, Set<Member>>();

  /** Returns the way to leave. */
  enter(room: string, member: Member): () => void {
    const members = this.rooms.get(room) ?? new Set();
    this.rooms.set(room, members.add(member));
    return () => {
      if (members.delete(member) && members.size === 0) {
        this.rooms.delete(room);
      }
    };
  }

  members(room: string): Member[] {
    return [...(this.rooms.get(room) ?? [])];
  }

  send(rooms: readonly string[], frame: ServerFrame): void {
    const members = new Set(rooms.flatMap(room => this.members(room)));
    if (members.size > 0) {
      const frames = [encode(frame)];
      members.forEach(member => member.write(frames));
    }
  }
}
