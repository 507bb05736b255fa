// npm run screenshots: redraws docs/images/queue.png from the demo's scene.
import {join} from 'node:path';
import {chromium, type Page} from '@playwright/test';
import {devices, ensureChromium, launchOptions} from '../../harness/chromium';
import {openAs} from '../../harness/pages';
import {startServer} from '../../harness/server';
import {furnish} from '../demo/furnish';
import {songs} from '../demo/songs';
import {buildAll} from '../lib/build';
import {root} from '../lib/install.js';

const HEIGHT = 800;
const SETTLE_MS = 1000;
const deviceScaleFactor = 1.5;
const path = join(root, 'docs/images/queue.png');

async function framed(page: Page, caption: string): Promise<string> {
  await page.getByText(songs[2]!.title).first().waitFor();
  await page.waitForTimeout(SETTLE_MS);
  const picture = (await page.screenshot()).toString('base64');
  return `<figure style="margin: 0">
    <img height="${HEIGHT}" src="data:image/png;base64,${picture}"
      style="display: block; border: 8px solid #33333d; border-radius: 28px">
    <figcaption style="padding-top: 14px">${caption}</figcaption>
  </figure>`;
}

await Promise.all([buildAll(), ensureChromium()]);
const server = await startServer({args: ['--trial']});
const browser = await chromium.launch(launchOptions());
try {
  const {night, guest, dj} = await furnish(server.url);
  const phone = await openAs(
    browser,
    guest,
    `${server.url}/event/${night.event.id}/requests`,
    {
      ...devices.phone,
      viewport: {width: 375, height: HEIGHT},
      deviceScaleFactor,
    },
  );
  const booth = await openAs(
    browser,
    dj,
    `${server.url}/booth/${night.venue.id}`,
    {viewport: {width: 1180, height: HEIGHT}, deviceScaleFactor},
  );
  const figures = await Promise.all([
    framed(phone, "A guest's phone"),
    framed(booth, "The DJ's screen"),
  ]);
  const sheet = await browser.newPage({deviceScaleFactor});
  await sheet.setContent(`<main style="display: flex; gap: 32px; width: max-content;
    padding: 32px 32px 20px; background: #e9e9ee; color: #33333d;
    font: 600 20px sans-serif; text-align: center">${figures.join('')}</main>`);
  await sheet.locator('main').screenshot({path});
  console.log(`Wrote ${path}`);
} finally {
  await browser.close();
  await server.dispose();
}
