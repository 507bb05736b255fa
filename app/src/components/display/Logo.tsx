import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import {brand} from '../../constants/palettes';
import {Row} from '../layout/Row';
import {Text} from './Text';

type Props = {size?: number; markOnly?: boolean};

/** A speech bubble with a sound wave in it, and the product's name. */
export const Logo = ({size = 40, markOnly}: Props): ReactElement => (
  <Row accessible role="img" aria-label="Live Requests" style={{gap: size / 4}}>
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Path
        fill={brand.orange}
        d="M20 2h24a18 18 0 0 1 18 18v24a18 18 0 0 1-18 18H6a4 4 0 0 1-4-4V20A18 18 0 0 1 20 2Z"
      />
      <Path
        stroke={brand.ink}
        strokeWidth={6}
        strokeLinecap="round"
        d="M17 28v8M27 18v28M37 24v16M47 29v6"
      />
    </Svg>
    {!markOnly && (
      <Text
        variant="heading"
        allowFontScaling={false}
        style={{fontSize: size / 2, lineHeight: size * 0.7}}>
        Live Requests
      </Text>
    )}
  </Row>
);
