import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {radius, space} from '../../constants/metrics';
import {themedStyles} from '../../hooks/useTheme';
import {Text} from '../display/Text';
import {Touchable} from './Touchable';

export type TabItem<Key extends string> = {
  key: Key;
  label: string;
  count?: number;
};

type Props<Key extends string> = {
  tabs: readonly TabItem<Key>[];
  value: Key;
  onChange: (key: Key) => void;
  /** `segmented` switches views of one list; `underline` switches lists. */
  variant?: 'segmented' | 'underline';
};

export const Tabs = <Key extends string>({
  tabs,
  value,
  onChange,
  variant = 'segmented',
}: Props<Key>): ReactElement => {
  const styles = useStyles();
  const activeTone = variant === 'segmented' ? 'onBrand' : 'brand';
  return (
    // Scrolls sideways only when large text or long labels overflow.
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.track, styles[`${variant}Track`]]}
      contentContainerStyle={[styles.tabs, styles[`${variant}Tabs`]]}>
      {tabs.map(({key, label, count}) => (
        <Touchable
          key={key}
          role="tab"
          aria-selected={key === value}
          aria-label={count ? `${label}, ${count}` : label}
          onPress={() => onChange(key)}
          style={[
            styles.tab,
            styles[`${variant}Tab`],
            key === value && styles[`${variant}Active`],
          ]}>
          <Text
            variant="smallStrong"
            tone={key === value ? activeTone : 'muted'}>
            {label}
          </Text>
          {count ? (
            <Text variant="tag" tone="brand" centered style={styles.count}>
              {count}
            </Text>
          ) : null}
        </Touchable>
      ))}
    </ScrollView>
  );
};

const useStyles = themedStyles(colors => ({
  track: {flexGrow: 0, flexShrink: 0},
  tabs: {flexGrow: 1},
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
  },
  count: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: space.xxs,
    overflow: 'hidden',
    borderRadius: 10,
    backgroundColor: colors.iconTile,
  },
  segmentedTrack: {
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.cardEdge,
    backgroundColor: colors.card,
  },
  segmentedTabs: {padding: 3},
  segmentedTab: {borderRadius: radius.button},
  segmentedActive: {backgroundColor: colors.brand},
  underlineTrack: {borderBottomWidth: 1, borderColor: colors.divider},
  underlineTabs: {},
  underlineTab: {
    minHeight: 48,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  underlineActive: {borderColor: colors.brand},
}));
