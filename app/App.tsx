import type {ReactElement} from 'react';
import {AppProviders} from './src/navigation/AppProviders';
import {RootNavigator} from './src/navigation/RootNavigator';
import {createStore} from './src/store/createStore';

const store = createStore();

const App = (): ReactElement => (
  <AppProviders store={store}>
    <RootNavigator />
  </AppProviders>
);

export default App;
