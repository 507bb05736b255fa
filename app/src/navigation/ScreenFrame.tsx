import {useIsFocused} from '@react-navigation/native';
import {Suspense, type PropsWithChildren, type ReactElement} from 'react';
import {ScreenNoticeContext} from '../components/layout/screenContexts';
import {useAppSelector} from '../hooks/useStore';
import {SchemeContext} from '../hooks/useTheme';
import {ErrorBoundary} from '../screens/Problem/ErrorBoundary';
import {Recovery} from '../screens/Problem/Recovery';
import {Waiting} from '../screens/Start/Waiting';
import {Welcome} from '../screens/Welcome/Welcome';
import {selectSignedIn} from '../store/sessionSlice';
import {AppNotice} from './AppNotice';
import type {ScreenEntry} from './types';

type Props = PropsWithChildren<
  Pick<ScreenEntry<object>, 'open' | 'dark' | 'quiet'>
>;

const notice = <AppNotice />;

/**
 * Around every screen. Signing in happens in the screen's own place, so a link
 * keeps its address through the age gate, sign-up and any reload.
 */
export const ScreenFrame = ({
  open,
  dark,
  quiet,
  children,
}: Props): ReactElement => {
  const focused = useIsFocused();
  const admitted = useAppSelector(selectSignedIn) || open;
  return (
    <SchemeContext value={dark && admitted ? 'dark' : 'light'}>
      <ScreenNoticeContext value={focused && !quiet ? notice : null}>
        <ErrorBoundary fallback={Recovery}>
          <Suspense fallback={<Waiting />}>
            {admitted ? children : focused && <Welcome />}
          </Suspense>
        </ErrorBoundary>
      </ScreenNoticeContext>
    </SchemeContext>
  );
};
