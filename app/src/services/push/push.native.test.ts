import notifee from '@notifee/react-native';
import {AppState, Platform} from 'react-native';
import {
  checkNotifications,
  requestNotifications,
} from 'react-native-permissions';
import {push} from '.';

const playing = {title: 'Your song is playing', body: 'Love <3 by Sam & Dave'};
const blocked = {status: 'blocked', settings: {}} as const;
const display = jest.mocked(notifee.displayNotification);

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'background';
});

test('registering asks, and tells whether notifications may show', async () => {
  expect(await push.register()).toBe(true);
  jest.mocked(requestNotifications).mockResolvedValueOnce(blocked);
  expect(await push.register()).toBe(false);
});

test('in the foreground only handlers hear, until they are removed', async () => {
  AppState.currentState = 'active';
  const handler = jest.fn();
  const remove = push.onMessage(handler);
  await push.fire(playing);
  remove();
  await push.fire(playing);

  expect(handler.mock.calls).toEqual([[playing]]);
  expect(display).not.toHaveBeenCalled();
});

test("in the background a guest's text shows as text", async () => {
  await push.fire(playing);
  expect(display.mock.lastCall![0].body).toBe(
    Platform.OS === 'android' ? 'Love &lt;3 by Sam &amp; Dave' : playing.body,
  );
});

test("notifee's own validation accepts the notification, with or without an id", async () => {
  const {default: validate} = jest.requireActual(
    '@notifee/react-native/dist/validators/validateNotification',
  );
  await push.fire(playing);
  await push.fire({...playing, id: 'request-1'});
  expect(display.mock.calls.map(([shown]) => validate(shown).id)).toEqual([
    expect.any(String),
    'request-1',
  ]);
});

test('without permission nothing shows and nothing prompts', async () => {
  jest.mocked(checkNotifications).mockResolvedValueOnce(blocked);
  await push.fire(playing);
  expect(display).not.toHaveBeenCalled();
  expect(requestNotifications).not.toHaveBeenCalled();
});
