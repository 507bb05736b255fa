import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radius, space} from '../../constants/metrics';
import {themedStyles, useTheme} from '../../hooks/useTheme';
import {Text} from '../display/Text';
import type {IconComponent} from '../theme/primitives';
import {Touchable} from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  /** Leave out for a chip that acts at once, such as a one-tap reason. */
  selected?: boolean;
  /** `checkbox` when several can be on together. */
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
  spokenLabel?: string;
};

export const Chip = ({
  label,
  icon: Icon,
  selected,
  role = 'radio',
  spokenLabel,
  ...rest
}: Props): ReactElement => {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      aria-label={spokenLabel}
      style={styles.target}
      {...rest}>
      <View style={[styles.chip, selected && styles.selected]}>
        {Icon && (
          <Icon size={16} color={selected ? colors.brandText : colors.muted} />
        )}
        <Text
          variant="smallStrong"
          tone={selected ? 'brand' : 'body'}
          style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  target: {
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.dialog,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.dialog,
    borderColor: colors.fieldEdge,
    backgroundColor: colors.card,
  },
  selected: {borderColor: colors.brand, backgroundColor: colors.selected},
  label: {flexShrink: 1},
}));
