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
const STROBE = {title: 'Strobe', artist: 'deadmau5'};

const tabOf = (event: {id: string}): string => `/event/${event.id}/requests`;
const own = (page: Page): Locator =>
  page.getByRole('region', {name: 'Your requests'});
const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', {name, exact: true});

test('Acceptance 4: request limit', async ({night, open}) => {
  const phone = await open(tabOf(night.event), {as: await night.guest()});
  for (const title of ['Levels', 'Silhouettes', 'Wake Me Up']) {
    await ask(phone, {title, artist: 'Avicii'});
    await expect(own(phone).getByText(title)).toBeVisible();
  }
  await ask(phone, STROBE);
  await expect(phone.getByText(/limit|3 (songs|requests)/i)).toBeVisible();
  await expect(phone.getByLabel('Song title')).toHaveValue('Strobe');
  await expect(own(phone).getByText('Queued')).toHaveCount(3);

  await button(phone, 'Withdraw Levels').click();
  await button(phone, 'Withdraw').click();
  await expect(own(phone).getByText('Withdrawn')).toBeVisible();
  await button(phone, 'Request song').click();
  await expect(own(phone).getByText('Strobe')).toBeVisible();
});

test('a paid boost moves a song up, and is refunded when the DJ turns it down', async ({
  night,
  open,
}) => {
  const rival = await night.guest('Ben');
  await pay(rival, 'boost', await requestSong(rival, night.event, STROBE), 200);
  const phone = await open(tabOf(night.event), {as: await night.guest('Ana')});
  await expect(phone.getByRole('radio', {name: 'Free · #2'})).toBeChecked();
  await phone.getByRole('radio', {name: '$5.00 · #1'}).click();
  await screenshot(phone, 'requests-form-360');
  await ask(phone, LEVELS);
  await button(phone, 'Pay $5.00').click();
  await expect(
    own(phone).getByText('#1 in line · You boosted $5.00'),
  ).toBeVisible();
  await expectAccessible(phone);
  await button(phone, 'Me too: Strobe').scrollIntoViewIfNeeded();
  await screenshot(phone, 'requests-mine-360');

  const {queue} = await night.manager.get<{queue: {id: string}[]}>(
    `/events/${night.event.id}/requests`,
  );
  await night.manager.post(`/requests/${queue[0]?.id}/reject`, {
    reason: 'wrong_vibe',
  });
  await expect(
    own(phone).getByText(
      "DJ: Doesn't fit the set · $5.00 refunded because it wasn't played",
    ),
  ).toBeVisible();
});

test('a guest backs a song, boosts it later and hears that it is playing', async ({
  night,
  open,
}) => {
  const id = await requestSong(await night.guest('Ben'), night.event, STROBE);
  const laptop = await open(tabOf(night.event), {
    as: await night.guest('Ana'),
    device: 'laptop',
  });
  await button(laptop, 'Me too: Strobe').click();
  await expect(own(laptop).getByText('#1 in line · 2 want this')).toBeVisible();

  await button(laptop, 'Boost Strobe').click();
  await laptop.getByRole('radio', {name: /Stays at #1.*\$10\.00/}).click();
  await screenshot(laptop, 'requests-boost-1280');
  await button(laptop, 'Continue').click();
  await button(laptop, 'Pay $10.00').click();
  await expect(own(laptop).getByText(/You boosted \$10\.00/)).toBeVisible();

  await night.manager.post(`/requests/${id}/play`);
  await expect(laptop.getByText('Your song is playing').first()).toBeVisible();
  await expect(laptop.getByRole('region', {name: 'Now playing'})).toContainText(
    'Strobe',
  );
  await screenshot(laptop, 'requests-playing-1280');
});

test('type-ahead marks a queued song and fills the form', async ({
  night,
  open,
}) => {
  await requestSong(await night.guest('Ben'), night.event, STROBE);
  const phone = await open(tabOf(night.event), {as: await night.guest('Ana')});
  await phone.getByLabel('Song title').fill('stro');
  await expect(phone.getByText('Already queued')).toBeVisible();
  await screenshot(phone, 'requests-suggestions-360');
  await button(phone, /^Strobe/).click();
  await expect(phone.getByLabel('Artist')).toHaveValue('deadmau5');
});

test('the form follows a pause, a lost connection and the end of the night', async ({
  night,
  open,
}) => {
  const path = `/events/${night.event.id}`;
  const phone = await open(tabOf(night.event), {as: await night.guest()});
  await ask(phone, LEVELS);
  await expect(own(phone).getByText('Queued')).toBeVisible();

  await night.manager.patch(path, {requestsOpen: false});
  await expect(button(phone, "DJ isn't taking requests")).toBeDisabled();
  await night.manager.patch(path, {requestsOpen: true});
  await expect(button(phone, 'Request song')).toBeEnabled();

  await phone.context().setOffline(true);
  await expect(button(phone, 'Request song')).toBeDisabled();
  await expect(own(phone).getByText('Levels')).toBeVisible();
  await phone.context().setOffline(false);
  await expect(button(phone, 'Request song')).toBeEnabled();

  await night.manager.patch(path, {status: 'ended'});
  await expect(phone.getByLabel('Song title')).toBeHidden();
  await expect(own(phone).getByText('Skipped')).toBeVisible();
});
