import {CLOSE_CODES} from '@live-requests/domain/live/frames';
import {id, object, optional, text} from '@live-requests/domain/schema';
import {toIso} from '@live-requests/domain/time';
import type {Feature} from '../platform/feature';
import {toRefusal} from '../platform/http/errors';
import {validate} from '../platform/http/validate';
import type {Audiences} from '../platform/live/audiences';
import {Peer} from '../platform/live/peer';
import type {Rooms} from '../platform/live/rooms';
import {userRoom} from '../platform/live/tell';
import {Refusal} from '../platform/refusal';
import type {Services} from '../platform/services';
import {authenticate} from '../accounts/sessions';
import {readMembership, type Join} from './membership';

export interface Hub {
  services: Services;
  rooms: Rooms<Connection>;
  audiences: Audiences;
}

const MAX_SOCKETS_PER_ACCOUNT = 20;
const MAX_PENDING_FRAMES = 100;

const joinFrame = object({
  token: text('token', 200),
  eventId: optional(id().empty(null)),
});
const keyedFrame = object({key: text('key', 200)});

function parseFrame(raw: string): {type: string; data?: unknown} {
  try {
    const frame: unknown = JSON.parse(raw);
    if (
      frame &&
      typeof frame === 'object' &&
      'type' in frame &&
      typeof frame.type === 'string'
    ) {
      return {...frame, type: frame.type};
    }
  } catch {
    // Refused below, like any other frame without a type.
  }
  throw new Refusal('malformed');
}

/** One socket's conversation: who it is, what it hears, and what it sends. */
export class Connection extends Peer {
  private joined: Join | undefined;
  private grants: string[] = [];
  private leaveUserRoom: (() => void) | undefined;
  private leaves: (() => void)[] = [];
  private turn = Promise.resolve();
  private pending = 0;

  constructor(
    private readonly hub: Hub,
    ...peer: ConstructorParameters<typeof Peer>
  ) {
    super(...peer);
  }

  get isKnown(): boolean {
    return this.userId !== '';
  }

  receive(raw: string): void {
    if (this.pending >= MAX_PENDING_FRAMES) {
      this.socket.close(CLOSE_CODES.limit, 'too many frames');
      return;
    }
    this.inTurn(async () => {
      let key: string | undefined;
      try {
        const {type, data = {}} = parseFrame(raw);
        if (type === 'ping') {
          this.send({
            type: 'pong',
            data: {now: toIso(this.hub.services.clock())},
          });
        } else if (type === 'join') {
          await this.join(data);
        } else {
          const act = this.actionFor(type);
          key = validate(keyedFrame, data).key;
          await this.act(act, key, data);
        }
      } catch (error) {
        this.send({
          type: 'refused',
          data: {...toRefusal(error, this.hub.services.log).problem, key},
        });
      }
    });
  }

  /** Closes the socket if its user has lost something it relies on, and otherwise regroups it. */
  recheck(): void {
    this.inTurn(async () => {
      try {
        if (this.joined) {
          await this.enterRooms(this.joined, this.grants);
        }
      } catch (error) {
        const isSignedOut =
          error instanceof Refusal && error.reason === 'unauthorized';
        this.socket.close(
          isSignedOut ? CLOSE_CODES.signedOut : CLOSE_CODES.accessChanged,
        );
      }
    });
  }

  closed(): void {
    this.inTurn(async () => {
      this.leaveRooms();
      this.leaveUserRoom?.();
    });
  }

  /** Frames and rechecks run one at a time, so none sees another half done. */
  private inTurn(step: () => Promise<void>): void {
    this.pending++;
    this.turn = this.turn.then(step).finally(() => this.pending--);
  }

  private async join(data: unknown): Promise<void> {
    this.joined = undefined;
    this.leaveRooms();
    const {services, rooms} = this.hub;
    const hasToken = typeof (data as Partial<Join> | null)?.token === 'string';
    const join = hasToken ? validate(joinFrame, data) : {token: ''};
    const user = await authenticate(services.db, join.token).catch(
      (error: unknown) => {
        if (error instanceof Refusal) {
          this.inTurn(async () => this.socket.close(CLOSE_CODES.signedOut));
        }
        throw error;
      },
    );
    await services.rateLimit(user.id);
    if (user.id !== this.userId) {
      // The oldest goes: on bad Wi-Fi it is most likely a dead one not yet noticed.
      rooms
        .members(userRoom(user.id))
        .slice(0, 1 - MAX_SOCKETS_PER_ACCOUNT)
        .forEach(old =>
          old.socket.close(CLOSE_CODES.limit, 'too many sockets'),
        );
      this.leaveUserRoom?.();
      this.userId = user.id;
      // Entered before the membership is read, so that no change to it slips between.
      this.leaveUserRoom = rooms.enter(userRoom(user.id), this);
    }
    this.joined = {token: join.token};
    const version = await this.enterRooms(join, []);
    this.joined = join;
    this.send({
      type: 'joined',
      data: {now: toIso(services.clock()), eventId: join.eventId, version},
    });
    if (join.eventId) {
      await this.hub.audiences.catchUp(join.eventId);
    }
  }

  /** Resolves to the queue's version, if an event is joined. */
  private async enterRooms(
    join: Join,
    mustKeep: string[],
  ): Promise<number | undefined> {
    const {services, rooms, audiences} = this.hub;
    const membership = await readMembership(services.db, join);
    if (!mustKeep.every(room => membership.rooms.includes(room))) {
      throw new Refusal('forbidden');
    }
    const versions = join.eventId
      ? await audiences.readVersions(join.eventId)
      : undefined;
    this.leaveRooms();
    this.grants = membership.rooms;
    this.leaves = membership.rooms.map(room => rooms.enter(room, this));
    if (join.eventId && versions && membership.standing) {
      this.leaves.push(
        audiences.enter(this, join.eventId, membership.standing, versions),
      );
    }
    return versions && (versions.get('queue') ?? 0);
  }

  private leaveRooms(): void {
    this.leaves.splice(0).forEach(leave => leave());
    this.grants = [];
  }

  private actionFor(type: string): SendAction {
    const action = this.hub.services.features
      .flatMap(feature => Object.entries(feature.sends ?? {}))
      .find(([name]) => name === type);
    if (!action) {
      throw new Refusal('malformed', 'The server knows no such frame.');
    }
    return action[1];
  }

  private async act(
    action: SendAction,
    key: string,
    data: unknown,
  ): Promise<void> {
    if (!this.joined) {
      throw new Refusal('unauthorized');
    }
    const {services} = this.hub;
    await services.rateLimit(this.userId);
    await action({
      services,
      userId: this.userId,
      eventId: this.joined.eventId,
      key,
      data,
    });
    this.send({type: 'ack', data: {key}});
  }
}

type SendAction = NonNullable<NonNullable<Feature['sends']>['chat:send']>;
