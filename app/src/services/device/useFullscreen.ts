import {useEffect} from 'react';
import {StatusBar} from 'react-native';
import SystemNavigationBar from 'react-native-system-navigation-bar';
import type {Fullscreen} from './types';

const setBarsHidden = (hidden: boolean): void => {
  StatusBar.setHidden(hidden);
  // Android refuses while it has no activity; the bars then simply stay.
  SystemNavigationBar.setImmersive('sticky', hidden).catch(() => {});
};

const ALREADY_FULL: Fullscreen = {canEnter: false, enter: () => {}};

/** Hides the system's bars for as long as the screen is mounted. */
export const useFullscreen = (): Fullscreen => {
  useEffect(() => {
    setBarsHidden(true);
    return () => setBarsHidden(false);
  }, []);
  return ALREADY_FULL;
};
