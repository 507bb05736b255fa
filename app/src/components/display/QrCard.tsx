import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {radius} from '../../constants/metrics';
import {brand} from '../../constants/palettes';
import {themedStyles} from '../../hooks/useTheme';
import {Text} from './Text';

type Props = {
  /** What scanning gives. */
  value: string;
  /** What a person types when they cannot scan. */
  code?: string;
  /** The name that a screen reader gives the picture. */
  label: string;
  size?: number;
};

/** Dark on white in both palettes, since many cameras miss an inverted code. */
export const QrCard = ({
  value,
  code,
  label,
  size = 200,
}: Props): ReactElement => {
  const {card} = useStyles();
  const quietZone = size / 8;
  return (
    <View style={[card, {padding: quietZone, gap: quietZone * 0.6}]}>
      <View accessible role="img" aria-label={label}>
        <QRCode
          value={value}
          size={size}
          color={brand.night}
          backgroundColor={brand.white}
        />
      </View>
      {code ? (
        <Text
          variant="display"
          centered
          selectable
          allowFontScaling={false}
          style={[
            styles.code,
            {
              fontSize: size * 0.15,
              lineHeight: size * 0.18,
              letterSpacing: size * 0.02,
            },
          ]}>
          {code}
        </Text>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({code: {color: brand.ink}});

const useStyles = themedStyles(colors => ({
  card: {
    alignSelf: 'center',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.feature,
    borderColor: colors.warmEdge,
    backgroundColor: brand.white,
  },
}));
