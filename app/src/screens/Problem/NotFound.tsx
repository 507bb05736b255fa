import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import type {ScreenProps} from '../../navigation/types';

export const NotFound = ({
  navigation,
}: ScreenProps<'NotFound'>): ReactElement => (
  <Screen>
    <EmptyState
      picture="search"
      title="There's nothing here"
      hint="The link may be mistyped or out of date.">
      <Button label="Go to Home" onPress={() => navigation.replace('Home')} />
    </EmptyState>
  </Screen>
);
