import type {ReactElement} from 'react';
import {Dialog, type DialogProps} from './Dialog';

type Props = Omit<DialogProps, 'action' | 'children'> & {
  /** Names the act, as in "End event". */
  confirmLabel: string;
  onConfirm: () => void;
  destructive?: boolean;
  busy?: boolean;
};

export const ConfirmDialog = ({
  confirmLabel,
  onConfirm,
  destructive,
  busy,
  ...rest
}: Props): ReactElement => (
  <Dialog
    action={{
      label: confirmLabel,
      onPress: onConfirm,
      variant: destructive ? 'danger' : 'primary',
      busy,
    }}
    {...rest}
  />
);
