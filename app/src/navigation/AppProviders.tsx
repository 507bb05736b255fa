import {useEffect, type PropsWithChildren, type ReactElement} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {ToastHost} from '../components/feedback/ToastHost';
import {ThemeProvider} from '../components/theme/ThemeProvider';
import {useAppSelector} from '../hooks/useStore';
import type {AppStore} from '../store/createStore';
import {startApp} from '../store/startApp';

type Props = PropsWithChildren<{store: AppStore}>;

const WhenReady = ({children}: PropsWithChildren) =>
  useAppSelector(({session}) => session.ready) && children;

/** Starts the store's services, and shows its children once cache and session are loaded. */
export const AppProviders = ({store, children}: Props): ReactElement => {
  useEffect(() => startApp(store), [store]);
  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <ThemeProvider>
          <WhenReady>{children}</WhenReady>
          <ToastHost />
        </ThemeProvider>
      </SafeAreaProvider>
    </Provider>
  );
};
