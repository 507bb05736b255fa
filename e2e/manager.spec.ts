import type {VenueAnswer} from '@live-requests/domain/events/schemas';
import {expect, expectAccessible, screenshot, signUp, test} from './support';
import {createAccount, newEmail, passAgeGate} from './wayIn';

test('a new venue is led to a live event whose code admits a guest', async ({
  open,
  server,
}) => {
  const page = await open('/home', {
    as: await signUp(server.url),
    timezoneId: 'Europe/Lisbon',
    permissions: ['geolocation'],
    geolocation: {latitude: 38.71, longitude: -9.14},
  });
  const press = (name: string) => page.getByRole('button', {name}).click();
  await press('Open a venue');
  await expect(page.getByLabel('Time zone')).toHaveValue('Europe/Lisbon');
  await page.getByLabel('Venue name').fill('The Cellar');
  await page.getByLabel('City').fill('Lisbon');
  await page.getByRole('radio', {name: 'EUR'}).click();
  await press('Open venue');
  await expect(page.getByText('Latitude is required')).toBeVisible();
  await press('Use my location');
  await expect(page.getByLabel('Longitude')).toHaveValue('-9.14');
  await screenshot(page, 'open-venue');
  await press('Open venue');

  await expect(page.getByText('Set up your first night')).toBeVisible();
  await screenshot(page, 'manage-empty');
  await press('Create event');
  await page.getByLabel('Title').fill('Opening night');
  await page.getByLabel('Ends').fill('2020-01-01T04:00');
  await press('Save');
  await expect(page.getByText('end must be after the start')).toBeVisible();
  await screenshot(page, 'event-form');
  await page.getByLabel('Ends').fill('');
  await page.getByLabel('Starts').fill('2090-07-01T22:00');
  await page.getByLabel('Ends').fill('2090-07-02T04:00');
  await press('Save');
  await expect(page.getByText('1 Jul, 22:00 – 04:00')).toBeVisible();
  await press('Go live');

  const link = await page.getByText(/\/j\/\w{6}$/).innerText();
  await expectAccessible(page);
  await screenshot(page, 'manage-live');
  const guest = await open(new URL(link).pathname, {
    as: await signUp(server.url),
  });
  await expect(guest.getByText('Opening night')).toBeVisible();
});

test('an event is renamed, and ends only after a confirmation', async ({
  open,
  night,
}) => {
  const page = await open(`/venue/${night.venue.id}/manage`, {
    as: night.manager,
    device: 'laptop',
  });
  const press = (name: string | RegExp) =>
    page.getByRole('button', {name}).click();
  await expect(page.getByRole('img', {name: /QR code/})).toBeVisible();
  await screenshot(page, 'manage-1280');
  await press(/^Events/);
  await expect(page).toHaveURL(/events$/);
  await press(/^QR for/);
  await expect(page.getByRole('dialog')).toContainText(night.event.joinCode);
  await press('Done');
  await press(/^Edit/);
  await page.getByLabel('Title').fill('Last dance');
  await press('Save');
  await press('End Last dance');
  await screenshot(page, 'events-1280');
  await press('End event');
  await expect(page.getByText('Ended', {exact: true})).toBeVisible();
  await press('Back');
  await expect(page.getByText('Plan your next night')).toBeVisible();
});

test('staff are added by e-mail or by link, and removed', async ({
  open,
  night,
  server,
}) => {
  const known = await signUp(server.url, 'Known DJ');
  const page = await open(`/venue/${night.venue.id}/staff`, {
    as: night.manager,
  });
  const press = (name: string) =>
    page.getByRole('button', {name, exact: true}).click();
  const add = async (email: string) => {
    await press('Add someone');
    await page.getByLabel('E-mail').fill(email);
    await press('Add');
  };
  await add(known.email);
  await expect(page.getByText('Known DJ', {exact: true})).toBeVisible();
  await screenshot(page, 'staff');
  await press('Remove Known DJ');
  await press('Remove');
  await expect(page.getByText('Known DJ', {exact: true})).toBeHidden();
  await press(`Remove ${night.manager.displayName}`);
  await press('Remove');
  await expect(page.getByText('A venue needs a manager')).toBeVisible();
  await press('Cancel');

  await add(newEmail());
  const {pathname} = new URL(await page.getByText(/\/invite\//).innerText());
  await screenshot(page, 'staff-invite');
  const invited = await open(pathname);
  await passAgeGate(invited);
  await createAccount(invited, newEmail());
  await invited.getByRole('button', {name: 'Accept invite'}).click();
  await expect(invited).toHaveURL(`/booth/${night.venue.id}`);

  const late = await open(pathname, {as: known});
  await late.getByRole('button', {name: 'Accept invite'}).click();
  await expect(late.getByText('has been used or has expired')).toBeVisible();
});

test('boost prices and the cooldown are saved as typed', async ({
  open,
  night: {venue, manager},
}) => {
  const page = await open(`/venue/${venue.id}/rules`, {as: manager});
  const save = page.getByRole('button', {name: 'Save'});
  await page.getByLabel('Boost 1').fill('lots');
  await save.click();
  await expect(page.getByText('Type an amount')).toBeVisible();
  await screenshot(page, 'rules');
  for (const [index, price] of ['7,50', '', '3', ''].entries()) {
    await page.getByLabel(`Boost ${index + 1}`).fill(price);
  }
  await page.getByLabel('Replay cooldown').fill('45');
  await save.click();
  await expect(page.getByText('Rules saved').first()).toBeVisible();
  const saved = await manager.get<VenueAnswer>(`/venues/${venue.id}`);
  expect(saved.venue).toMatchObject({
    boostTiers: [300, 750],
    cooldownMinutes: 45,
  });
});

test('a guest cannot manage a venue, and signs out from Profile', async ({
  open,
  night,
}) => {
  const guest = await night.guest();
  const page = await open(`/venue/${night.venue.id}/manage`, {as: guest});
  await expect(page.getByText('Managers only')).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('button', {name: 'Profile'}).click();
  await expect(page.getByText(guest.email)).toBeVisible();
  await screenshot(page, 'profile');
  await page.getByRole('button', {name: 'Sign out'}).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
  await expect(page).toHaveURL('/');
  await expect(page.getByText(guest.email)).toBeHidden();
  await expect
    .poll(() => guest.get('/me').catch(String))
    .toMatch(/unauthorized/);
});
