import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import pg from 'pg';
import {buildServer, type Server} from '../buildServer';
import type {PaymentProvider} from '../payments/provider';
import {runDeadlines} from '../platform/deadlines';
import {validate} from '../platform/http/validate';
import {newCode} from '../platform/ids';
import {readSettings} from '../platform/settings';

export interface TestServer extends Server {
  url: string;
  /** Moves the server's clock on and acts on what falls due. */
  advance(ms: number): Promise<void>;
  close(): Promise<void>;
}

async function freshSchema(databaseUrl: string): Promise<string> {
  const schema = `test_${newCode().toLowerCase()}`;
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(`create schema ${schema}`);
  await client.end();
  const url = new URL(databaseUrl);
  url.searchParams.set('options', `-c search_path=${schema}`);
  return url.href;
}

/** The real server on an empty database: SQLite, or PostgreSQL given TEST_DATABASE_URL. */
export async function startTestServer({
  env,
  provider,
}: {
  env?: NodeJS.ProcessEnv;
  provider?: PaymentProvider;
} = {}): Promise<TestServer> {
  const dataDir = await mkdtemp(join(tmpdir(), 'live-requests-'));
  const {TEST_DATABASE_URL} = process.env;
  const settings = readSettings({
    DATA_DIR: dataDir,
    DATABASE_URL: TEST_DATABASE_URL && (await freshSchema(TEST_DATABASE_URL)),
    ...env,
  });
  let ahead = 0;
  const {app, services} = await buildServer({
    settings,
    provider,
    clock: () => Date.now() + ahead,
  });
  // Keeps the OpenAPI document honest: every answer in every test must fit its schema.
  app.addHook('preSerialization', async (request, reply, payload) => {
    const schema = request.routeOptions.config.spec?.answer;
    if (schema && reply.statusCode < 400) {
      validate(schema, payload);
    }
    return payload;
  });
  return {
    app,
    services,
    url: await app.listen({host: '127.0.0.1', port: 0}),
    advance: async ms => {
      ahead += ms;
      await runDeadlines(services);
    },
    close: async () => {
      await app.close();
      await rm(dataDir, {recursive: true});
    },
  };
}
