import {createClient} from '../harness/client';
import {
  expect,
  expectAccessible,
  openVenue,
  screenshot,
  signUp,
  test,
} from './support';
import {
  bornYearsAgo,
  createAccount,
  newEmail,
  passAgeGate,
  signIn,
} from './wayIn';

test('Acceptance 1: age gate', async ({open, server}) => {
  const page = await open('/');
  await expect(page.getByLabel('Date of birth')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'age-gate');
  const birthDate = bornYearsAgo(17);
  await passAgeGate(page, birthDate);

  await expect(page.getByText('You must be 18 or older to use')).toBeVisible();
  await expect(page.getByLabel('E-mail')).toHaveCount(0);
  await screenshot(page, 'age-gate-refused');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    birthDate,
  );

  // The server refuses too, and leaves the address free.
  const email = newEmail();
  await expect(
    createClient(server.url).post('/auth/signup', {
      email,
      password: 'a long password',
      displayName: 'Too young',
      birthDate,
    }),
  ).rejects.toThrow(/underage/);
  expect((await signUp(server.url, 'Adult', email)).email).toBe(email);
});

test('signing up explains bad input, keeps what was typed and lasts a reload', async ({
  open,
  server,
}) => {
  const taken = await signUp(server.url);
  const page = await open('/');
  await passAgeGate(page);
  await page.getByRole('button', {name: 'Create account'}).click();
  await expect(page.getByText('Display name is required')).toBeVisible();

  await createAccount(page, taken.email);
  await expect(page.getByText('already has an account')).toBeVisible();
  await expect(page.getByLabel('Display name')).toHaveValue('New guest');
  await expectAccessible(page);
  await screenshot(page, 'sign-up');

  await createAccount(page, newEmail());
  await expect(page).toHaveURL('/home');
  await page.reload();
  await expect(page.getByText('Hi, New guest')).toBeVisible();
});

test('Retry after a lost sign-up reply signs in to the account it made', async ({
  open,
}) => {
  const page = await open('/');
  await page.route('/auth/signup', async route => {
    await route.fetch();
    await route.abort();
  });
  await passAgeGate(page);
  await createAccount(page, newEmail());
  await page.getByRole('button', {name: 'Retry'}).click();
  await expect(page.getByText('Hi, New guest')).toBeVisible();
});

test('a wrong password is told inline, and a revoked session returns to its place', async ({
  open,
  night,
}) => {
  const guest = await night.guest();
  const page = await open(`/event/${night.event.id}`, {as: guest});
  await expect(page.getByText(night.event.title)).toBeVisible();
  await guest.post('/auth/logout');

  await signIn(page, {...guest, password: 'not the password'});
  await expect(page.getByText('Wrong e-mail or password')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'sign-in');
  await signIn(page, guest);
  await expect(page.getByText(night.event.title)).toBeVisible();
});

for (const [role, path] of [
  ['manager', '/venue/ID/manage'],
  ['dj', '/booth/ID'],
  ['staff', '/home'],
  ['display', '/home'],
] as const) {
  test(`the ${role} role lands on ${path}`, async ({open, night}) => {
    const page = await open('/', {as: await night.hire(role)});
    await expect(page).toHaveURL(path.replace('ID', night.venue.id));
  });
}

test('someone with several roles chooses, and can go out as a guest', async ({
  open,
  night,
}) => {
  const dj = await night.hire('dj');
  await openVenue(dj, {name: 'The Attic'});
  const page = await open('/', {as: dj});
  await expect(page.getByRole('button', {name: /The Attic/})).toBeVisible();
  await screenshot(page, 'role-choice');

  await page.getByRole('button', {name: /DJ queue/}).click();
  await expect(page).toHaveURL(`/booth/${night.venue.id}`);
  await page.goBack();
  await page.getByRole('button', {name: /Go out as a guest/}).click();
  await expect(page).toHaveURL('/home');
});
