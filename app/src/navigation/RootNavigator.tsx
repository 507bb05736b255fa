import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useState, type ReactElement} from 'react';
import {palettes} from '../constants/palettes';
import {useAppSelector} from '../hooks/useStore';
import {selectSignedIn} from '../store/sessionSlice';
import {createLinking} from './linking';
import {screens} from './registry';
import {ScreenFrame} from './ScreenFrame';
import {SessionListeners} from './SessionListeners';
import type {RootParams} from './types';

type Props = {initialState?: InitialState};

const Stack = createNativeStackNavigator<RootParams>();

const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: palettes.light.brand,
    background: palettes.light.page,
  },
};

const documentTitle = {
  formatter: (options?: {title?: string}): string =>
    [options?.title, 'Live Requests'].filter(Boolean).join(' · '),
};

const routes = screens.map(([name, {component, title, path, ...frame}]) => (
  <Stack.Screen
    key={name}
    name={name}
    component={component}
    options={{title}}
    layout={({children}) => <ScreenFrame {...frame}>{children}</ScreenFrame>}
  />
));

export const RootNavigator = ({initialState}: Props): ReactElement => {
  const [linking] = useState(createLinking);
  const navigation = useNavigationContainerRef();
  const signedIn = useAppSelector(selectSignedIn);
  const leftOnPurpose = useAppSelector(({session}) => session.leftOnPurpose);

  // An expired session keeps its place; the next person after a sign-out starts afresh.
  useEffect(() => {
    if (leftOnPurpose) {
      navigation.reset({routes: [{name: 'Start'}]});
    }
  }, [leftOnPurpose, navigation]);

  return (
    <NavigationContainer
      ref={navigation}
      linking={linking}
      theme={theme}
      documentTitle={documentTitle}
      initialState={initialState}>
      <Stack.Navigator
        initialRouteName="Start"
        screenOptions={{headerShown: false}}>
        {routes}
      </Stack.Navigator>
      {signedIn && <SessionListeners />}
    </NavigationContainer>
  );
};
