import {ID_PATTERN} from '@live-requests/domain/schema';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import {exposureOf} from '../exposure';
import {once} from '../idempotency';
import {Refusal} from '../refusal';
import type {Services} from '../services';
import type {Arrival, Call, Route} from './route';
import {validate} from './validate';

declare module 'fastify' {
  interface FastifyContextConfig {
    spec?: Route;
  }
}

function arrive(
  services: Services,
  route: Route,
  request: FastifyRequest,
): Arrival {
  const params = request.params as Record<string, string | undefined>;
  return {
    services,
    db: services.db,
    now: services.clock(),
    route,
    request,
    param: name => {
      const value = params[name] ?? '';
      if (!ID_PATTERN.test(value)) {
        throw new Refusal('not_found');
      }
      return value;
    },
  };
}

async function answer(
  services: Services,
  route: Route,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<unknown> {
  const arrival = arrive(services, route, request);
  const caller: {user?: {id: string}} = await route.allow(arrival);
  const key = request.headers['idempotency-key'];
  const attempt =
    route.method === 'POST' && caller.user && key
      ? {userId: caller.user.id, route: request.url, key: String(key)}
      : undefined;
  const call: Call<unknown, unknown> = {
    ...arrival,
    reply,
    body: route.body && validate(route.body, request.body ?? {}),
    query: route.query && validate(route.query, {...(request.query as object)}),
    exposure: () => exposureOf(services.settings, request),
    write: work =>
      services.write(attempt ? tx => once(tx, attempt, work) : work),
  };
  reply
    .code(route.status ?? (route.answer ? 200 : 204))
    .header('cache-control', 'no-store');
  return route.handle(call, caller);
}

/** Every body is read as JSON, whatever it is labelled, and an action may send none. */
function parseBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    '*',
    {parseAs: 'string'},
    (request, body: string, done) =>
      body === '' ? done(null) : parseJson(request, body, done),
  );
}

function leaveBodiesUnread(app: FastifyInstance): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _stream, done) => done(null));
}

export function mountRoutes(app: FastifyInstance, services: Services): void {
  const routes = services.features.flatMap(feature => feature.routes);
  for (const upload of [false, true]) {
    app.register(async scope => {
      (upload ? leaveBodiesUnread : parseBodies)(scope);
      for (const spec of routes.filter(
        each => Boolean(each.upload) === upload,
      )) {
        scope.route({
          method: spec.method,
          url: spec.url,
          config: {spec},
          handler: (request, reply) => answer(services, spec, request, reply),
        });
      }
    });
  }
}
