// node scripts/run.js FILE.ts [ARGS]: installs what is missing, then runs FILE
// in this process, so that signals and the exit code are its own.
import {resolve} from 'node:path';
import {pathToFileURL} from 'node:url';
import {installDependencies} from './lib/install.js';

installDependencies();
const {register} = await import('tsx/esm/api');
register();

process.argv.splice(1, 2, resolve(process.argv[2]));
await import(pathToFileURL(process.argv[1]).href);
