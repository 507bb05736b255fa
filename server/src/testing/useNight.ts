import {afterEach, beforeEach} from 'vitest';
import {startNight, type Night} from '../../../harness/scene';
import {startTestServer, type TestServer} from './testServer';

interface Scene extends Night {
  server: TestServer;
}

/** Gives each test of a file a server of its own, with a live event. */
export function useNight(
  options?: Parameters<typeof startTestServer>[0],
): Scene {
  const scene = {} as Scene;
  beforeEach(async () => {
    const server = await startTestServer(options);
    Object.assign(scene, {server}, await startNight(server.url));
  });
  afterEach(() => scene.server.close());
  return scene;
}

/** 'ok', or the reason a call was refused for. */
export const outcome = (call: Promise<unknown>): Promise<string> =>
  call.then(
    () => 'ok',
    (refused: {reason: string}) => refused.reason,
  );
