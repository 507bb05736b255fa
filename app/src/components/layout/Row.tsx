import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Stack, type StackProps} from './Stack';

type Props = StackProps & {wrap?: boolean};

/** Children side by side, a token apart. */
export const Row = ({
  align = 'center',
  wrap,
  style,
  ...rest
}: Props): ReactElement => (
  <Stack
    align={align}
    style={[styles.row, wrap && styles.wrap, style]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
});
