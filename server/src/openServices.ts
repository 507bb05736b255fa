import type {FastifyBaseLogger} from 'fastify';
import {features} from './features';
import {migrations} from './migrations';
import {localProvider, type PaymentProvider} from './payments/provider';
import {openPostgres} from './platform/database/postgres';
import {openSqlite} from './platform/database/sqlite';
import {Bus, type Notice} from './platform/live/bus';
import {createRateLimit} from './platform/rateLimit';
import type {Services, Write} from './platform/services';
import type {Settings} from './platform/settings';

const CALLS_PER_ACCOUNT = {allowance: 2400, seconds: 10};

export interface ServiceOptions {
  settings: Settings;
  clock?: () => number;
  provider?: PaymentProvider;
}

export interface OpenServices extends Services {
  close(): Promise<void>;
}

/** Opens and migrates the database. The server and the operator's command both start here. */
export async function openServices(
  {settings, clock = Date.now, provider = localProvider}: ServiceOptions,
  log: FastifyBaseLogger,
): Promise<OpenServices> {
  const engine = settings.databaseUrl
    ? await openPostgres(settings.databaseUrl, migrations, error =>
        log.warn({err: error}, 'a database connection was lost'),
      )
    : await openSqlite(settings.dataDir, migrations);
  const bus = new Bus();
  const write: Write = async work => {
    let notices: Notice[] = [];
    const result = await engine.transact(db => {
      notices = [];
      return work({
        db,
        now: clock(),
        features,
        publish: notice => notices.push(notice),
      });
    });
    bus.publish(notices);
    return result;
  };
  return {
    settings,
    clock,
    db: engine.reader,
    write,
    bus,
    features,
    provider,
    rateLimit: createRateLimit(
      CALLS_PER_ACCOUNT.allowance,
      CALLS_PER_ACCOUNT.seconds,
    ),
    log,
    close: engine.close,
  };
}
