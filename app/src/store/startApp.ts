import {persistStore} from 'redux-persist';
import {connectLive} from '../services/live/connectLive';
import type {AppStore} from './createStore';
import {restoreSession} from './session';

/** Loads the saved cache and session, and keeps the store live. Returns the way to stop. */
export const startApp = (store: AppStore): (() => void) => {
  const persistor = persistStore(store, null, () => {
    void store.dispatch(restoreSession());
  });
  let {serial} = store.getState().session;
  const stopWatching = store.subscribe(() => {
    const {session} = store.getState();
    if (session.serial !== serial) {
      serial = session.serial;
      // Saving is throttled, but one person's data must not outlast their session.
      void Promise.resolve().then(persistor.flush);
    }
  });
  const disconnect = connectLive(store);
  return () => {
    stopWatching();
    disconnect();
    void persistor.flush();
    persistor.pause();
  };
};
