import type {EventStatus} from '@live-requests/domain/events/schemas';
import type {Flag} from '../platform/database/tables';

export interface EventRow {
  id: string;
  venueId: string;
  title: string;
  searchText: string;
  startsAt: number;
  endsAt: number;
  status: EventStatus;
  joinCode: string;
  requestsOpen: Flag;
}

declare module '../platform/database/tables' {
  interface Tables {
    events: EventRow;
    attendances: {eventId: string; userId: string; joinedAt: number};
  }
}
