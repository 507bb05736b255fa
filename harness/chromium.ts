import {existsSync} from 'node:fs';
import {
  chromium,
  type BrowserContextOptions,
  type LaunchOptions,
} from '@playwright/test';
import {findOnPath} from '../scripts/lib/files';
import {attempt, installSystemPackage} from '../scripts/lib/processes';

/** Resolves to loopback, yet is an insecure origin, as a `--lan` address is. */
export const insecureHost = 'club.test';

export const devices = {
  phone: {viewport: {width: 360, height: 740}, isMobile: true, hasTouch: true},
  tablet: {viewport: {width: 768, height: 1024}, hasTouch: true},
  laptop: {viewport: {width: 1280, height: 800}},
  tv: {viewport: {width: 1920, height: 1080}},
} satisfies Record<string, BrowserContextOptions>;

export type Device = keyof typeof devices;

function findChromium(): string | undefined {
  return (
    process.env.CHROMIUM_PATH ??
    findOnPath('chromium', 'chromium-browser', 'google-chrome') ??
    [chromium.executablePath()].find(path => existsSync(path))
  );
}

/** Without a Chromium, tries Playwright's download, then Debian's package. */
export async function ensureChromium(): Promise<void> {
  if (findChromium()) return;
  await attempt('playwright', ['install', '--no-shell', 'chromium'], {
    stdio: 'inherit',
    timeout: 300_000,
  });
  if (!findChromium()) await installSystemPackage('chromium');
}

export function launchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      // No other name resolves, so a page cannot depend on the internet.
      `--host-resolver-rules=MAP ${insecureHost} 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost`,
      '--no-proxy-server',
    ],
  };
}

/** Browser storage in which the app at `origin` starts signed in. */
export function signedInState(
  origin: string,
  token: string,
): BrowserContextOptions['storageState'] {
  return {
    cookies: [],
    origins: [
      {
        origin,
        localStorage: [{name: 'live-requests.token.user', value: token}],
      },
    ],
  };
}
