import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {useGoBack} from '../../hooks/useGoBack';
import {useOnline} from '../../hooks/useOnline';
import {reloadPage} from '../../utils/page';
import type {FallbackProps} from './ErrorBoundary';

/** In place of a screen that crashed, or that a browser could not download. */
export const Recovery = ({onReset}: FallbackProps): ReactElement => {
  const online = useOnline();
  const goBack = useGoBack();
  const tryAgain = () => {
    onReset();
    reloadPage();
  };
  return (
    <Screen>
      <EmptyState
        picture={online ? 'problem' : 'offline'}
        title="This screen didn't open"
        hint="Everything you sent or paid for is safe.">
        <Button label="Try again" disabled={!online} onPress={tryAgain} />
        <Button variant="link" label="Go back" onPress={goBack} />
      </EmptyState>
    </Screen>
  );
};
