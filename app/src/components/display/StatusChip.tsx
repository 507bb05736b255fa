import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, space} from '../../constants/metrics';
import type {Tone} from '../../constants/palettes';
import {useTheme} from '../../hooks/useTheme';
import type {IconComponent} from '../theme/primitives';
import {Text} from './Text';

type Props = {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  /** A leading dot, for things happening now. */
  dot?: boolean;
};

export const StatusChip = ({
  label,
  tone = 'neutral',
  icon: Icon,
  dot,
}: Props): ReactElement => {
  const {text, fill} = useTheme().colors.tones[tone];
  return (
    // The outer row keeps the chip from stretching inside a column.
    <View style={styles.hug}>
      <View style={[styles.chip, {backgroundColor: fill}]}>
        {dot && <View style={[styles.dot, {backgroundColor: text}]} />}
        {Icon && <Icon size={14} color={text} />}
        <Text variant="tag" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  hug: {flexDirection: 'row', maxWidth: '100%'},
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.dialog,
  },
  dot: {width: 6, height: 6, borderRadius: radius.round},
  label: {flexShrink: 1},
});
