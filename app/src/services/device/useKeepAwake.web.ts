import {useEffect} from 'react';

/** Does nothing on plain HTTP, where browsers offer no wake lock. */
export const useKeepAwake = (enabled: boolean = true): void => {
  useEffect(() => {
    if (!enabled || !('wakeLock' in navigator)) {
      return;
    }
    let lock: Promise<WakeLockSentinel | null> | undefined;
    // A hidden page loses its lock, and a low battery may refuse one.
    const acquire = (): void => {
      if (!document.hidden) {
        lock = navigator.wakeLock.request('screen').catch(() => null);
      }
    };
    acquire();
    document.addEventListener('visibilitychange', acquire);
    return () => {
      document.removeEventListener('visibilitychange', acquire);
      lock?.then(held => held?.release());
    };
  }, [enabled]);
};
