import helmet from '@fastify/helmet';
import Fastify, {type FastifyInstance} from 'fastify';
import type {Settings} from '../settings';
import {sendError} from './errors';

export const MAX_BODY_BYTES = 64 * 1024;

export async function createHttp(settings: Settings): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: settings.trustProxy ?? false,
    frameworkErrors: sendError,
    logger: {
      level: settings.logLevel,
      serializers: {
        // The route's pattern only: a real URL can hold a join code or a guest's position.
        req: request => ({
          method: request.method,
          url: request.routeOptions?.url,
        }),
        // A database error's other fields quote the row it failed on.
        err: error => ({
          type: error.name,
          code: error.code,
          message: error.message,
          stack: error.stack ?? '',
        }),
      },
    },
  });
  app.setErrorHandler(sendError);
  const isHttps = settings.publicUrl?.startsWith('https:') ?? false;
  await app.register(helmet, {
    // On a plain-HTTP LAN these would break the page or fill the console with warnings.
    strictTransportSecurity: isHttps,
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  return app;
}
