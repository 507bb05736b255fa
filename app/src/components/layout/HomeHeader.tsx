import type {ReactNode, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, space} from '../../constants/metrics';
import {brand} from '../../constants/palettes';
import {Text} from '../display/Text';
import {Column} from './Column';
import {useScreenInsets} from './screenContexts';
import {Stack} from './Stack';

type Props = {
  title: string;
  subtitle?: string;
  /** `IconButton`s of the `onBrand` variant. */
  actions?: ReactNode;
};

export const HomeHeader = ({title, subtitle, actions}: Props): ReactElement => (
  <View style={[styles.band, {paddingTop: useScreenInsets().top}]}>
    <Column style={styles.bar}>
      <Stack grow gap="xxs">
        <Text variant="heading" tone="onBrand" level={1} numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="label" tone="onBrand" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {actions}
    </Column>
  </View>
);

const styles = StyleSheet.create({
  band: {
    borderBottomLeftRadius: radius.dialog,
    borderBottomRightRadius: radius.dialog,
    backgroundColor: brand.orange,
  },
  bar: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.lg,
  },
});
