import {openServices, type OpenServices} from '../openServices';
import {createHttp} from '../platform/http/createHttp';
import type {Settings} from '../platform/settings';
import {accountCommands} from './accountCommands';
import type {Command} from './command';

const commands: Command[] = [...accountCommands];

const usage = (): string =>
  [
    'Usage: live-requests COMMAND',
    ...[
      {usage: 'serve [--lan]', summary: 'Runs the server; also the default'},
      ...commands,
    ].map(command => `  ${command.usage.padEnd(28)}${command.summary}`),
  ].join('\n');

const isValue = (word: string): boolean => word === word.toUpperCase();

function matches(command: Command, args: string[]): boolean {
  const words = command.usage.split(' ');
  return (
    words.length === args.length &&
    words.every((word, at) => isValue(word) || word === args[at])
  );
}

export async function runCommand(
  settings: Settings,
  args: string[],
): Promise<void> {
  if (['help', '--help', '-h'].includes(args[0] ?? '')) {
    console.log(usage());
    return;
  }
  const command = commands.find(each => matches(each, args));
  if (!command) {
    throw new Error(usage());
  }
  let services: OpenServices | undefined;
  const open = async (): Promise<OpenServices> =>
    (services ??= await openServices(
      {settings},
      (await createHttp(settings)).log,
    ));
  try {
    console.log(await command.run({settings, open}, args.at(-1) ?? ''));
  } finally {
    await services?.close();
  }
}
