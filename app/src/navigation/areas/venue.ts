import CalendarDays from 'lucide-react-native/icons/calendar-days';
import UsersRound from 'lucide-react-native/icons/users-round';
import Zap from 'lucide-react-native/icons/zap';
import {lazyPart} from '../../utils/lazyPart';
import type {Area} from '../types';

export type VenueParams = {
  OpenVenue: undefined;
  ManageVenue: {venueId: string};
  EventsEditor: {venueId: string};
  StaffEditor: {venueId: string};
  RequestRules: {venueId: string};
};

export const venueArea: Area<VenueParams> = {
  screens: {
    OpenVenue: {
      path: 'open-venue',
      title: 'Open a venue',
      component: lazyPart(
        async () => (await import('../../screens/Venue/OpenVenue')).OpenVenue,
      ),
    },
    ManageVenue: {
      path: 'venue/:venueId/manage',
      title: 'Manage venue',
      component: lazyPart(
        async () =>
          (await import('../../screens/Venue/ManageVenue')).ManageVenue,
      ),
    },
    EventsEditor: {
      path: 'venue/:venueId/events',
      title: 'Events',
      component: lazyPart(
        async () =>
          (await import('../../screens/Venue/EventsEditor')).EventsEditor,
      ),
    },
    StaffEditor: {
      path: 'venue/:venueId/staff',
      title: 'Staff',
      component: lazyPart(
        async () =>
          (await import('../../screens/Venue/StaffEditor')).StaffEditor,
      ),
    },
    RequestRules: {
      path: 'venue/:venueId/rules',
      title: 'Request rules',
      component: lazyPart(
        async () =>
          (await import('../../screens/Venue/RequestRules')).RequestRules,
      ),
    },
  },
  managerCards: [
    {
      title: 'Events',
      detail: 'Plan nights and get their codes',
      icon: CalendarDays,
      to: venue => ['EventsEditor', {venueId: venue.id}],
    },
    {
      title: 'Staff',
      detail: 'Add your DJs and managers',
      icon: UsersRound,
      to: venue => ['StaffEditor', {venueId: venue.id}],
    },
    {
      title: 'Request rules',
      detail: 'Boost prices and replay cooldown',
      icon: Zap,
      to: venue => ['RequestRules', {venueId: venue.id}],
    },
  ],
};
