import {readFile} from 'node:fs/promises';
import type {Locator, Page} from '@playwright/test';
import {
  expect,
  expectAccessible,
  pay,
  requestSong,
  screenshot,
  test,
} from './support';
import {ask} from './requestForm';

const LEVELS = {title: 'Levels', artist: 'Avicii'};
const TITANIUM = {title: 'Titanium', artist: 'David Guetta'};

const rows = (page: Page): Locator => page.getByTestId('booth-row');
const button = (page: Page, name: string): Locator =>
  page.getByRole('button', {name, exact: true});

/** The list recycles its elements, so the order on screen is read from positions. */
const expectOrder = (page: Page, titles: string[]): Promise<void> =>
  expect
    .poll(async () => {
      const placed = await rows(page).evaluateAll(all =>
        all.map(row => ({
          top: row.getBoundingClientRect().top,
          text: row.textContent ?? '',
        })),
      );
      return placed.sort((a, b) => a.top - b.top).map(({text}) => text);
    })
    .toEqual(titles.map(title => expect.stringContaining(title)));

for (const insecure of [false, true]) {
  test(`Acceptance 3: queue order${insecure ? ', from an insecure origin' : ''}`, async ({
    night,
    open,
  }) => {
    const [ana, ben, dj] = await Promise.all([
      night.guest('Ana'),
      night.guest('Ben'),
      night.hire('dj'),
    ]);
    const booth = await open(`/booth/${night.venue.id}`, {as: dj, insecure});
    await expect(booth.getByText('No requests waiting')).toBeVisible();

    const link = `/j/${night.event.joinCode}`;
    await ask(await open(link, {as: ana, insecure}), LEVELS);
    await expectOrder(booth, ['Levels']);
    const phone = await open(link, {as: ben, insecure});
    await phone.getByRole('radio', {name: /^\$5\.00/}).click();
    await ask(phone, TITANIUM);
    await button(phone, 'Pay $5.00').click();

    await expectOrder(booth, ['Titanium', 'Levels']);
    await expect(rows(booth).filter({hasText: 'Titanium'})).toContainText(
      '5.00',
    );
    // A newer request would lead if the boost counted for nothing.
    await requestSong(ana, night.event, {
      title: 'One More Time',
      artist: 'Daft Punk',
    });
    await expectOrder(booth, ['Titanium', 'One More Time', 'Levels']);
    await expectAccessible(booth);
    await screenshot(booth, 'booth-360');
  });
}

test('a boost that lands under the pointer does not change which song plays', async ({
  night,
  open,
}) => {
  const ana = await night.guest('Ana');
  await requestSong(ana, night.event, LEVELS);
  const booth = await open(`/booth/${night.venue.id}`, {
    as: await night.hire('dj'),
    device: 'laptop',
  });
  await button(booth, 'Play Levels').hover();
  await pay(ana, 'boost', await requestSong(ana, night.event, TITANIUM), 500);
  await expect(button(booth, 'Order changed')).toBeVisible();
  await expectOrder(booth, ['Levels', 'Titanium']);

  await booth.mouse.down();
  await booth.mouse.up();
  await expect(booth.getByTestId('now-playing')).toContainText('Levels');
  await screenshot(booth, 'booth-1280');
  await button(booth, 'Order changed').click();
  await expectOrder(booth, ['Titanium']);
  await button(booth, 'Put back Levels').click();
  await expectOrder(booth, ['Titanium', 'Levels']);
});

test('a double tap on Skip skips one song, and an undone Skip is never sent', async ({
  night,
  open,
}) => {
  const ana = await night.guest('Ana');
  await requestSong(ana, night.event, LEVELS);
  await requestSong(ana, night.event, TITANIUM);
  const booth = await open(`/booth/${night.venue.id}`, {
    as: await night.hire('dj'),
  });
  await button(booth, 'Skip Titanium').tap();
  await screenshot(booth, 'booth-undo-360');
  await button(booth, 'Undo skip of Titanium').tap();
  await button(booth, 'Skip Levels').dblclick();
  await booth.mouse.move(0, 0);

  await expect(rows(booth)).toHaveCount(1, {timeout: 15_000});
  expect(await ana.get(`/events/${night.event.id}/requests`)).toMatchObject({
    queue: [TITANIUM],
  });
});

test('Reject gives the guest a reason and can ban the artist', async ({
  night,
  open,
}) => {
  const ana = await night.guest('Ana');
  await requestSong(ana, night.event, LEVELS);
  const booth = await open(`/booth/${night.venue.id}`, {
    as: await night.hire('dj'),
  });
  await button(booth, 'Reject Levels').tap();
  await booth.getByRole('checkbox', {name: 'This artist'}).tap();
  await screenshot(booth, 'booth-reject-360');
  await button(booth, 'Too explicit').tap();
  await expect(booth.getByText('No requests waiting')).toBeVisible({
    timeout: 15_000,
  });
  expect(await ana.get(`/events/${night.event.id}/requests`)).toMatchObject({
    mine: [{status: 'rejected', rejectReason: 'explicit'}],
  });
  const another = {title: 'Wake Me Up', artist: 'Avicii'};
  await expect(requestSong(ana, night.event, another)).rejects.toMatchObject({
    reason: 'do_not_play',
  });

  await button(booth, 'More').tap();
  await booth.getByRole('button', {name: 'Do not play'}).tap();
  await expect(button(booth, 'Allow Avicii')).toBeVisible();
  await screenshot(booth, 'booth-bans-360');
  await button(booth, 'Allow Avicii').tap();
  await expect(booth.getByText('Everything is allowed')).toBeVisible();
  await requestSong(ana, night.event, another);
});

test('a paused DJ adds a walk-up, plays it and exports the set list', async ({
  night,
  open,
}) => {
  const booth = await open(`/booth/${night.venue.id}`, {
    as: await night.hire('dj'),
  });
  await button(booth, 'Pause requests').tap();
  await expect(button(booth, 'Resume requests')).toBeVisible();
  await expect(
    requestSong(await night.guest(), night.event, LEVELS),
  ).rejects.toMatchObject({reason: 'paused'});

  await button(booth, 'More').tap();
  await expect(booth.getByText('Buzz for a new boost')).toBeVisible();
  await screenshot(booth, 'booth-menu-360');
  await booth.getByRole('button', {name: 'Add a walk-up request'}).tap();
  await booth.getByRole('textbox', {name: 'Title'}).fill('=1+1');
  await booth.getByRole('textbox', {name: 'Artist'}).fill('Sia');
  await button(booth, 'Add').tap();
  await button(booth, 'Mark =1+1 as up next').tap();
  await expect(rows(booth)).toContainText('Up next');
  await button(booth, 'Play =1+1').tap();
  await expect(button(booth, 'Finish =1+1')).toBeEnabled();
  await screenshot(booth, 'booth-playing-360');
  await button(booth, 'Finish =1+1').tap();
  await expect(booth.getByText('No request is playing')).toBeVisible();

  await button(booth, 'More').tap();
  await booth.getByRole('button', {name: 'History and set list'}).tap();
  const saved = booth.waitForEvent('download');
  await button(booth, 'Export set list').tap();
  expect(await readFile(await (await saved).path(), 'utf8')).toContain(
    `"'=1+1","Sia"`,
  );
  await screenshot(booth, 'booth-history-360');
});

test('a shortcut acts on the chosen song even after a boost overtakes it', async ({
  night,
  open,
}) => {
  const ana = await night.guest('Ana');
  await requestSong(ana, night.event, LEVELS);
  const booth = await open(`/booth/${night.venue.id}`, {
    as: await night.hire('dj'),
    device: 'laptop',
  });
  await expectOrder(booth, ['Levels']);
  await booth.keyboard.press('ArrowDown');
  await pay(ana, 'boost', await requestSong(ana, night.event, TITANIUM), 500);
  await expectOrder(booth, ['Titanium', 'Levels']);
  await booth.keyboard.press('p');
  await expect(booth.getByTestId('now-playing')).toContainText('Levels');
});
