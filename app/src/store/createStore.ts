import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {persistReducer} from 'redux-persist';
import {api} from '../api/base';
import {connectionSlice} from './connection';
import {persistence} from './persistence';
import {sessionSlice} from './sessionSlice';

const rootReducer = combineSlices(api, connectionSlice, sessionSlice);
export type RootState = ReturnType<typeof rootReducer>;

const build = () => {
  // Written inline, `persistReducer` would turn the state's type into `any`.
  const reducer = persistReducer<RootState>(persistence, rootReducer);
  return configureStore({
    reducer,
    devTools: __DEV__,
    middleware: defaults =>
      // Both checks walk the whole cache on every frame.
      defaults({immutableCheck: false, serializableCheck: false}).concat(
        api.middleware,
      ),
  });
};

export type AppStore = ReturnType<typeof build>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  unknown,
  UnknownAction
>;

export const createStore = (): AppStore => build();
