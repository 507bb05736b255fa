import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {useCallback, type ReactElement, type Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {space, type Space} from '../../constants/metrics';
import {Column} from './Column';
import {PullToRefresh} from './PullToRefresh';

type Props<Item> = Pick<
  FlashListProps<Item>,
  | 'extraData'
  | 'getItemType'
  | 'maintainVisibleContentPosition'
  | 'onEndReached'
  | 'onStartReached'
  | 'onScrollBeginDrag'
  | 'onScrollEndDrag'
  | 'testID'
> & {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Rows are recycled, so a row must not keep state about its item. */
  renderRow: (item: Item, index: number) => ReactElement;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  /** Shown when there are no items: a loading, error or empty state. */
  empty?: ReactElement | null;
  gap?: Space;
  onRefresh?: () => unknown;
  ref?: Ref<FlashListRef<Item>>;
};

// New rows at the top should come into view; chat passes its own setting.
const unanchored = {disabled: true};

/** A long list in the screen's column. Put it in a `Screen` of `bare` layout. */
export const VirtualList = <Item,>({
  items,
  keyOf,
  renderRow,
  header,
  footer,
  empty,
  gap = 'md',
  onRefresh,
  ...rest
}: Props<Item>): ReactElement => {
  const renderItem = useCallback(
    ({item, index}: {item: Item; index: number}) => (
      <Column style={{paddingBottom: space[gap]}}>
        {renderRow(item, index)}
      </Column>
    ),
    [gap, renderRow],
  );
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={renderItem}
      ListHeaderComponent={
        <View style={styles.top}>
          {header && <Column style={styles.block}>{header}</Column>}
        </View>
      }
      ListEmptyComponent={empty && <Column>{empty}</Column>}
      ListFooterComponent={<Column style={styles.block}>{footer}</Column>}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={unanchored}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  top: {paddingTop: space.lg},
  block: {gap: space.lg, paddingBottom: space.md},
});
