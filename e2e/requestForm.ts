import type {Page} from '@playwright/test';

export async function ask(
  page: Page,
  song: {title: string; artist: string},
): Promise<void> {
  await page.getByLabel('Song title').fill(song.title);
  await page.getByLabel('Artist').fill(song.artist);
  await page.getByRole('button', {name: 'Request song', exact: true}).click();
}
