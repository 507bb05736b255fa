import {useRef, type Ref, useImperativeHandle, type ReactElement} from 'react';
import {OtpInput, type OtpInputRef} from 'react-native-otp-entry';
import {View} from 'react-native';
import {radius, space} from '../../constants/metrics';
import {typography} from '../../constants/typography';
import {themedStyles, useTheme} from '../../hooks/useTheme';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';

export type CodeBoxesHandle = {clear: () => void; focus: () => void};

type Props = FieldFrameProps & {
  label: string;
  length?: number;
  /** Called with the code in capitals once every box is full. */
  onFilled: (code: string) => void;
  onChange?: (code: string) => void;
  autoFocus?: boolean;
  disabled?: boolean;
  ref?: Ref<CodeBoxesHandle>;
};

export const CodeBoxes = ({
  label,
  hint,
  error,
  length = 6,
  onFilled,
  onChange,
  autoFocus = false,
  disabled,
  ref,
}: Props): ReactElement => {
  const {colors, scheme} = useTheme();
  const styles = useStyles();
  const boxes = useRef<OtpInputRef>(null);
  useImperativeHandle(ref, () => ({
    clear: () => boxes.current?.clear(),
    focus: () => boxes.current?.focus(),
  }));

  // Left alone, the library cuts a pasted "ab3 - 9kq" short and then drops it.
  const accept = (typed: string) =>
    boxes.current?.setValue(typed.toUpperCase().replace(/[^A-Z0-9]/g, ''));

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={styles.frame}>
        <OtpInput
          ref={boxes}
          type="alphanumeric"
          numberOfDigits={length}
          autoFocus={autoFocus}
          disabled={disabled}
          focusColor={colors.brand}
          onTextChange={onChange}
          onFilled={onFilled}
          textProps={{maxFontSizeMultiplier: 1.4}}
          textInputProps={{
            'aria-label': label,
            autoCapitalize: 'characters',
            autoComplete: 'off',
            autoCorrect: false,
            keyboardAppearance: scheme,
            maxLength: undefined,
            onChangeText: accept,
          }}
          theme={{
            containerStyle: styles.boxes,
            pinCodeContainerStyle: error
              ? {...styles.box, ...styles.invalid}
              : styles.box,
            focusedPinCodeContainerStyle: styles.focused,
            pinCodeTextStyle: styles.letter,
          }}
        />
      </View>
    </FieldFrame>
  );
};

const useStyles = themedStyles(colors => ({
  frame: {maxWidth: 400},
  boxes: {gap: space.sm},
  box: {
    flex: 1,
    height: 56,
    borderRadius: radius.button,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.card,
  },
  invalid: {borderColor: colors.danger},
  focused: {borderWidth: 2, backgroundColor: colors.selected},
  letter: {...typography.title, color: colors.heading},
}));
