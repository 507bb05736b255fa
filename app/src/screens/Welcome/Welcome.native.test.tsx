import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEvent, screen} from '@testing-library/react-native';
import DatePicker from 'react-native-date-picker';
import {tokenStore} from '../../services/device/tokenStore';
import {signOut} from '../../store/session';
import {refuse, timeOut} from '../../testing/cannedServer';
import {CANNED_TOKEN} from '../../testing/records';
import {renderApp} from '../../testing/render';

const press = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', {name}));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

const giveAge = async (years: number) => {
  await press('Date of birth');
  const born = new Date(new Date().getFullYear() - years, 0, 1);
  fireEvent(screen.UNSAFE_getByType(DatePicker), 'confirm', born);
  await press('Continue');
};

const fillIn = async (button: string) => {
  await type('E-mail', ' Guest@Example.com ');
  await type('Password', 'a long password');
  await press(button);
};

const createAccount = async () => {
  await giveAge(30);
  await type('Display name', 'Guest One');
  await fillIn('Create account');
};

const saved = async () => {
  const keys = await AsyncStorage.getAllKeys();
  return (await Promise.all(keys.map(key => AsyncStorage.getItem(key)))).join();
};

test('someone under 18 is stopped before anything is sent', async () => {
  const {server} = await renderApp('/', {signedIn: false});
  await giveAge(17);
  expect(await screen.findByText(/must be 18 or older to use/)).toBeTruthy();
  expect(server.callsTo('POST /auth/signup')).toEqual([]);
});

test('a join link leads through sign-up to the event, and no secret reaches the store', async () => {
  const {server, store} = await renderApp('/j/abc234', {signedIn: false});
  await createAccount();

  expect(await screen.findByText('Friday Night')).toBeTruthy();
  expect(server.callsTo('POST /events/join')).toMatchObject([
    {body: {code: 'ABC234'}, authorization: `Bearer ${CANNED_TOKEN}`},
  ]);
  expect(await tokenStore.read('user')).toBe(CANNED_TOKEN);
  const {birthDate} = server.callsTo('POST /auth/signup')[0]!.body;
  expect(JSON.stringify(store.getState()) + (await saved())).not.toMatch(
    new RegExp(`${CANNED_TOKEN}|a long password|${birthDate}`),
  );
});

test('Retry after a timed-out sign-up tries signing in first', async () => {
  const {server} = await renderApp('/', {
    signedIn: false,
    answers: {'POST /auth/signup': timeOut},
  });
  await createAccount();
  await press('Retry');

  expect(await screen.findByText('Scan event code')).toBeTruthy();
  expect(server.callsTo('POST /auth/signup')).toHaveLength(1);
});

test('a wrong password is shown inline, and a suspension as its notice', async () => {
  const {server} = await renderApp('/', {
    signedIn: false,
    answers: {'POST /auth/login': refuse('unauthorized')},
  });
  await press('I have an account');
  await fillIn('Sign in');
  expect(await screen.findByText('Wrong e-mail or password')).toBeTruthy();
  expect(screen.getByDisplayValue('a long password')).toBeTruthy();

  server.answers['POST /auth/login'] = refuse('suspended');
  await press('Sign in');
  expect(await screen.findByText('Account suspended')).toBeTruthy();
});

test('a refused token signs out', async () => {
  await renderApp('/home', {answers: {'GET /me': refuse('unauthorized')}});
  expect(await screen.findByText('Welcome back')).toBeTruthy();
  expect(await tokenStore.read('user')).toBeNull();
});

test('signing out revokes the token and leaves nothing on the device', async () => {
  const {server, store} = await renderApp('/home');
  await screen.findByText('Friday Night');
  await act(() => store.dispatch(signOut()));

  expect(await screen.findByText('Welcome back')).toBeTruthy();
  expect(server.callsTo('POST /auth/logout')).toMatchObject([
    {authorization: `Bearer ${CANNED_TOKEN}`},
  ]);
  expect(await saved()).not.toMatch(/Friday Night|Guest One/);
});
