import {expect, expectAccessible, screenshot, test} from './support';

test('a DJ imports a library, keeps it through a bad file, and removes it', async ({
  night,
  open,
}) => {
  const dj = await night.hire('dj');
  const guest = await night.guest();
  const suggested = async () =>
    (
      await guest.get<{songs: {title: string}[]}>(
        `/events/${night.event.id}/songs?q=deja+vo`,
      )
    ).songs.map(song => song.title);
  const page = await open(`/venue/${night.venue.id}/library`, {as: dj});
  const pick = async (button: string, text: string) => {
    const chooser = page.waitForEvent('filechooser');
    await page.getByRole('button', {name: button}).click();
    await (
      await chooser
    ).setFiles({
      name: 'crate.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(text),
    });
  };

  await pick(
    'Choose a file',
    'Title;Artist\nDéjà Vu;Mara\nTides;Mara\nAir Horn;',
  );
  await expect(page.getByRole('heading', {name: '2 songs'})).toBeVisible();
  await expect(page.getByText('Air Horn')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'library');

  await pick('Replace with a new file', 'Foo,Bar\n1,2');
  await expect(page.getByText('Headers found: “Foo”, “Bar”')).toBeVisible();
  expect(await suggested()).toEqual(['Déjà Vu']);

  await page.getByRole('button', {name: 'Remove library'}).click();
  await page.getByRole('button', {name: 'Remove', exact: true}).click();
  await expect(page.getByRole('button', {name: 'Choose a file'})).toBeVisible();
  expect(await suggested()).toEqual([]);
});
