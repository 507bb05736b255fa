import {
  Children,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../constants/metrics';
import {useWidthClass, type WidthClass} from '../../hooks/useWidthClass';

type Props = PropsWithChildren<{columns?: Record<WidthClass, number>}>;

const tileColumns = {phone: 2, foldable: 3, tablet: 3};

export const TileGrid = ({
  columns = tileColumns,
  children,
}: Props): ReactElement => {
  const width = `${100 / columns[useWidthClass()]}%` as const;
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(tile => (
          <View key={tile.key} style={[styles.cell, {width}]}>
            {tile}
          </View>
        ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2},
  cell: {padding: space.md / 2},
});
