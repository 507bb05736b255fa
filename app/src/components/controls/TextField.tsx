import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {radius, sizes, space} from '../../constants/metrics';
import {themedStyles} from '../../hooks/useTheme';
import {BareInput, type BareInputProps} from './BareInput';
import {fieldBox} from './fieldBox';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';
import {IconButton} from './IconButton';

export type TextFieldProps = Omit<BareInputProps, 'style' | 'secureTextEntry'> &
  FieldFrameProps & {
    label: string;
    /** Counts characters against this, without cutting off what is typed. */
    limit?: number;
    /** Hides the text, with a button to reveal it. */
    password?: boolean;
    disabled?: boolean;
  };

export const TextField = ({
  label,
  hint,
  error,
  limit,
  password,
  disabled,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement => {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const used = [...(input.value ?? '')].length;

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      counter={limit ? {used, limit} : undefined}>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          Boolean(error) && styles.invalid,
          disabled && styles.disabled,
        ]}>
        <BareInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          invalid={Boolean(error)}
          editable={!disabled}
          secureTextEntry={password && !revealed}
          {...(password && {autoCapitalize: 'none', autoCorrect: false})}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
          {...input}
        />
        {password && (
          <IconButton
            icon={revealed ? EyeOff : Eye}
            label={revealed ? 'Hide password' : 'Show password'}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
};

const useStyles = themedStyles(colors => ({
  ...fieldBox(colors),
  disabled: {backgroundColor: colors.quiet},
  input: {
    minHeight: sizes.field - 2,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
  },
  multiline: {
    minHeight: sizes.field * 2,
    paddingVertical: space.md,
    textAlignVertical: 'top',
  },
}));
