import {spawn, type ChildProcess, type SpawnOptions} from 'node:child_process';
import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';

const readyTimeoutMs = 60_000;
const keptOutput = 200_000;

export interface Daemon {
  pid: number;
  /** What the ready pattern matched. */
  ready: RegExpExecArray;
  /** The latest of what it has printed. */
  output(): string;
  /** Sends the signal and waits for the exit code, which is null if it killed. */
  end(signal: NodeJS.Signals): Promise<number | null>;
}

const running = new Set<ChildProcess>();
process.on('exit', () => running.forEach(child => child.kill()));

/** Starts a long-running program and waits until it prints `readyPattern`. */
export function startDaemon(
  command: string,
  args: string[],
  readyPattern: RegExp,
  options: SpawnOptions,
): Promise<Daemon> {
  const child = spawn(command, args, {
    ...options,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  running.add(child);
  const exited = new Promise<number | null>(resolve =>
    child.once('close', code => {
      running.delete(child);
      resolve(code);
    }),
  );
  const end = (signal: NodeJS.Signals): Promise<number | null> => {
    child.kill(signal);
    return exited;
  };

  return new Promise((resolve, reject) => {
    let output = '';
    let ready: RegExpExecArray | null = null;
    const timer = setTimeout(() => child.kill('SIGKILL'), readyTimeoutMs);
    const hear = (text: string): void => {
      output = (output + text).slice(-keptOutput);
      if (ready || !(ready = readyPattern.exec(output))) return;
      clearTimeout(timer);
      resolve({pid: child.pid!, ready, output: () => output, end});
    };
    child.stdout.setEncoding('utf8').on('data', hear);
    child.stderr.setEncoding('utf8').on('data', hear);
    child.once('error', reject);
    void exited.then(() => {
      clearTimeout(timer);
      reject(new Error(`${command} did not become ready.\n${output}`));
    });
  });
}

/** A loopback port that was free a moment ago. */
export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}
