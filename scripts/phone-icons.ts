// Draws the phone apps' icons and splash logo from the web app's logo.
// Run after changing it: npx tsx scripts/phone-icons.ts
import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {chromium} from '@playwright/test';
import {PNG} from 'pngjs';
import {launchOptions} from '../harness/chromium';
import {root} from './lib/install.js';

type Picture = {
  file: string;
  pixels: number;
  /** How much of the picture's width the logo takes. */
  fill: number;
  look?: 'tile' | 'round' | 'stencil';
};

const APP = path.join(root, 'app');
const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/LiveRequests/Images.xcassets';

// Android scales the densest pictures down. It masks an adaptive icon to a
// circle of 61%, inside which the logo's square corner must stay.
const PICTURES: Picture[] = [
  {
    file: `${IOS}/AppIcon.appiconset/icon.png`,
    pixels: 1024,
    fill: 0.68,
    look: 'tile',
  },
  {file: `${IOS}/Logo.imageset/logo@3x.png`, pixels: 288, fill: 1},
  {
    file: `${ANDROID}/mipmap-xxxhdpi/ic_launcher.png`,
    pixels: 192,
    fill: 0.64,
    look: 'round',
  },
  {file: `${ANDROID}/drawable-xxxhdpi/logo.png`, pixels: 864, fill: 0.44},
  {
    file: `${ANDROID}/drawable-xxxhdpi/logo_monochrome.png`,
    pixels: 432,
    fill: 0.44,
    look: 'stencil',
  },
  {
    file: `${ANDROID}/drawable-xxxhdpi/ic_notification.png`,
    pixels: 96,
    fill: 0.92,
    look: 'stencil',
  },
];

const logo = readFileSync(path.join(APP, 'web/public/favicon.svg'), 'base64');

// A stencil is white where the logo is orange, and clear where it is dark.
const pageFor = ({fill, look}: Picture): string => `
  <style>
    body { margin: 0 }
    div { display: grid; place-items: center; height: 100vh }
    img { width: ${fill * 100}vw }
    .tile, .round { background: #0E110F }
    .round { border-radius: 50% }
    .stencil img { filter: url(#stencil) }
  </style>
  <div class="${look}"><img src="data:image/svg+xml;base64,${logo}"></div>
  <svg style="position: fixed"><filter id="stencil">
    <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  1.2 0 0 0 -0.2"/>
    <feComposite in2="SourceAlpha" operator="in"/>
  </filter></svg>`;

const browser = await chromium.launch(launchOptions());
const page = await browser.newPage();
for (const picture of PICTURES) {
  const file = path.join(APP, picture.file);
  await page.setViewportSize({width: picture.pixels, height: picture.pixels});
  await page.setContent(pageFor(picture));
  const image = PNG.sync.read(await page.screenshot({omitBackground: true}));
  mkdirSync(path.dirname(file), {recursive: true});
  // The App Store refuses an icon that has an alpha channel.
  writeFileSync(
    file,
    PNG.sync.write(image, {colorType: picture.look === 'tile' ? 2 : 6}),
  );
  console.log(picture.file);
}
await browser.close();
