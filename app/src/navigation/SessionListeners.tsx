import {Suspense, useEffect, type ReactElement} from 'react';
import {useMeQuery, useServerInfoQuery} from '../api/account';
import {useJoinedEventsQuery} from '../api/events';
import {showToast} from '../components/feedback/showToast';
import {ErrorBoundary} from '../screens/Problem/ErrorBoundary';
import {push} from '../services/push';
import {listeners} from './registry';

/** Mounted while someone is signed in. What it subscribes to is always there offline. */
export const SessionListeners = (): ReactElement => {
  useMeQuery();
  useServerInfoQuery();
  useJoinedEventsQuery();
  useEffect(
    () => push.onMessage(({title, body}) => showToast({title, detail: body})),
    [],
  );
  return (
    <>
      {listeners.map((Listener, index) => (
        <ErrorBoundary key={index}>
          <Suspense>
            <Listener />
          </Suspense>
        </ErrorBoundary>
      ))}
    </>
  );
};
