import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {useEffect} from 'react';

// The system has one flag, and screens in a stack overlap.
let holders = 0;

export const useKeepAwake = (enabled: boolean = true): void => {
  useEffect(() => {
    if (!enabled) {
      return;
    }
    holders += 1;
    activateKeepAwake();
    return () => {
      holders -= 1;
      if (holders === 0) {
        deactivateKeepAwake();
      }
    };
  }, [enabled]);
};
