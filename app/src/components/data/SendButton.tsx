import type {ComponentProps, ReactElement} from 'react';
import type {SendState} from '../../hooks/useSend';
import {Button} from '../controls/Button';
import {Notice} from '../feedback/Notice';
import {Stack} from '../layout/Stack';

type Props = Omit<ComponentProps<typeof Button>, 'busy'> & {state: SendState};

/** A send's button with its failure above it. It spins, offers Retry, and is off while offline. */
export const SendButton = ({
  state: {sending, offline, error, canRetry},
  label,
  disabled,
  ...button
}: Props): ReactElement => (
  <Stack>
    {error && <Notice tone="danger" title={error.message} />}
    <Button
      {...button}
      label={canRetry ? 'Retry' : label}
      busy={sending}
      disabled={disabled || offline}
    />
  </Stack>
);
