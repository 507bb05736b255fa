import {accounts} from './accounts/feature';
import {events} from './events/feature';
import {library} from './library/feature';
import {payments} from './payments/feature';
import type {Feature} from './platform/feature';
import {status} from './platform/http/status';
import {queue} from './queue/feature';
import {venues} from './venues/feature';

/** The one place where features meet. Hooks and deadlines run in this order. */
export const features: readonly Feature[] = [
  status,
  accounts,
  venues,
  events,
  queue,
  library,
  payments,
];
