import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radius, sizes} from '../../constants/metrics';
import type {Palette} from '../../constants/palettes';
import {themedStyles, useTheme} from '../../hooks/useTheme';
import type {IconComponent} from '../theme/primitives';
import {Touchable} from './Touchable';

const iconColors = {
  plain: 'heading',
  ring: 'heading',
  tinted: 'brandText',
  outline: 'brandText',
  filled: 'onBrand',
  onBrand: 'onBrand',
  danger: 'danger',
} as const satisfies Record<string, keyof Palette>;

type Props = {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  /** `onBrand` is for the orange home header. */
  variant?: keyof typeof iconColors;
  disabled?: boolean;
  testID?: string;
};

export const IconButton = ({
  icon: Icon,
  label,
  variant = 'plain',
  ...rest
}: Props): ReactElement => {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={styles.target} {...rest}>
      <View style={[styles.disc, styles[variant]]}>
        <Icon size={sizes.icon} color={colors[iconColors[variant]]} />
      </View>
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  plain: {},
  danger: {},
  ring: {
    borderWidth: 1,
    borderColor: colors.warmEdge,
    backgroundColor: colors.card,
  },
  tinted: {backgroundColor: colors.iconTile},
  outline: {borderWidth: 1.5, borderColor: colors.brand},
  filled: {backgroundColor: colors.brand},
  onBrand: {backgroundColor: colors.brandVeil},
}));
