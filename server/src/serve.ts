import type {AddressInfo} from 'node:net';
import {networkInterfaces} from 'node:os';
import closeWithGrace from 'close-with-grace';
import QRCode from 'qrcode';
import {buildServer} from './buildServer';
import {claimDataDir} from './platform/database/claimDataDir';
import {watchDeadlines} from './platform/deadlines';
import {isPublicServer} from './platform/exposure';
import type {Settings} from './platform/settings';

const SHUTDOWN_MS = 10_000;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM'] as const;

function lanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find(entry => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) {
    throw new Error('--lan needs a network, and this computer is on none.');
  }
  return address;
}

async function announce(settings: Settings, port: number): Promise<void> {
  const host = ['0.0.0.0', '::'].includes(settings.host)
    ? '127.0.0.1'
    : settings.host;
  console.log(
    `Live Requests is running at http://${host.includes(':') ? `[${host}]` : host}:${port}`,
  );
  if (settings.trialUrl) {
    console.log(`Phones on the same network open ${settings.trialUrl}`);
    console.log(
      await QRCode.toString(settings.trialUrl, {type: 'terminal', small: true}),
    );
  }
  if (settings.trial) {
    console.log(
      'This is a trial: anyone who can reach it can open a venue, and payments are test payments.',
    );
  } else if (isPublicServer(settings)) {
    console.log(
      'This server is public: a new venue needs approval before it is listed or sells.',
    );
  }
}

export async function serve(
  given: Settings,
  {lan, webRoot}: {lan: boolean; webRoot: string},
): Promise<void> {
  const address = lan ? lanAddress() : undefined;
  const settings: Settings = lan
    ? {...given, host: '0.0.0.0', trial: true}
    : given;
  const claim = settings.databaseUrl
    ? undefined
    : claimDataDir(settings.dataDir);
  const {app, services} = await buildServer({settings, webRoot});
  await app.listen({host: settings.host, port: settings.port, backlog: 8192});
  const {port} = app.server.address() as AddressInfo;
  // The port is known only now, when PORT is 0.
  settings.trialUrl = address && `http://${address}:${port}`;

  const stopDeadlines = watchDeadlines(services);
  const closer = closeWithGrace(
    {delay: SHUTDOWN_MS, skip: [...STOP_SIGNALS]},
    async ({err}) => {
      if (err) {
        app.log.error({err}, 'stopping after an error');
      }
      await stopDeadlines();
      await app.close();
      claim?.close();
    },
  );
  // Under npm a signal arrives twice, which close-with-grace would take as "stop at once".
  let isStopping = false;
  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => {
      if (!isStopping) {
        isStopping = true;
        void closer.close();
      }
    });
  }
  await announce(settings, port);
}
