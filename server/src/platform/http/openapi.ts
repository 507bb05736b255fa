import swagger from '@fastify/swagger';
import {REASONS} from '@live-requests/domain/reasons';
import type {Schema} from '@live-requests/domain/schema';
import type {FastifyInstance, FastifySchema} from 'fastify';
import {anyone, type Route} from './route';

const PROBLEM = {
  description: 'A refusal',
  type: 'object',
  required: ['reason', 'message'],
  properties: {
    reason: {type: 'string', enum: Object.keys(REASONS)},
    message: {type: 'string'},
    fields: {type: 'object', additionalProperties: {type: 'string'}},
  },
};

const jsonSchema = (schema: Schema<unknown>): object =>
  schema['~standard'].jsonSchema.input({target: 'draft-2020-12'});

function describe(spec: Route): FastifySchema {
  const success = spec.answer
    ? {[spec.status ?? 200]: {description: 'Done', ...jsonSchema(spec.answer)}}
    : {204: {description: 'Done', type: 'null'}};
  return {
    summary: spec.summary,
    tags: [spec.url.split('/')[1] ?? ''],
    security: spec.allow === anyone ? [] : [{session: []}],
    ...(spec.query && {querystring: jsonSchema(spec.query)}),
    ...(spec.body && {body: jsonSchema(spec.body)}),
    ...(spec.upload && {
      consumes: ['application/octet-stream'],
      body: {type: 'string', format: 'binary'},
    }),
    response: {...success, '4XX': PROBLEM},
  };
}

/** Describes each route from the schemas that check it. Register it before the routes. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Live Requests', version: '1'},
      components: {
        securitySchemes: {session: {type: 'http', scheme: 'bearer'}},
      },
    },
    transform: ({url, route: {config}}) => ({
      url,
      schema: config?.spec ? describe(config.spec) : {hide: true},
    }),
  });
  app.get('/openapi.json', async () => app.swagger());
}
