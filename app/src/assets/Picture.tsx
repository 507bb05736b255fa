import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import {brand} from '../constants/palettes';
import {useTheme} from '../hooks/useTheme';
import {pictures, type PictureName} from './pictures';

type Props = {name: PictureName; size?: number};

export const Picture = ({name, size = 120}: Props): ReactElement => {
  const {colors, scheme} = useTheme();
  const {body, accent, lines} = pictures[name];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Path
          fill={colors.iconTile}
          d="M64 8c28 1 50 20 50 49 0 31-21 56-54 55C29 111 6 93 7 63 8 30 33 7 64 8Z"
        />
        <G strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
          <Path stroke={colors.brand} d="M103 15v10M98 20h10M13 93v6M10 96h6" />
          <G stroke={scheme === 'dark' ? brand.cream : brand.ink}>
            <Path fill={colors.card} d={body} />
            <Path fill={colors.brand} d={accent} />
            <Path fill="none" d={lines} />
          </G>
        </G>
      </Svg>
    </View>
  );
};
