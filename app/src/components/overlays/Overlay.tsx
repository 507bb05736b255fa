import type {PropsWithChildren, ReactElement} from 'react';
import {KeyboardAvoidingView, Modal, StyleSheet, View} from 'react-native';
import {themedStyles} from '../../hooks/useTheme';

type Props = PropsWithChildren<{
  label: string;
  /** Escape, Android's back button and VoiceOver's scrub all call this. */
  onClose: () => void;
  closeOnScrim: boolean;
}>;

/** A dimmed layer that holds focus and stays above the keyboard. */
export const Overlay = ({
  label,
  onClose,
  closeOnScrim,
  children,
}: Props): ReactElement => {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}>
      <View
        testID="scrim"
        onStartShouldSetResponder={() => closeOnScrim}
        onResponderRelease={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        // Takes the first focus; a button still off screen would be scrolled to.
        tabIndex={-1}
        style={styles.layer}>
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = themedStyles(colors => ({
  scrim: {backgroundColor: colors.scrim},
  layer: {flex: 1, pointerEvents: 'box-none'},
}));
