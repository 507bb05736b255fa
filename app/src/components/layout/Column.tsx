import {createContext, useContext, type ReactElement} from 'react';
import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';
import {space, widths} from '../../constants/metrics';

export type ColumnWidth = 'column' | 'wide' | 'full';

/** Set by `Screen`, so that its header, content and footer line up. */
export const ColumnWidthContext = createContext<ColumnWidth>('column');

export const useColumnStyle = (): ViewStyle[] => [
  styles.centered,
  styles[useContext(ColumnWidthContext)],
];

/** The screen's centred column, gutters included. */
export const Column = ({style, ...rest}: ViewProps): ReactElement => (
  <View style={[useColumnStyle(), style]} {...rest} />
);

const styles = StyleSheet.create({
  centered: {
    width: '100%',
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
  },
  column: {maxWidth: widths.column},
  wide: {maxWidth: widths.wide},
  full: {},
});
