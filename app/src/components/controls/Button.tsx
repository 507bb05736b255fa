import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {radius, shadows, sizes, space} from '../../constants/metrics';
import type {Palette} from '../../constants/palettes';
import {themedStyles, useTheme} from '../../hooks/useTheme';
import {Text} from '../display/Text';
import {Spinner, type IconComponent} from '../theme/primitives';
import {Touchable} from './Touchable';

const labelColors = {
  primary: 'onBrand',
  outline: 'brandText',
  quiet: 'heading',
  dashed: 'brandText',
  link: 'brandText',
  pay: 'onPay',
  danger: 'onDanger',
} as const satisfies Record<string, keyof Palette>;

export type ButtonVariant = keyof typeof labelColors;

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconComponent;
  /** 44 high with smaller type, for rows and cards. */
  compact?: boolean;
  /** Shares a row's width with its siblings. */
  grow?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** Read out in place of the label, as in "Play Levitating". */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  compact,
  grow,
  busy,
  disabled,
  spokenLabel = label,
  style,
  testID,
}: Props): ReactElement => {
  const color = useTheme().colors[labelColors[variant]];
  const variants = useVariants();
  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : onPress}
      testID={testID}
      style={[
        styles.button,
        compact && styles.compact,
        variants[variant],
        variant === 'primary' && !compact && !disabled && styles.glow,
        grow && styles.grow,
        style,
      ]}>
      {busy ? (
        <Spinner aria-label="Working" color={color} />
      ) : (
        Icon && <Icon size={compact ? 18 : sizes.icon} color={color} />
      )}
      <Text
        variant={compact ? 'smallStrong' : 'strong'}
        centered
        style={[styles.label, {color}]}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  compact: {minHeight: sizes.target, paddingHorizontal: space.md, gap: 6},
  grow: {flex: 1},
  glow: {boxShadow: shadows.glow},
  label: {flexShrink: 1},
});

const useVariants = themedStyles(colors => ({
  primary: {backgroundColor: colors.brand},
  outline: {borderWidth: 1.5, borderColor: colors.brand},
  quiet: {backgroundColor: colors.quiet},
  dashed: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.brand,
    backgroundColor: colors.selected,
  },
  link: {minHeight: sizes.target, paddingHorizontal: space.sm},
  pay: {backgroundColor: colors.pay},
  danger: {backgroundColor: colors.danger},
}));
