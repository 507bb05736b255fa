import type {Role} from '@live-requests/domain/venues/roles';
import type {MeAnswer} from '@live-requests/domain/venues/schemas';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Store from 'lucide-react-native/icons/store';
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

type RoleScreen = Pick<Workplace, 'detail' | 'icon'> & {
  screen: 'ManageVenue' | 'Booth';
};

/** A role that is not listed starts from Home, as a guest does. */
export const ROLE_SCREENS: Partial<Record<Role, RoleScreen>> = {
  manager: {screen: 'ManageVenue', detail: 'Manager', icon: Store},
  dj: {screen: 'Booth', detail: 'DJ queue', icon: Disc3},
};

export const workplacesOf = ({roles, venues}: MeAnswer): Workplace[] =>
  roles.flatMap(({venueId, role}): Workplace[] => {
    const work = ROLE_SCREENS[role];
    if (!work) {
      return [];
    }
    const {screen, detail, icon} = work;
    const venue = venues.find(({id}) => id === venueId);
    return [
      {
        key: venueId,
        title: venue?.name ?? detail,
        detail,
        icon,
        live: Boolean(venue?.liveEventId),
        to: [screen, {venueId}],
      },
    ];
  });
