import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {Animated, Easing, Platform} from 'react-native';
import {useReducedMotion} from '../../hooks/useReducedMotion';

type Props = PropsWithChildren<{
  /** Pass false for rows that were already there, so scrolling stays still. */
  fresh?: boolean;
  /** In a recycled row, the item's id: it drops in again when this changes. */
  id?: string;
}>;

export const DropIn = ({fresh = true, id, children}: Props): ReactElement => {
  const moves = !useReducedMotion() && fresh;
  const [progress] = useState(() => new Animated.Value(moves ? 0 : 1));

  useEffect(() => {
    progress.setValue(moves ? 0 : 1);
    if (!moves) {
      return;
    }
    const drop = Animated.timing(progress, {
      toValue: 1,
      duration: 260,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    drop.start();
    return drop.stop;
  }, [id, moves, progress]);

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [-12, 0],
  });
  return (
    <Animated.View style={{opacity: progress, transform: [{translateY}]}}>
      {children}
    </Animated.View>
  );
};
