import type {ServerFrames} from '@live-requests/domain/live/frames';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {getStateFromPath, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, configure, render, waitFor} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {accountApi} from '../api/account';
import {api} from '../api/base';
import {setCredentials} from '../api/http';
import {AppProviders} from '../navigation/AppProviders';
import {createLinking} from '../navigation/linking';
import {RootNavigator} from '../navigation/RootNavigator';
import {tokenStore} from '../services/device/tokenStore';
import {createStore, type AppStore} from '../store/createStore';
import {serveCanned, type Answers, type CannedServer} from './cannedServer';
import {FakeSocket} from './FakeSocket';
import {CANNED_TOKEN} from './records';

interface Options {
  answers?: Answers;
  signedIn?: boolean;
  /** Keeps what the device has saved, as a second launch does. */
  relaunch?: boolean;
}

export interface Rendered {
  store: AppStore;
  server: CannedServer;
  /** Sends a frame from the server. */
  emit<Type extends keyof ServerFrames>(
    type: Type,
    data: ServerFrames[Type],
  ): Promise<void>;
}

// A lazy screen is compiled while a test waits for it.
configure({asyncUtilTimeout: 30_000});

const stores: AppStore[] = [];

// The cache's expiry timers would keep Jest from exiting.
afterAll(() =>
  stores.forEach(store => store.dispatch(api.util.resetApiState())),
);

const start = async (
  ui: ReactElement,
  {answers, signedIn = true, relaunch}: Options,
): Promise<Rendered> => {
  // The cache and the socket update screens in their own time, outside any `act`.
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
  FakeSocket.install();
  setCredentials(null);
  const server = serveCanned(answers);
  if (!relaunch) {
    await AsyncStorage.clear();
    await tokenStore.clear('display');
    await (signedIn
      ? tokenStore.save('user', CANNED_TOKEN)
      : tokenStore.clear('user'));
  }
  const store = createStore();
  stores.push(store);
  render(<AppProviders store={store}>{ui}</AppProviders>);
  await waitFor(() => expect(store.getState().session.ready).toBe(true));
  return {
    store,
    server,
    emit: (type, data) => act(async () => FakeSocket.latest.emit(type, data)),
  };
};

/** The whole app, opened at a path, on canned answers and a fake socket. */
export const renderApp = (
  path: string,
  options: Options = {},
): Promise<Rendered> =>
  start(
    <RootNavigator
      initialState={getStateFromPath(path, createLinking().config)}
    />,
    options,
  );

const Stack = createNativeStackNavigator();

const Host = ({children}: {children: ReactElement}) => {
  accountApi.useMeQuery();
  return (
    <NavigationContainer>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="Part">{() => children}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
};

/** One component as a screen of its own, with the store, theme and stand-ins around it. */
export const renderPart = (
  ui: ReactElement,
  options: Options = {},
): Promise<Rendered> => start(<Host>{ui}</Host>, options);
