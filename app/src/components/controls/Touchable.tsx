import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {sizes} from '../../constants/metrics';
import {PressableBase, type PressableBaseProps} from '../theme/primitives';

type Props = Omit<PressableBaseProps, 'onPress'> & {onPress?: () => void};

/** The base of every control: a 44 dp target that fades when pressed. */
export const Touchable = ({
  role = 'button',
  style,
  onPress,
  ...rest
}: Props): ReactElement => {
  // Browsers press only real buttons with Space; radios and switches need it too.
  const pressOnSpace = (event: {key?: string; preventDefault: () => void}) => {
    if (event.key === ' ' && role !== 'button' && !rest.disabled) {
      event.preventDefault();
      onPress?.();
    }
  };
  return (
    <PressableBase
      role={role}
      onPress={() => onPress?.()}
      onKeyDown={pressOnSpace}
      style={[styles.target, style]}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  target: {minHeight: sizes.target, minWidth: sizes.target},
});
