import type {ReactElement} from 'react';
import {LoadingState} from '../../components/feedback/LoadingState';
import {Screen} from '../../components/layout/Screen';

export const Waiting = (): ReactElement => (
  <Screen>
    <LoadingState />
  </Screen>
);
