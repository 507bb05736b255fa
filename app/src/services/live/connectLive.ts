import type {ServerFrame} from '@live-requests/domain/live/frames';
import {AppState} from 'react-native';
import {api} from '../../api/base';
import {OFFLINE} from '../../api/errors';
import {deliverFrame} from '../../api/frames';
import {currentToken} from '../../api/http';
import {
  clockSynced,
  eventFollowed,
  networkChanged,
  socketChanged,
} from '../../store/connection';
import type {AppStore, AppThunk} from '../../store/createStore';
import {endSession} from '../../store/session';
import {handOverReceipts} from '../billing/receipts';
import {watchNetwork} from '../device/network';
import {serverAddress} from '../device/serverAddress';
import {LiveSocket, type KeyedFrame} from './LiveSocket';

let socket: LiveSocket | null = null;

/** Sends a frame that carries a key. Resolves on its `ack`, or rejects with an `ApiError`. */
export const sendFrame = (frame: KeyedFrame): Promise<void> =>
  socket?.send(frame) ?? Promise.reject(OFFLINE);

/** Refetches what is on screen and drops the rest, which may hold text deleted meanwhile. */
const refetchEverything = (): AppThunk => dispatch => {
  // An answer already on its way may have been read before the socket joined.
  for (const running of dispatch(api.util.getRunningQueriesThunk())) {
    void running.then(() => running.refetch());
  }
  dispatch(api.internalActions.onOnline());
};

const openSocket = (store: AppStore, token: string): LiveSocket => {
  const {dispatch} = store;
  /** Undefined until this connection's first `joined`. */
  let room: string | null | undefined;

  const enterRoom = (next: string | null): void => {
    if (room === undefined) {
      dispatch(refetchEverything());
      void handOverReceipts();
    } else {
      dispatch(
        api.util.invalidateTags(
          [room, next].map(id => (id ? {type: 'Event', id} : null)),
        ),
      );
    }
    room = next;
  };

  const onFrame = (frame: ServerFrame): void => {
    if (frame.type === 'joined') {
      dispatch(clockSynced(Date.parse(frame.data.now) - Date.now()));
      enterRoom(frame.data.eventId ?? null);
    }
    deliverFrame(frame, store);
  };

  return new LiveSocket({
    url: `${serverAddress().replace(/^http/, 'ws')}/live`,
    token,
    eventId: store.getState().connection.eventId,
    onFrame,
    onStatus: status => dispatch(socketChanged(status)),
    onConnected: () => (room = undefined),
    onEventRefused: () => dispatch(eventFollowed(null)),
    onSignedOut: () => dispatch(endSession()),
  });
};

/** Keeps one socket for the current session, and tells it what the device is doing. */
export const connectLive = (store: AppStore): (() => void) => {
  let token: string | null = null;

  const replaceSocket = (next: string | null): void => {
    const previous = socket;
    token = next;
    socket = next ? openSocket(store, next) : null;
    previous?.stop();
    socket?.start();
  };

  const stopFollowing = store.subscribe(() => {
    if (token !== currentToken()) {
      replaceSocket(currentToken());
    }
    socket?.follow(store.getState().connection.eventId);
  });

  const stopWatching = watchNetwork(hasNetwork => {
    if (hasNetwork !== store.getState().connection.hasNetwork) {
      store.dispatch(networkChanged(hasNetwork));
      return hasNetwork ? socket?.check() : socket?.reconnect();
    }
  });

  const foreground = AppState.addEventListener('change', state => {
    if (state === 'active') {
      socket?.check();
    }
  });

  return () => {
    stopFollowing();
    stopWatching();
    foreground.remove();
    replaceSocket(null);
  };
};
