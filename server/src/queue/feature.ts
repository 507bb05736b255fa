import {
  boothRequest,
  clearInput,
  crowdRequest,
  myRequest,
  rejectInput,
  requestInput,
  type BoothRequest,
  type MyRequest,
} from '@live-requests/domain/queue/schemas';
import {
  boolean,
  instant,
  integer,
  list,
  nullable,
  object,
} from '@live-requests/domain/schema';
import {atEvent, atEventOf} from '../events/access';
import type {Feature} from '../platform/feature';
import {route, type Arrival} from '../platform/http/route';
import {found} from '../platform/refusal';
import {boosts} from './boosts';
import {actOnRequest, BOOTH_ACTIONS, clearRequests, closeQueue} from './booth';
import {doNotPlayRoutes} from './doNotPlay';
import {
  addWalkUp,
  requestSong,
  supportRequest,
  withdrawRequest,
} from './intake';
import {liveQueue, readQueue, withPriority} from './liveQueue';
import {loadRequest} from './rows';
import {readMine, toBooth} from './views';

const MAX_HISTORY = 5000;

const showMine = async (
  {db, services}: Arrival,
  requestId: string,
  userId: string,
): Promise<MyRequest> =>
  withPriority(
    found((await readMine(db, {requestId, userId}))[0]).request,
    services.clock(),
  );

const showBooth = async (
  {db, services}: Arrival,
  id: string,
): Promise<BoothRequest> =>
  withPriority(
    found((await toBooth(db, [await loadRequest(db, id)]))[0]),
    services.clock(),
  );

const guestRoutes = [
  route({
    method: 'GET',
    url: '/events/:id/requests',
    summary:
      'The queue in order. DJs and managers also get notes and library details',
    allow: atEvent(['guest', 'dj']),
    answer: object({
      version: integer(),
      now: instant(),
      queue: list(crowdRequest),
      playing: nullable(crowdRequest),
      mine: list(myRequest),
    }),
    handle: ({db, services}, caller) => readQueue(db, caller, services.clock),
  }),
  route({
    method: 'POST',
    url: '/events/:id/requests',
    summary: 'Requests a song; answers 200 when it joins one already queued',
    status: 201,
    allow: atEvent(['guest']),
    body: requestInput,
    answer: object({request: myRequest, merged: boolean()}),
    handle: async (call, {event, user}) => {
      const {id, merged} = await call.write(tx =>
        requestSong(tx, event.id, user.id, call.body),
      );
      call.reply.code(merged ? 200 : 201);
      return {request: await showMine(call, id, user.id), merged};
    },
  }),
  ...[
    {
      name: 'support',
      summary: "Adds the caller to a song's supporters",
      act: supportRequest,
    },
    {
      name: 'withdraw',
      summary: "Takes the caller's support away and refunds their boosts",
      act: withdrawRequest,
    },
  ].map(({name, summary, act}) =>
    route({
      method: 'POST',
      url: `/requests/:id/${name}`,
      summary,
      allow: atEventOf('song_requests', ['guest']),
      answer: object({request: myRequest}),
      handle: async (call, {user}) => {
        await call.write(tx => act(tx, call.param('id'), user.id));
        return {request: await showMine(call, call.param('id'), user.id)};
      },
    }),
  ),
];

const boothRoutes = [
  ...Object.entries(BOOTH_ACTIONS).map(([name, action]) =>
    route({
      method: 'POST',
      url: `/requests/:id/${name}`,
      summary: action.summary,
      allow: atEventOf('song_requests', ['dj']),
      body: name === 'reject' ? rejectInput : undefined,
      answer: object({request: boothRequest}),
      handle: async call => {
        await call.write(tx =>
          actOnRequest(tx, call.param('id'), action, call.body),
        );
        return {request: await showBooth(call, call.param('id'))};
      },
    }),
  ),
  route({
    method: 'POST',
    url: '/events/:id/walk-ups',
    summary: 'Adds a request for someone at the booth',
    status: 201,
    allow: atEvent(['dj']),
    body: requestInput,
    answer: object({request: boothRequest, merged: boolean()}),
    handle: async (call, {event}) => {
      const {id, merged} = await call.write(tx =>
        addWalkUp(tx, event.id, call.body),
      );
      return {request: await showBooth(call, id), merged};
    },
  }),
  route({
    method: 'POST',
    url: '/events/:id/requests/clear',
    summary: 'Skips the named requests that are still queued',
    allow: atEvent(['dj']),
    body: clearInput,
    answer: object({cleared: integer()}),
    handle: ({body, write}, {event}) =>
      write(tx => clearRequests(tx, event.id, body.requestIds)),
  }),
  route({
    method: 'GET',
    url: '/events/:id/history',
    summary: 'Played, skipped and rejected requests, newest first',
    allow: atEvent(['dj']),
    answer: object({requests: list(boothRequest)}),
    handle: async ({db}, {event}) => ({
      requests: await toBooth(
        db,
        await db
          .selectFrom('song_requests')
          .selectAll()
          .where('eventId', '=', event.id)
          .where('status', 'in', ['played', 'skipped', 'rejected'])
          .orderBy('endedAt', 'desc')
          .limit(MAX_HISTORY)
          .execute(),
      ),
    }),
  }),
];

export const queue: Feature = {
  routes: [...guestRoutes, ...boothRoutes, ...doNotPlayRoutes],
  goods: boosts,
  liveList: liveQueue,
  onEventEnd: closeQueue,
};
