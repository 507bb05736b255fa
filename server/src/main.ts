#!/usr/bin/env node
import {fileURLToPath} from 'node:url';
import {runCommand} from './operator/runCommand';
import {readSettings} from './platform/settings';
import {serve} from './serve';

const webRoot = fileURLToPath(new URL('../../app/dist', import.meta.url));
const args = process.argv.slice(2);
const flags = args[0] === 'serve' ? args.slice(1) : args;

try {
  const settings = readSettings(process.env);
  if (flags.every(flag => flag === '--lan' || flag === '--trial')) {
    await serve(
      {...settings, trial: flags.includes('--trial')},
      {lan: flags.includes('--lan'), webRoot},
    );
  } else {
    await runCommand(settings, args);
  }
} catch (error) {
  console.error(
    error instanceof Error ? error.message || String(error) : error,
  );
  process.exit(1);
}
