import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {useTheme} from '../hooks/useTheme';

/** Flat peach shapes running off two corners of their parent. */
export const Blobs = (): ReactElement => {
  const {colors} = useTheme();
  const {width, height} = useWindowDimensions();
  const size = Math.min(width * 0.85, height * 0.7);
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={styles.top}>
        <Path
          fill={colors.blob}
          d="M14 0c-3 20 10 30 26 33s20 14 25 28 22 20 35 15V0Z"
        />
        <Path fill={colors.blobDeep} d="M56 0c0 14 9 18 19 21s13 16 25 17V0Z" />
        <Circle cx={5} cy={10} r={2.5} fill={colors.brand} />
      </Svg>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={styles.foot}>
        <Path
          fill={colors.blob}
          d="M0 34c16-6 29 4 33 19s15 19 29 21 23 12 21 26H0Z"
        />
        <Path fill={colors.blobDeep} d="M0 68c12-2 17 6 21 14s17 6 20 18H0Z" />
        <Circle cx={94} cy={90} r={4} fill={colors.blobDeep} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  backdrop: {position: 'absolute', inset: 0, pointerEvents: 'none'},
  top: {position: 'absolute', top: 0, right: 0},
  foot: {position: 'absolute', bottom: 0, left: 0},
});
