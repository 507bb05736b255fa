import type {VenueEvent} from '@live-requests/domain/events/schemas';
import type {Role} from '@live-requests/domain/venues/roles';
import type {Venue} from '@live-requests/domain/venues/schemas';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {IconComponent} from '../components/theme/primitives';
import type {LazyPart} from '../utils/lazyPart';
import type {AccountParams} from './areas/account';
import type {BoothParams} from './areas/booth';
import type {CoreParams} from './areas/core';
import type {LibraryParams} from './areas/library';
import type {QueueParams} from './areas/queue';
import type {VenueParams} from './areas/venue';

export type RootParams = AccountParams &
  BoothParams &
  CoreParams &
  LibraryParams &
  QueueParams &
  VenueParams;

export type ScreenName = keyof RootParams;

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<
  RootParams,
  Name
>;

/** A screen and its params, held as data. */
export type Destination = {
  [Name in ScreenName]: [name: Name, params: RootParams[Name]];
}[ScreenName];

export interface ScreenEntry<Props> {
  /** Its address in a browser and in links. It must not be one of the API's. */
  path: string;
  title: string;
  component: LazyPart<Props>;
  /** Shown without signing in. */
  open?: boolean;
  /** The dark palette, from its first moment. */
  dark?: boolean;
  /** No offline or suspension notice, as on a TV. */
  quiet?: boolean;
}

export type HubTabProps = {
  event: VenueEvent;
  venue: Venue;
  role: Role | null;
  /** The event is not live: show its content and take no input. */
  readOnly: boolean;
};

export type VenueProps = {venue: Venue};

interface Tab<Props> {
  /** The last part of its address. */
  key: string;
  label: string;
  component: LazyPart<Props>;
}

export type HubTab = Tab<HubTabProps> & {icon: IconComponent};

export interface Shortcut<Context> {
  title: string;
  detail?: string;
  icon: IconComponent;
  to(context: Context): Destination;
}

/** What one part of the product adds to the screens that all parts share. */
export interface Contributions {
  hubTabs: HubTab[];
  managerCards: Shortcut<Venue>[];
  /** Sections of a venue's public page. */
  venueSections: LazyPart<VenueProps>[];
  /** Components that draw nothing and stay mounted while someone is signed in. */
  listeners: LazyPart<object>[];
}

export type Area<Params> = Partial<Contributions> & {
  screens: {
    [Name in keyof Params & ScreenName]?: ScreenEntry<ScreenProps<Name>>;
  };
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}
