import {
  setImmediate as nextTurn,
  setTimeout as sleep,
} from 'node:timers/promises';
import type {ListName} from '@live-requests/domain/live/versioned';
import {SECOND} from '@live-requests/domain/time';
import type {Services} from '../services';
import type {LiveList, View} from './lists';
import {encode, type Peer} from './peer';

/** A fan-out lets other work in this often, so that the DJ never waits for the crowd. */
const SLICE_MS = 2;
const GAP_MS_PER_GUEST = 0.1;
const USUAL_MAX_GAP_MS = 100;

interface Feed {
  list: LiveList;
  /** The version that the last frame reached. */
  sent: number;
  /** The version up to which changes have been read. */
  read: number;
  latest: number;
}

interface Encoded {
  list: ListName;
  bytes: Buffer;
  except?: {userIds: ReadonlySet<string>; bytes: Buffer};
}

/**
 * The sockets that get one view of one event. Changes are read from the database and
 * serialised once for all of them, so frames are in order whichever process wrote them.
 */
export class Audience {
  readonly members = new Map<Peer, ReadonlySet<ListName>>();
  private readonly feeds = new Map<ListName, Feed>();
  private isSending = false;
  private quietUntil = 0;

  constructor(
    private readonly services: Services,
    private readonly eventId: string,
    private readonly view: View,
  ) {}

  /** Starts feeding a list from `version`, unless it is being fed already. */
  follow(list: LiveList, version: number): void {
    if (!this.feeds.has(list.name)) {
      this.feeds.set(list.name, {
        list,
        sent: version,
        read: version,
        latest: version,
      });
    }
  }

  reached(list: ListName, version: number): void {
    const feed = this.feeds.get(list);
    if (feed && version > feed.latest) {
      feed.latest = version;
      if (!this.isSending) {
        void this.sendUntilCurrent();
      }
    }
  }

  private dueFeeds(): Feed[] {
    return [...this.feeds.values()].filter(feed => feed.latest > feed.read);
  }

  private async sendUntilCurrent(): Promise<void> {
    this.isSending = true;
    while (this.members.size > 0 && this.dueFeeds().length > 0) {
      await this.awaitTurn();
      const startedAt = performance.now();
      const frames = (
        await Promise.all(this.dueFeeds().map(feed => this.readChanges(feed)))
      ).flat();
      await this.fanOut(frames);
      if (this.view === 'guest') {
        // However large the room, fan-out gets at most a third of the process.
        const usual = Math.min(
          USUAL_MAX_GAP_MS,
          this.members.size * GAP_MS_PER_GUEST,
        );
        const gap = Math.max(usual, 3 * (performance.now() - startedAt));
        this.quietUntil = startedAt + Math.min(gap, 2.5 * USUAL_MAX_GAP_MS);
      }
    }
    this.isSending = false;
  }

  private async awaitTurn(): Promise<void> {
    const wait = this.quietUntil - performance.now();
    if (wait >= 1) {
      await sleep(wait);
    } else if (this.view === 'guest') {
      await nextTurn();
    }
  }

  private async readChanges(feed: Feed): Promise<Encoded[]> {
    const version = feed.latest;
    try {
      const span = {eventId: this.eventId, since: feed.sent, version};
      const changes = await feed.list.changes(
        this.services.db,
        span,
        this.view,
      );
      feed.read = version;
      feed.sent = changes.at(-1)?.frame.data.version ?? feed.sent;
      return changes.map(({frame, except}) => ({
        list: feed.list.name,
        bytes: encode(frame),
        except: except && {
          userIds: except.userIds,
          bytes: encode(except.frame),
        },
      }));
    } catch (error) {
      this.services.log.error(
        {err: error},
        'reading changes failed and will be tried again',
      );
      await sleep(SECOND, undefined, {ref: false});
      return [];
    }
  }

  private async fanOut(frames: Encoded[]): Promise<void> {
    let sliceEnds = performance.now() + SLICE_MS;
    for (const [peer, lists] of frames.length > 0 ? [...this.members] : []) {
      const own = frames
        .filter(frame => lists.has(frame.list))
        .map(({bytes, except}) =>
          except?.userIds.has(peer.userId) ? except.bytes : bytes,
        );
      if (own.length > 0 && this.members.has(peer)) {
        peer.write(own);
      }
      if (performance.now() > sliceEnds) {
        await nextTurn();
        sliceEnds = performance.now() + SLICE_MS;
      }
    }
  }
}
