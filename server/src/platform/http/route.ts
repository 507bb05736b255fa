import type {Schema} from '@live-requests/domain/schema';
import type {FastifyReply, FastifyRequest} from 'fastify';
import type {Db} from '../database/tables';
import type {Exposure} from '../exposure';
import type {Outcome} from '../idempotency';
import type {Services, Tx} from '../services';

/** What a guard gets, before the body is looked at. */
export interface Arrival {
  services: Services;
  db: Db;
  now: number;
  route: RouteInfo;
  request: FastifyRequest;
  /** A path parameter, already known to look like an id. */
  param(name: string): string;
}

/** Decides who may call a route, and hands on what it looked up. */
export type Guard<Caller> = (arrival: Arrival) => Promise<Caller>;

export interface Call<Body, Query> extends Arrival {
  body: Body;
  query: Query;
  reply: FastifyReply;
  exposure(): Exposure;
  /** The call's one transaction. A repeated `Idempotency-Key` gets the first outcome instead. */
  write<T extends Outcome>(work: (tx: Tx) => Promise<T>): Promise<T>;
}

export interface RouteInfo {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  summary: string;
  /** A create answers 201. The default is 200, or 204 without an `answer`. */
  status?: 201;
  /** A suspended user may read and delete, and beyond that only call routes marked so. */
  whileSuspended?: true;
  /** The body is a file, left unread as the stream `request.raw`. */
  upload?: true;
}

interface RouteSpec<Caller, Body, Query, Answer> extends RouteInfo {
  allow: Guard<Caller>;
  body?: Schema<Body>;
  query?: Schema<Query>;
  answer?: Schema<Answer>;
  handle(call: Call<Body, Query>, caller: Caller): Promise<NoInfer<Answer>>;
}

export type Route = RouteSpec<object, unknown, unknown, unknown>;

export const route = <
  Caller extends object,
  Body = undefined,
  Query = undefined,
  Answer = void,
>(
  spec: RouteSpec<Caller, Body, Query, Answer>,
): Route => spec;

export const anyone: Guard<object> = async () => ({});
