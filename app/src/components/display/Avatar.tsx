import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius} from '../../constants/metrics';
import {brand} from '../../constants/palettes';
import {Text} from './Text';

type Props = {name: string; size?: number};

export const Avatar = ({name, size = 40}: Props): ReactElement => {
  // Destructuring reads a whole code point, so an emoji is not cut in half.
  const [initial = '?'] = name.trim();
  return (
    <View aria-hidden style={[styles.disc, {width: size, height: size}]}>
      <Text
        variant="strong"
        tone="onBrand"
        allowFontScaling={false}
        style={{fontSize: size * 0.42, lineHeight: size * 0.6}}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: brand.orange,
  },
});
