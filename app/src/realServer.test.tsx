import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {getStateFromPath} from '@react-navigation/native';
import {
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import {startDaemon, type Daemon} from '../../harness/daemon';
import {signUp, startNight} from '../../harness/scene';
import settings from '../app.json';
import {api} from './api/base';
import {AppProviders} from './navigation/AppProviders';
import {createLinking} from './navigation/linking';
import {RootNavigator} from './navigation/RootNavigator';
import {tokenStore} from './services/device/tokenStore';
import {createStore} from './store/createStore';

// A lazy screen is compiled while the test waits for it.
configure({asyncUtilTimeout: 30_000});

const DATA_DIR = mkdtempSync(join(tmpdir(), 'live-requests-'));
let server: Daemon;
let store: ReturnType<typeof createStore>;

beforeAll(async () => {
  server = await startDaemon(
    process.execPath,
    ['--import', 'tsx', 'server/src/main.ts', 'serve'],
    /running at (\S+)\s/,
    {cwd: join(__dirname, '../..'), env: {PORT: '0', DATA_DIR}},
  );
  settings.serverUrl = server.ready[1]!;
});

afterAll(async () => {
  store.dispatch(api.util.resetApiState());
  await server.end('SIGTERM');
  rmSync(DATA_DIR, {recursive: true});
});

test('on the real server, a guest joins, requests a song and sees it play', async () => {
  const {event, manager} = await startNight(settings.serverUrl);
  const guest = await signUp(settings.serverUrl);
  await tokenStore.save('user', guest.token);
  // The cache and the socket update screens in their own time, outside any `act`.
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
  store = createStore();
  const link = getStateFromPath(`/j/${event.joinCode}`, createLinking().config);
  render(
    <AppProviders store={store}>
      <RootNavigator initialState={link} />
    </AppProviders>,
  );

  fireEvent.changeText(await screen.findByLabelText('Song title'), 'Levels');
  fireEvent.changeText(screen.getByLabelText('Artist'), 'Avicii');
  fireEvent.press(
    await screen.findByRole('button', {name: 'Request song', disabled: false}),
  );
  await screen.findByText(/#1 in line/);

  const {queue} = await manager.get<{queue: {id: string}[]}>(
    `/events/${event.id}/requests`,
  );
  expect(queue).toMatchObject([{title: 'Levels', userId: guest.id}]);
  await manager.post(`/requests/${queue[0]!.id}/play`);
  expect(await screen.findByText('Playing now')).toBeTruthy();
});
