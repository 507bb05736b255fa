import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radius, sizes, space} from '../../constants/metrics';
import {themedStyles, useTheme} from '../../hooks/useTheme';
import {Captioned} from '../display/Captioned';
import {Text} from '../display/Text';
import type {IconComponent} from '../theme/primitives';
import {Touchable} from './Touchable';

type Props = {
  title: string;
  detail?: string;
  /** At the right, such as a price. */
  value?: string;
  icon?: IconComponent;
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
};

/** One choice of several. Put them in a `Stack` with the radiogroup role. */
export const OptionCard = ({
  title,
  detail,
  value,
  icon: Icon,
  selected,
  ...rest
}: Props): ReactElement => {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      style={[styles.card, selected && styles.selected]}
      {...rest}>
      <View style={[styles.radio, selected && styles.radioOn]}>
        {selected && <View style={styles.dot} />}
      </View>
      <Captioned title={title} detail={detail} />
      {value ? (
        <Text variant="strong" tone={selected ? 'brand' : 'heading'}>
          {value}
        </Text>
      ) : null}
      {Icon && (
        <Icon
          size={sizes.icon}
          color={selected ? colors.brandText : colors.muted}
        />
      )}
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  card: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1.5,
    borderRadius: radius.button,
    borderColor: colors.cardEdge,
    backgroundColor: colors.card,
  },
  selected: {borderColor: colors.brand, backgroundColor: colors.selected},
  radio: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colors.controlEdge,
  },
  radioOn: {borderColor: colors.brandText},
  dot: {
    width: 10,
    height: 10,
    borderRadius: radius.round,
    backgroundColor: colors.brandText,
  },
}));
