import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radius, space} from '../../constants/metrics';
import {brand} from '../../constants/palettes';
import {themedStyles} from '../../hooks/useTheme';
import {Captioned} from '../display/Captioned';
import {Touchable} from './Touchable';

type Props = {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

/** The whole row is the switch, so it is easy to hit one-handed. */
export const ToggleRow = ({
  label,
  detail,
  value,
  onChange,
  disabled,
}: Props): ReactElement => {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <Captioned title={label} detail={detail} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  track: {
    width: 50,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.controlEdge,
  },
  trackOn: {alignItems: 'flex-end', backgroundColor: colors.brand},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radius.round,
    backgroundColor: brand.white,
  },
}));
