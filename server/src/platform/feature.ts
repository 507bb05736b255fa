import type {AppFrames} from '@live-requests/domain/live/frames';
import type {Role} from '@live-requests/domain/venues/roles';
import type {UserRow} from '../accounts/tables';
import type {EventRow} from '../events/tables';
import type {Goods} from '../payments/goods';
import type {Route} from './http/route';
import type {LiveList} from './live/lists';
import type {Services, Tx} from './services';

/** How someone stands to an event: their role at its venue, and whether they joined. */
export interface Standing {
  role: Role | null;
  joined: boolean;
}

export interface SocketSend {
  services: Services;
  userId: string;
  eventId: string | undefined;
  key: string;
  /** Not yet validated. */
  data: unknown;
}

/** Hooks run inside the transaction of whoever sets them off. */
interface Hooks {
  onEventEnd(tx: Tx, event: EventRow): Promise<void>;
  /** Runs after the venue's live event has ended. */
  onVenueClose(tx: Tx, venueId: string): Promise<void>;
  /** Runs before the user's row goes. Afterwards nothing may hold their text. */
  onAccountDelete(tx: Tx, user: UserRow): Promise<void>;
}

/** What a feature adds to the server. Lower features reach higher ones only through this. */
export interface Feature extends Partial<Hooks> {
  routes: readonly Route[];
  goods?: Goods;
  liveList?: LiveList;
  /** Socket frames from the app. Resolving acknowledges one; a `Refusal` refuses it. */
  sends?: Partial<Record<keyof AppFrames, (send: SocketSend) => Promise<void>>>;
  /** Acts on what has fallen due. Every process calls it each second, so it must be repeatable. */
  deadlines?(services: Services): Promise<void>;
}

export async function runHook<Name extends keyof Hooks>(
  tx: Tx,
  name: Name,
  subject: Parameters<Hooks[Name]>[1],
): Promise<void> {
  for (const feature of tx.features) {
    const hook = feature[name] as
      ((tx: Tx, given: typeof subject) => Promise<void>) | undefined;
    await hook?.(tx, subject);
  }
}
