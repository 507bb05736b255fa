import type {Flag} from '../platform/database/tables';

export interface UserRow {
  id: string;
  email: string;
  passwordHash: string;
  displayName: string;
  platformRole: 'patron' | 'moderator';
  suspended: Flag;
  createdAt: number;
}

declare module '../platform/database/tables' {
  interface Tables {
    users: UserRow;
    sessions: {tokenHash: string; userId: string; createdAt: number};
  }
}
