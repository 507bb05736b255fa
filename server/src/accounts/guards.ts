import type {Guard} from '../platform/http/route';
import {Refusal} from '../platform/refusal';
import {authenticate} from './sessions';
import type {UserRow} from './tables';

/** A write spends this much of an account's rate allowance, and a read 1. */
const WRITE_COST = 3;

export const signedIn: Guard<{user: UserRow; token: string}> = async ({
  db,
  request,
  route,
  services,
}) => {
  const token =
    /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
  const user = await authenticate(db, token);
  await services.rateLimit(user.id, route.method === 'GET' ? 1 : WRITE_COST);
  if (
    user.suspended &&
    !route.whileSuspended &&
    !['GET', 'DELETE'].includes(route.method)
  ) {
    throw new Refusal('suspended');
  }
  return {user, token};
};
