import {startDaemon} from '../harness/daemon';
import {readyLine} from '../harness/server';
import {expect, test} from './support';

for (const signal of ['SIGINT', 'SIGTERM'] as const) {
  test(`npm start serves without rebuilding, and ${signal} stops it cleanly`, async () => {
    const {PATH, HOME} = process.env;
    const npm = await startDaemon('npm', ['start'], readyLine, {
      env: {PATH, HOME, PORT: '0', DATA_DIR: test.info().outputPath('data')},
    });
    const url = `http://127.0.0.1:${npm.ready[1]}`;

    const page = await fetch(url);
    expect(page.headers.get('content-type')).toContain('text/html');
    expect(npm.output()).not.toMatch(/Installing|Building/);

    expect(await npm.end(signal)).toBe(0);
    await expect(fetch(`${url}/health`)).rejects.toThrow();
  });
}
