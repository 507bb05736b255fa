import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';
import {space, type Space} from '../../constants/metrics';

export type StackProps = ViewProps & {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
};

/** Children from top to bottom, a token apart. */
export const Stack = ({
  gap = 'md',
  align,
  justify,
  grow,
  style,
  ...rest
}: StackProps): ReactElement => (
  <View
    style={[
      {gap: space[gap], alignItems: align, justifyContent: justify},
      grow && styles.grow,
      style,
    ]}
    {...rest}
  />
);

const styles = StyleSheet.create({grow: {flex: 1}});
