import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button, type ButtonVariant} from '../controls/Button';
import {Text} from '../display/Text';
import {Notice} from '../feedback/Notice';
import {Row} from '../layout/Row';
import {Stack} from '../layout/Stack';
import {CenteredPanel} from './CenteredPanel';
import {Overlay} from './Overlay';

export type DialogProps = PropsWithChildren<{
  visible: boolean;
  title: string;
  message?: string;
  /** Why the action failed. It stays in view above the buttons. */
  error?: string;
  onClose: () => void;
  cancelLabel?: string;
  action?: {
    label: string;
    onPress: () => void;
    variant?: ButtonVariant;
    busy?: boolean;
    disabled?: boolean;
  };
}>;

export const Dialog = ({
  visible,
  title,
  message,
  error,
  onClose,
  action,
  cancelLabel = action ? 'Cancel' : 'Close',
  children,
}: DialogProps): ReactElement | null => {
  if (!visible) {
    return null;
  }
  const footer = (
    <Stack>
      {error ? <Notice tone="danger" title={error} /> : null}
      <Row wrap>
        <Button
          variant="quiet"
          label={cancelLabel}
          onPress={onClose}
          style={styles.button}
        />
        {action && <Button {...action} style={styles.button} />}
      </Row>
    </Stack>
  );
  return (
    // A stray tap outside a form must not throw away what was typed.
    <Overlay label={title} onClose={onClose} closeOnScrim={!children}>
      <CenteredPanel footer={footer}>
        <Stack gap="sm">
          <Text variant="heading" level={2}>
            {title}
          </Text>
          {message ? <Text tone="muted">{message}</Text> : null}
        </Stack>
        {children}
      </CenteredPanel>
    </Overlay>
  );
};

const styles = StyleSheet.create({button: {flexGrow: 1, maxWidth: '100%'}});
