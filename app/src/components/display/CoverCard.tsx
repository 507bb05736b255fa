import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {CoverArt} from '../../assets/CoverArt';
import {radius, space} from '../../constants/metrics';
import {brand} from '../../constants/palettes';
import {Touchable} from '../controls/Touchable';
import {Stack} from '../layout/Stack';
import {Text} from './Text';

type Props = {
  /** Picks the artwork; the event's id keeps it the same everywhere. */
  seed: string;
  title: string;
  when: string;
  place: string;
  /** At the top left, such as a status chip. */
  badge?: ReactNode;
  onPress: () => void;
};

export const CoverCard = memo(
  ({seed, title, when, place, badge, onPress}: Props) => {
    return (
      <Touchable onPress={onPress} style={styles.card}>
        <CoverArt seed={seed} />
        <View>{badge}</View>
        <Stack gap="xxs">
          <Text variant="heading" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <Text variant="label" style={styles.detail}>
            {when}
          </Text>
          <Text variant="small" numberOfLines={1} style={styles.detail}>
            {place}
          </Text>
        </Stack>
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  card: {
    minHeight: 200,
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: space.xl,
    padding: space.lg + 2,
    overflow: 'hidden',
    borderRadius: radius.feature,
    backgroundColor: brand.night,
  },
  title: {color: brand.white},
  detail: {color: brand.cream},
});
