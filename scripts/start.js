// The `live-requests` command, from a checkout. The server runs in this process
// so that signals reach it, and outside tsx so that it runs as it is shipped.
import {pathToFileURL} from 'node:url';
import {installDependencies} from './lib/install.js';

installDependencies();
const {tsImport} = await import('tsx/esm/api');
const {buildAll, buildServer, serverBundle} = await tsImport(
  './lib/build.ts',
  import.meta.url,
);

const [command = 'serve'] = process.argv.slice(2);
await (command === 'serve' ? buildAll() : buildServer());
await import(pathToFileURL(serverBundle).href);
