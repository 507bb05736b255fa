import type {Role} from '@live-requests/domain/venues/roles';
import type {Flag} from '../platform/database/tables';

/** The tiers and `terms` are JSON. */
export interface VenueRow {
  id: string;
  name: string;
  city: string;
  searchText: string;
  lat: number;
  lng: number;
  currency: string;
  timeZone: string;
  ownerId: string | null;
  partner: Flag;
  boostTiers: string;
  shoutoutTiers: string;
  cooldownMinutes: number;
  terms: string;
  createdAt: number;
}

declare module '../platform/database/tables' {
  interface Tables {
    venues: VenueRow;
    staff_members: {
      venueId: string;
      userId: string;
      role: Role;
      addedAt: number;
    };
    staff_invites: {
      tokenHash: string;
      venueId: string;
      role: Role;
      invitedBy: string;
      expiresAt: number;
    };
  }
}
