import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radius} from '../../constants/metrics';
import {themedStyles} from '../../hooks/useTheme';

type Props = {
  label: string;
  /** From 0 to 1. */
  value: number;
};

export const ProgressBar = ({label, value}: Props): ReactElement => {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(value || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.bar, {width: `${percent}%`}]} />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  track: {height: 8, borderRadius: radius.round, backgroundColor: colors.quiet},
  bar: {flex: 1, borderRadius: radius.round, backgroundColor: colors.brand},
}));
