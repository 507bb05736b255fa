import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius} from '../../constants/metrics';
import type {Tone} from '../../constants/palettes';
import {useTheme} from '../../hooks/useTheme';
import type {IconComponent} from '../theme/primitives';

type Props = {icon: IconComponent; size?: number; tone?: Tone};

export const IconTile = ({
  icon: Icon,
  size = 40,
  tone = 'brand',
}: Props): ReactElement => {
  const {text, fill} = useTheme().colors.tones[tone];
  return (
    <View
      aria-hidden
      style={[styles.tile, {width: size, height: size, backgroundColor: fill}]}>
      <Icon size={size / 2} color={text} strokeWidth={1.75} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
});
