import {useEffect, useSyncExternalStore} from 'react';
import type {Fullscreen} from './types';

const subscribe = (onChange: () => void): (() => void) => {
  document.addEventListener('fullscreenchange', onChange);
  return () => document.removeEventListener('fullscreenchange', onChange);
};

const isWindowed = (): boolean =>
  Boolean(document.fullscreenEnabled) && !document.fullscreenElement;

const enter = (): void => {
  // When refused, `canEnter` stays true and the button stays.
  document.documentElement.requestFullscreen().catch(() => {});
};

const leave = (): void => {
  if (document.fullscreenElement) {
    document.exitFullscreen();
  }
};

export const useFullscreen = (): Fullscreen => {
  useEffect(() => leave, []);
  return {canEnter: useSyncExternalStore(subscribe, isWindowed), enter};
};
