import {Input, InputField} from '@gluestack-ui/themed/build/components/Input';
import type {ComponentType, Ref, ReactElement} from 'react';
import type {TextInput, TextInputProps, ViewProps} from 'react-native';
import {typography} from '../../constants/typography';
import {themedStyles, useTheme} from '../../hooks/useTheme';

export type BareInputProps = TextInputProps & {ref?: Ref<TextInput>};

type Props = BareInputProps & {invalid?: boolean};

const Frame = Input as unknown as ComponentType<
  ViewProps & {isInvalid?: boolean}
>;
const Field = InputField as unknown as ComponentType<BareInputProps>;

/** Typed text with no edge of its own, for fields and bars to frame. */
export const BareInput = ({invalid, style, ...rest}: Props): ReactElement => {
  const {colors, scheme} = useTheme();
  const styles = useStyles();
  return (
    <Frame isInvalid={invalid} style={styles.frame}>
      <Field
        placeholderTextColor={colors.muted}
        cursorColor={colors.brand}
        keyboardAppearance={scheme}
        style={[styles.text, style]}
        {...rest}
      />
    </Frame>
  );
};

const useStyles = themedStyles(colors => ({
  frame: {flex: 1},
  text: {fontSize: typography.body.fontSize, color: colors.heading},
}));
