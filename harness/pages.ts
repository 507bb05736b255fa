import type {Browser, BrowserContextOptions, Page} from '@playwright/test';
import {signedInState} from './chromium';
import type {Account} from './scene';

/** Opens `url` in a context of its own, signed in as `account`. */
export async function openAs(
  browser: Browser,
  account: Account,
  url: string,
  options: BrowserContextOptions,
): Promise<Page> {
  const storageState = signedInState(new URL(url).origin, account.token);
  const page = await browser.newPage({...options, storageState});
  await page.goto(url);
  return page;
}
