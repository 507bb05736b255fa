import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {buildServer, serverBundle} from '../scripts/lib/build';
import {run} from '../scripts/lib/processes';
import {startDaemon, type Daemon} from './daemon';

export interface ServerOptions {
  /** Settings. A `DATA_DIR` given here is kept; the default is temporary. */
  env?: Record<string, string>;
  /** Arguments after `serve`. */
  args?: string[];
  /** An installed `live-requests` command, instead of this checkout's build. */
  command?: string;
}

export interface ServerProcess {
  /** `http://127.0.0.1:PORT` */
  url: string;
  port: number;
  dataDir: string;
  readonly pid: number;
  /** The latest of what it has printed since it last started. */
  output(): string;
  /** Runs an operator's command on the same data, and gives what it printed. */
  cli(...args: string[]): Promise<string>;
  /** Shuts down cleanly, and gives the exit code. The data stays. */
  stop(): Promise<number | null>;
  /** `kill -9` */
  crash(): Promise<void>;
  /** Starts again on the same port and data, stopping first if need be. */
  restart(): Promise<void>;
  /** Stops and removes the temporary data. */
  dispose(): Promise<void>;
}

export const readyLine = /Live Requests is running at http:\/\/\S+:(\d+)\s/;

/** Starts the built server as a process of its own, on a free loopback port. */
export async function startServer(
  options: ServerOptions = {},
): Promise<ServerProcess> {
  if (!options.command) await buildServer();
  const [program, ...entry]: [string, ...string[]] = options.command
    ? [options.command]
    : [process.execPath, serverBundle];
  const folder = await mkdtemp(join(tmpdir(), 'live-requests-'));
  const env = {
    // Nothing else is inherited: a DATABASE_URL in the shell may be a real one.
    PATH: process.env.PATH,
    HOST: '127.0.0.1',
    PORT: '0',
    DATA_DIR: folder,
    ...options.env,
  };
  const start = (): Promise<Daemon> =>
    startDaemon(
      program,
      [...entry, 'serve', ...(options.args ?? [])],
      readyLine,
      {env},
    );

  let daemon = await start();
  const port = Number(daemon.ready[1]);
  env.PORT = String(port);
  const unset = Object.fromEntries(
    Object.keys(process.env).map(name => [name, undefined]),
  );
  const stop = (): Promise<number | null> => daemon.end('SIGTERM');
  return {
    url: `http://127.0.0.1:${port}`,
    port,
    dataDir: env.DATA_DIR,
    get pid() {
      return daemon.pid;
    },
    output: () => daemon.output(),
    cli: (...args) =>
      run(program, [...entry, ...args], {env: {...unset, ...env}}),
    stop,
    async crash() {
      await daemon.end('SIGKILL');
    },
    async restart() {
      await stop();
      daemon = await start();
    },
    async dispose() {
      await stop();
      await rm(folder, {recursive: true, force: true});
    },
  };
}
