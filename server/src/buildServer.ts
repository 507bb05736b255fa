import type {FastifyInstance} from 'fastify';
import {openServices, type ServiceOptions} from './openServices';
import {createHttp} from './platform/http/createHttp';
import {mountRoutes} from './platform/http/mount';
import {serveOpenApi} from './platform/http/openapi';
import {serveWebApp} from './platform/http/webApp';
import type {Services} from './platform/services';
import {serveSocket} from './socket/serveSocket';

export interface ServerOptions extends ServiceOptions {
  /** The folder of the built web app. */
  webRoot?: string;
}

export interface Server {
  app: FastifyInstance;
  services: Services;
}

/** The whole server, not yet listening and with no deadline timer, so tests can drive both. */
export async function buildServer(options: ServerOptions): Promise<Server> {
  const app = await createHttp(options.settings);
  const services = await openServices(options, app.log);
  app.addHook('onClose', services.close);
  await serveOpenApi(app);
  await serveSocket(app, services);
  await serveWebApp(app, options.webRoot);
  mountRoutes(app, services);
  return {app, services};
}
