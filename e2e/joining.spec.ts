import type {EventAnswer} from '@live-requests/domain/events/schemas';
import {startNight} from '../harness/scene';
import {expect, expectAccessible, screenshot, signUp, test} from './support';
import {createAccount, newEmail, passAgeGate} from './wayIn';

test('Acceptance 2: joining', async ({open, night, server}) => {
  const guest = await signUp(server.url);
  const page = await open('/', {as: guest});
  await page.getByRole('button', {name: 'Scan event code'}).click();
  await expect(page.getByText('Type the code')).toBeVisible();
  const code = page.getByLabel('Event code', {exact: true});

  await code.fill('ZZZZZ0');
  await expect(page.getByText('No event has the code ZZZZZ0')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'join');

  await code.pressSequentially(night.event.joinCode.toLowerCase());
  await expect(page).toHaveURL(new RegExp(`/event/${night.event.id}`));
  await expect(
    page.getByRole('heading', {name: night.venue.name}),
  ).toBeVisible();
  await screenshot(page, 'hub');
  const standing = await guest.get<EventAnswer>(`/events/${night.event.id}`);
  expect(standing.joined).toBe(true);

  await page.goBack();
  await expect(page.getByRole('heading', {name: "You're in"})).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'home');
});

for (const insecure of [false, true]) {
  test(`a join link outlasts the age gate, a reload and sign-up${insecure ? ' on plain HTTP' : ''}`, async ({
    open,
    night,
  }) => {
    const page = await open(`/j/${night.event.joinCode}`, {insecure});
    await passAgeGate(page);
    await page.reload();
    await passAgeGate(page);
    await createAccount(page, newEmail());

    await expect(page).toHaveURL(`/event/${night.event.id}/requests`);
    await page.reload();
    await expect(page.getByText(night.event.title)).toBeVisible();
  });
}

test('the hub turns read-only when the event ends, and its link stops admitting', async ({
  open,
  night,
  server,
}) => {
  const {event, manager} = night;
  const page = await open(`/event/${event.id}`, {as: await night.guest()});
  await expect(page.getByText('Live', {exact: true})).toBeVisible();
  await manager.patch(`/events/${event.id}`, {status: 'ended'});
  await expect(page.getByText('This event has ended').first()).toBeVisible();
  await screenshot(page, 'hub-ended');

  const as = await signUp(server.url);
  const latecomer = await open(`/j/${event.joinCode}`, {as});
  await expect(latecomer.getByText("This event isn't live")).toBeVisible();
});

test('offline shows the banner over cached content, and a reconnect catches up', async ({
  open,
  night,
}) => {
  const {event, manager} = night;
  const page = await open(`/event/${event.id}`, {as: await night.guest()});
  await expect(page.getByText(event.title)).toBeVisible();
  await page.waitForLoadState('networkidle');
  const banner = page.getByText('Reconnecting. Sending is paused.');

  await page.context().setOffline(true);
  await expect(banner).toBeVisible();
  await manager.patch(`/events/${event.id}`, {title: 'Renamed meanwhile'});
  await expect(page.getByText(event.title)).toBeVisible();
  await screenshot(page, 'hub-offline');

  await page.context().setOffline(false);
  await expect(page.getByText('Renamed meanwhile')).toBeVisible();
  await expect(banner).toBeHidden();
});

test('what was saved is shown after a reload that reaches no API', async ({
  open,
  night,
}) => {
  const {event} = night;
  const page = await open(`/event/${event.id}`, {as: await night.guest()});
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain(`event(`);

  await page.routeWebSocket(/\/live$/, socket => socket.close());
  await page.route('**', route =>
    route.request().resourceType() === 'xhr' ? route.abort() : route.continue(),
  );
  await page.reload();
  await expect(
    page.getByText('Reconnecting. Sending is paused.'),
  ).toBeVisible();
  await expect(page.getByText(event.title)).toBeVisible();
});

test('Home lists events nearest first without keeping the position, and search leads to a venue', async ({
  open,
  server,
}) => {
  const nightAt = (name: string, lat: number) =>
    startNight(server.url, {
      venue: {name, city: 'Hobart', geo: {lat, lng: 147.33}},
      event: {title: `Late at ${name}`},
    });
  await nightAt('Far Pier', -42.5);
  const near = await nightAt('Near Yard', -42.89);
  const page = await open('/home', {
    as: await signUp(server.url),
    device: 'tablet',
    permissions: ['geolocation'],
    geolocation: {latitude: -42.881, longitude: 147.327},
  });
  const cards = page.getByRole('button', {name: /Late at/});
  await expect(cards).toHaveText([/Near Yard · 1\.0 km/, /Far Pier · 42 km/]);
  await screenshot(page, 'home-near');

  await page.getByRole('searchbox').fill('near yard');
  await expect(cards).toHaveCount(1);
  await screenshot(page, 'home-search');
  await cards.click();
  await expect(page).toHaveURL(`/venue/${near.venue.id}`);
  await expect(page.getByRole('button', {name: 'Join'})).toBeVisible();
  await expect(page.getByText(near.event.joinCode)).toHaveCount(0);
  await screenshot(page, 'venue-page');

  const saved = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(saved).toContain('Near Yard');
  expect(await saved()).not.toContain('42.881');
});
