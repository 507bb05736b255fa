import {FakeSocket} from '../../testing/FakeSocket';
import {reconnectDelay} from './backoff';
import {LiveSocket, type SocketStatus} from './LiveSocket';

const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);
const message = {type: 'chat:send', data: {key: 'k1', text: 'hi'}} as const;

const connect = async () => {
  const statuses: SocketStatus[] = [];
  const heard = {
    onFrame: jest.fn(),
    onConnected: jest.fn(),
    onEventRefused: jest.fn(),
    onSignedOut: jest.fn(),
  };
  const socket = new LiveSocket({
    url: 'ws://club.test/live',
    token: 'secret',
    eventId: 'event-1',
    onStatus: status => statuses.push(status),
    ...heard,
  });
  socket.start();
  await pass(0);
  return {socket, statuses, ...heard};
};

beforeEach(() => {
  jest.useFakeTimers();
  FakeSocket.install();
});
afterEach(() => jest.clearAllTimers());

test('joins with the token and event, and moves rooms on the same socket', async () => {
  const {socket, onConnected} = await connect();
  socket.follow('event-2');
  await pass(0);
  expect(FakeSocket.latest.sent.map(({data}) => data)).toEqual([
    {token: 'secret', eventId: 'event-1'},
    {token: 'secret', eventId: 'event-2'},
  ]);
  expect(onConnected).toHaveBeenCalledTimes(1);
});

test('a launch and a blip never count as lost', async () => {
  const {statuses, onConnected} = await connect();
  FakeSocket.latest.drop();
  await pass(60_000);
  expect(statuses).not.toContain('lost');
  expect(onConnected).toHaveBeenCalledTimes(2);
});

test('a silent dead connection is reported within 30 seconds, and recovers', async () => {
  const {statuses} = await connect();
  const healthy = FakeSocket.script;
  FakeSocket.script = () => undefined;
  await pass(29_999);
  expect(statuses.at(-1)).toBe('lost');

  FakeSocket.script = healthy;
  await pass(30_000);
  expect(statuses.at(-1)).toBe('connected');
  expect(FakeSocket.all.filter(({closed}) => !closed)).toHaveLength(1);
});

test('backs off while the server is away, but tries at once when asked to check', async () => {
  FakeSocket.reachable = false;
  const {socket, statuses} = await connect();
  await pass(60_000);
  expect(FakeSocket.all.length).toBeLessThan(18);

  FakeSocket.reachable = true;
  socket.check();
  await pass(0);
  expect(statuses.at(-1)).toBe('connected');
});

test('delays double up to a ceiling, and are spread out', () => {
  expect([0, 1, 2, 5, 2000].map(n => reconnectDelay(n, 1))).toEqual([
    500, 1000, 2000, 10_000, 10_000,
  ]);
  expect(reconnectDelay(5, 0)).toBe(5000);
});

test('a replaced socket is no longer heard', async () => {
  const {socket, onFrame, onSignedOut} = await connect();
  const old = FakeSocket.latest;
  socket.reconnect();
  await pass(0);
  onFrame.mockClear();
  old.emit('event:ended', {eventId: 'event-1'});
  old.drop(4401);
  expect(onFrame).not.toHaveBeenCalled();
  expect(onSignedOut).not.toHaveBeenCalled();
});

test('a refused event falls back to the rooms that need none', async () => {
  const {onEventRefused} = await connect();
  FakeSocket.latest.emit('refused', {reason: 'forbidden', message: 'No'});
  expect(FakeSocket.latest.sent.at(-1)?.data).toEqual({token: 'secret'});
  expect(onEventRefused).toHaveBeenCalled();
});

test('an ended session is not retried', async () => {
  const {onSignedOut} = await connect();
  FakeSocket.latest.drop(4401);
  await pass(60_000);
  expect(onSignedOut).toHaveBeenCalledTimes(1);
  expect(FakeSocket.all).toHaveLength(1);
});

test('a send ends in an ack, a refusal, a timeout or offline, and is never repeated', async () => {
  const {socket} = await connect();
  await expect(socket.send(message)).resolves.toBeUndefined();

  FakeSocket.script = () => undefined;
  const failureOf = () => socket.send(message).catch(({reason}) => reason);
  const refused = failureOf();
  FakeSocket.latest.emit('refused', {
    key: 'k1',
    reason: 'filtered',
    message: '',
  });
  const unanswered = failureOf();
  await pass(15_000);
  const cutOff = failureOf();
  FakeSocket.latest.drop();
  const whileDown = failureOf();
  await pass(1000);

  expect(await Promise.all([refused, unanswered, cutOff, whileDown])).toEqual([
    'filtered',
    'timeout',
    'offline',
    'offline',
  ]);
  expect(FakeSocket.latest.sent.map(({type}) => type)).toEqual(['join']);
});
