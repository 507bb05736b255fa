import {
  checked,
  integer,
  object,
  oneOf,
  optional,
  text,
  validation,
  withDefault,
} from '@live-requests/domain/schema';

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  databaseUrl?: string;
  publicUrl?: string;
  billing?: 'local' | 'off';
  /** The proxies whose forwarded addresses are believed. */
  trustProxy?: string;
  logLevel: string;
  /** Open to others, yet behaving as a private server: a LAN run or the demo. */
  trial: boolean;
  /** The address that a trial's join links carry. */
  trialUrl?: string;
}

const ORIGIN = /^https?:\/\/[^\s/?#]+\/?$/;

const environment = object({
  HOST: withDefault(text('HOST', 255), '127.0.0.1'),
  PORT: withDefault(integer(0, 65_535), 3000),
  DATA_DIR: withDefault(text('DATA_DIR', 4096), './data'),
  DATABASE_URL: optional(
    checked(
      text('DATABASE_URL', 4096),
      url =>
        !/^postgres(ql)?:\/\//.test(url) &&
        'DATABASE_URL must start with postgres://',
    ),
  ),
  PUBLIC_URL: optional(
    checked(
      text('PUBLIC_URL', 255),
      url =>
        !ORIGIN.test(url) &&
        'PUBLIC_URL must be an address without a path, such as https://club.example',
    ),
  ),
  BILLING: optional(oneOf(['local', 'off'])),
  TRUST_PROXY: optional(text('TRUST_PROXY', 4096)),
  LOG_LEVEL: withDefault(
    oneOf(['silent', 'error', 'warn', 'info', 'debug']),
    'warn',
  ),
});

export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const set = Object.fromEntries(
    Object.entries(env).filter(([, value]) => value),
  );
  const {error, value} = environment.validate(set, validation);
  if (error) {
    throw new Error(error.message);
  }
  const found: (typeof environment)['~value'] = value;
  return {
    host: found.HOST,
    port: found.PORT,
    dataDir: found.DATA_DIR,
    databaseUrl: found.DATABASE_URL,
    publicUrl: found.PUBLIC_URL?.replace(/\/$/, ''),
    billing: found.BILLING,
    trustProxy: found.TRUST_PROXY,
    logLevel: found.LOG_LEVEL,
    trial: false,
  };
}
