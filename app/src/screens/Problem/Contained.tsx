import {Suspense, type PropsWithChildren, type ReactElement} from 'react';
import {LoadingState} from '../../components/feedback/LoadingState';
import {ErrorBoundary} from './ErrorBoundary';
import {Recovery} from './Recovery';

/** A lazily loaded part of a screen, whose wait or crash leaves the rest alone. */
export const Contained = ({children}: PropsWithChildren): ReactElement => (
  <ErrorBoundary fallback={Recovery}>
    <Suspense fallback={<LoadingState />}>{children}</Suspense>
  </ErrorBoundary>
);
