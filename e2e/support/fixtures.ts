import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import {
  devices,
  insecureHost,
  signedInState,
  type Device,
} from '../../harness/chromium';
import {startNight, type Account, type Night} from '../../harness/scene';
import {startServer, type ServerProcess} from '../../harness/server';

interface OpenOptions extends BrowserContextOptions {
  /** Who is signed in. Without it, the app is as freshly installed. */
  as?: Account;
  device?: Device;
  /** Plain HTTP on a name other than localhost, as `--lan` gives. */
  insecure?: boolean;
}

interface TestFixtures {
  /** A venue and live event that no other test uses. */
  night: Night;
  /** Opens a path in a browser context of its own: one person's device. */
  open: (path: string, options?: OpenOptions) => Promise<Page>;
}

interface WorkerFixtures {
  /** Settings for the server, as in `test.use({serverEnv: {BILLING: 'off'}})`. */
  serverEnv: Record<string, string>;
  /** The built server, shared by the tests that this worker runs in turn. */
  server: ServerProcess;
}

function reportPolicyViolations(): void {
  addEventListener('securitypolicyviolation', violation => {
    const {violatedDirective, blockedURI} = violation;
    reportError(new Error(`CSP ${violatedDirective} blocked ${blockedURI}`));
  });
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  serverEnv: [{}, {scope: 'worker', option: true}],

  server: [
    async ({serverEnv}, use) => {
      const server = await startServer({env: serverEnv});
      await use(server);
      await server.dispose();
    },
    {scope: 'worker'},
  ],

  night: async ({server}, use) => use(await startNight(server.url)),

  open: async ({browser, server}, use, testInfo) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await use(async (path, options = {}) => {
      const {as, device = 'phone', insecure, ...overrides} = options;
      const baseURL = insecure
        ? `http://${insecureHost}:${server.port}`
        : server.url;
      const context = await browser.newContext({
        ...devices[device],
        baseURL,
        storageState: as && signedInState(baseURL, as.token),
        ...overrides,
      });
      contexts.push(context);
      context.on('weberror', thrown => {
        const error = thrown.error();
        pageErrors.push(error.stack || error.message);
      });
      await context.addInitScript(reportPolicyViolations);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server.log', {body: server.output().slice(-4000)});
    }
    expect(pageErrors, 'uncaught errors and CSP violations').toEqual([]);
  },
});
