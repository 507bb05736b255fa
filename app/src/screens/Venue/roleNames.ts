import type {Role} from '@live-requests/domain/venues/roles';

export const ROLE_NAMES: Record<Role, string> = {
  manager: 'Manager',
  dj: 'DJ',
  staff: 'Staff',
  display: 'Display',
};
