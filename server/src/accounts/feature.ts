import {isAdult} from '@live-requests/domain/accounts/age';
import {
  sessionAnswer,
  signInInput,
  signUpInput,
} from '@live-requests/domain/accounts/schemas';
import {messageOf} from '@live-requests/domain/reasons';
import {hash, verify} from '@node-rs/argon2';
import {screen} from '../filter/screen';
import type {Feature} from '../platform/feature';
import {limitGuesses} from '../platform/guesses';
import {anyone, route} from '../platform/http/route';
import {newId} from '../platform/ids';
import {fieldRefusal, Refusal} from '../platform/refusal';
import {signedIn} from './guards';
import {endSession, startSession} from './sessions';

const signUp = route({
  method: 'POST',
  url: '/auth/signup',
  summary: 'Makes an account. The birth date is checked and not kept',
  status: 201,
  allow: anyone,
  body: signUpInput,
  answer: sessionAnswer,
  handle: async ({
    body: {email, password, displayName, birthDate},
    now,
    services,
  }) => {
    if (!isAdult(birthDate, now)) {
      throw new Refusal('underage');
    }
    screen({displayName});
    // The library's defaults: argon2id, 19 MiB, two passes.
    const passwordHash = await hash(password);
    return services.write(async tx => {
      const user = await tx.db
        .insertInto('users')
        .values({
          id: newId(),
          email,
          passwordHash,
          displayName,
          platformRole: 'patron',
          suspended: 0,
          createdAt: tx.now,
        })
        .onConflict(row => row.column('email').doNothing())
        .returningAll()
        .executeTakeFirst();
      if (!user) {
        throw fieldRefusal('email', messageOf('email_taken'), 'email_taken');
      }
      return startSession(tx, user);
    });
  },
});

const signIn = route({
  method: 'POST',
  url: '/auth/login',
  summary: 'Starts a session',
  allow: anyone,
  body: signInInput,
  answer: sessionAnswer,
  handle: async ({body: {email, password}, db, request, services}) => {
    const user = await limitGuesses(
      services,
      `password ${request.ip} ${email}`,
      async () => {
        const known = await db
          .selectFrom('users')
          .selectAll()
          .where('email', '=', email)
          .executeTakeFirst();
        return known && (await verify(known.passwordHash, password))
          ? known
          : undefined;
      },
    );
    if (!user) {
      throw new Refusal('unauthorized', 'Wrong e-mail or password.');
    }
    if (user.suspended) {
      throw new Refusal('suspended');
    }
    return services.write(tx => startSession(tx, user));
  },
});

const signOut = route({
  method: 'POST',
  url: '/auth/logout',
  summary: 'Ends this session and closes its sockets',
  whileSuspended: true,
  allow: signedIn,
  handle: ({services}, {user, token}) =>
    services.write(tx => endSession(tx, user.id, token)),
});

export const accounts: Feature = {routes: [signUp, signIn, signOut]};
