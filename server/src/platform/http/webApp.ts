import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import {Refusal} from '../refusal';

/** Addresses that people are handed, which open the app whoever asks for them. */
const ENTRY_PATH = /^\/(j\/[^/]+|tv)\/?(\?|$)/;

/** Serves the built app, and its page for every address that only the app knows. */
export async function serveWebApp(
  app: FastifyInstance,
  root: string | undefined,
): Promise<void> {
  if (root) {
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
    });
    app.addHook('onSend', (request, reply, payload, done) => {
      if (!reply.hasHeader('cache-control')) {
        // Files under /assets carry their content's hash in their name.
        const isHashed =
          request.url.startsWith('/assets/') && reply.statusCode < 400;
        reply.header(
          'cache-control',
          isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      }
      done(null, payload);
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const wantsPage =
      ['GET', 'HEAD'].includes(request.method) &&
      (ENTRY_PATH.test(request.url) ||
        request.headers.accept?.includes('text/html'));
    if (!root || !wantsPage) {
      throw new Refusal('not_found');
    }
    return reply.code(200).sendFile('index.html');
  });
}
