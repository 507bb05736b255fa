import type {ListName} from '@live-requests/domain/live/versioned';
import type {Standing} from '../feature';
import type {Services} from '../services';
import {Audience} from './audience';
import type {LiveList, View} from './lists';
import type {Peer} from './peer';

export type Versions = ReadonlyMap<string, number>;

/** Every event audience that has a socket on this process. */
export class Audiences {
  private readonly byEvent = new Map<string, Map<View, Audience>>();
  private readonly lists: LiveList[];

  constructor(private readonly services: Services) {
    this.lists = services.features.flatMap(feature => feature.liveList ?? []);
  }

  async readVersions(eventId: string): Promise<Versions> {
    const rows = await this.services.db
      .selectFrom('list_versions')
      .select(['list', 'version'])
      .where('eventId', '=', eventId)
      .execute();
    return new Map(rows.map(row => [row.list, row.version]));
  }

  /** Feeds a socket each list in the view its standing gives it. Returns the way to leave. */
  enter(
    peer: Peer,
    eventId: string,
    standing: Standing,
    versions: Versions,
  ): () => void {
    const views = this.byEvent.get(eventId) ?? new Map<View, Audience>();
    for (const list of this.lists) {
      const view = list.viewFor(standing);
      if (view) {
        const audience =
          views.get(view) ?? new Audience(this.services, eventId, view);
        this.byEvent.set(eventId, views.set(view, audience));
        audience.follow(list, versions.get(list.name) ?? 0);
        audience.members.set(
          peer,
          new Set([...(audience.members.get(peer) ?? []), list.name]),
        );
      }
    }
    return () => {
      for (const [view, audience] of views) {
        if (audience.members.delete(peer) && audience.members.size === 0) {
          views.delete(view);
          if (views.size === 0) {
            this.byEvent.delete(eventId);
          }
        }
      }
    };
  }

  reached(eventId: string, list: ListName, version: number): void {
    this.byEvent
      .get(eventId)
      ?.forEach(audience => audience.reached(list, version));
  }

  /** Sends whatever was committed without this process being told. */
  async catchUp(eventId: string): Promise<void> {
    const versions = await this.readVersions(eventId);
    this.lists.forEach(({name}) =>
      this.reached(eventId, name, versions.get(name) ?? 0),
    );
  }
}
