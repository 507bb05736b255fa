import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, screen, waitFor} from '@testing-library/react-native';
import {Text} from 'react-native';
import {QueryState} from '../components/data/QueryState';
import {unreachable} from '../testing/cannedServer';
import {FakeSocket} from '../testing/FakeSocket';
import {renderPart} from '../testing/render';
import {defineLiveList} from './liveList';

type List = {version: number; ids: string[]};

const ROUTE = 'GET /events/event-1/wall';
const wall = defineLiveList<List>({
  path: eventId => `/events/${eventId}/wall`,
  frames: {
    'queue:update': (list, {requests}) => ({
      ...list,
      ids: list.ids.filter(id => !requests.some(row => row.id === id)),
    }),
  },
});

const Wall = () => (
  <QueryState query={wall.useList('event-1')}>
    {({ids}) => <Text>[{ids.join(' ')}]</Text>}
  </QueryState>
);

const removal = (id: string, version: number, eventId = 'event-1') => ({
  eventId,
  requests: [{id}],
  version,
  since: version - 1,
});

const show = async () => {
  const app = await renderPart(<Wall />, {
    answers: {[ROUTE]: {version: 1, ids: ['ann', 'bob', 'cy']}},
  });
  await screen.findByText('[ann bob cy]');
  const idle = () =>
    expect(
      Object.values(app.store.getState().api.queries).map(q => q?.status),
    ).not.toContain('pending');
  await waitFor(idle);

  /** Starts a refetch, and gives the way to answer it. */
  const slowFetch = async () => {
    let answer: ((list: List) => void) | undefined;
    app.server.answers[ROUTE] = () => new Promise(done => (answer = done));
    await act(async () => app.store.dispatch(wall.refetch('event-1')));
    await waitFor(() => expect(answer).toBeDefined());
    return answer!;
  };
  return {...app, slowFetch, idle};
};

test("applies this event's newer frames without fetching", async () => {
  const {emit, server} = await show();
  const fetches = server.callsTo(ROUTE).length;
  await emit('queue:update', removal('ann', 1));
  await emit('queue:update', removal('cy', 2, 'another-event'));
  await emit('queue:update', removal('bob', 2));
  expect(await screen.findByText('[ann cy]')).toBeTruthy();
  expect(server.callsTo(ROUTE)).toHaveLength(fetches);
});

test('fetches again after a gap', async () => {
  const {emit, server} = await show();
  server.answers[ROUTE] = {version: 3, ids: ['cy']};
  await emit('queue:update', removal('bob', 3));
  expect(await screen.findByText('[cy]')).toBeTruthy();
});

test('a slow fetch undoes neither a frame nor a patch', async () => {
  const {emit, slowFetch, store} = await show();
  const answer = await slowFetch();
  await emit('queue:update', removal('bob', 2));
  store.dispatch(wall.patch('event-1', l => ({...l, ids: [...l.ids, 'me']})));
  answer({version: 1, ids: ['ann', 'bob', 'cy', 'di']});
  expect(await screen.findByText('[ann cy di me]')).toBeTruthy();
});

test('a gap heard during a fetch leads to one more', async () => {
  const {emit, slowFetch, server} = await show();
  const answer = await slowFetch();
  await emit('queue:update', removal('bob', 3));
  server.answers[ROUTE] = {version: 3, ids: ['cy']};
  answer({version: 1, ids: ['ann', 'bob', 'cy']});
  expect(await screen.findByText('[cy]')).toBeTruthy();
});

test('catches up after a reconnect', async () => {
  const {server} = await show();
  server.answers[ROUTE] = {version: 9, ids: ['zed']};
  FakeSocket.latest.drop();
  expect(await screen.findByText('[zed]')).toBeTruthy();
});

test('is shown offline after a relaunch, without what was removed', async () => {
  const {emit} = await show();
  await emit('queue:update', removal('bob', 2));
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('persist:live-requests')).toMatch(
      /ann\W+cy/,
    ),
  );
  screen.unmount();

  await renderPart(<Wall />, {relaunch: true, answers: {[ROUTE]: unreachable}});
  expect(await screen.findByText('[ann cy]')).toBeTruthy();
});
