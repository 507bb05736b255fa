import {StyledProvider} from '@gluestack-style/react';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {AccessibilityInfo} from 'react-native';
import {gluestackConfig} from '../../constants/gluestack';
import {ReducedMotionContext} from '../../hooks/useReducedMotion';

/** Wraps the whole app once. */
export const ThemeProvider = ({children}: PropsWithChildren): ReactElement => {
  const [reducedMotion, setReducedMotion] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReducedMotion);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setReducedMotion,
    );
    return () => subscription.remove();
  }, []);

  return (
    <StyledProvider config={gluestackConfig}>
      <ReducedMotionContext value={reducedMotion}>
        {children}
      </ReducedMotionContext>
    </StyledProvider>
  );
};
