import type {Migrations} from '../platform/database/migrate';
import * as accounts from './001-accounts';
import * as venues from './002-venues';
import * as events from './003-events';
import * as payments from './004-payments';
import * as queue from './005-queue';
import * as library from './006-library';

/** A released migration never changes: add the next number. */
export const migrations: Migrations = {
  '001-accounts': accounts,
  '002-venues': venues,
  '003-events': events,
  '004-payments': payments,
  '005-queue': queue,
  '006-library': library,
};
