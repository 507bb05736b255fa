import {useEffect, useState} from 'react';
import {useAppSelector} from './useStore';

/** The server's clock in epoch milliseconds, renewed every `tickMs`. A phone's own may be off. */
export const useServerNow = (tickMs = 15_000): number => {
  const offset = useAppSelector(state => state.connection.clockOffset);
  const [deviceNow, setDeviceNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceNow(Date.now()), tickMs);
    return () => clearInterval(timer);
  }, [tickMs]);
  return deviceNow + offset;
};
