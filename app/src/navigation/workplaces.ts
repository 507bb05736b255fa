import type {Role} from '@live-requests/domain/venues/roles';
import type {MeAnswer} from '@live-requests/domain/venues/schemas';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Disc3 from 'lucide-react-native/icons/disc-3';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import Tv from 'lucide-react-native/icons/tv';
import type {IconComponent} from '../components/theme/primitives';
import type {Destination} from './types';

/** The screen that one of a person's roles works from. */
export interface Workplace {
  key: string;
  title: string;
  detail: string;
  icon: IconComponent;
  live: boolean;
  to: Destination;
}

export const ROLE_SCREENS = {
  manager: {screen: 'ManageVenue', detail: 'Manager', icon: Store},
  dj: {screen: 'Booth', detail: 'DJ queue', icon: Disc3},
  staff: {screen: 'Console', detail: 'Staff console', icon: ClipboardList},
  display: {screen: 'Tv', detail: 'TV display', icon: Tv},
} as const satisfies Record<Role, unknown>;

const MODERATION: Workplace = {
  key: 'moderation',
  title: 'Moderation',
  detail: 'Reports and new venues',
  icon: ShieldCheck,
  live: false,
  to: ['Moderate', undefined],
};

export const workplacesOf = ({user, roles, venues}: MeAnswer): Workplace[] => [
  ...roles.map(({venueId, role}): Workplace => {
    const venue = venues.find(({id}) => id === venueId);
    const {screen, detail, icon} = ROLE_SCREENS[role];
    return {
      key: venueId,
      title: venue?.name ?? detail,
      detail,
      icon,
      live: Boolean(venue?.liveEventId),
      to: [screen, {venueId}],
    };
  }),
  ...(user.platformRole === 'moderator' ? [MODERATION] : []),
];
