import {useEffect, useRef} from 'react';
import {onFrame, type FrameHandler, type FrameType} from '../api/frames';

/** Hears one type of frame while mounted. The handler may change on every render. */
export const useFrame = <Type extends FrameType>(
  type: Type,
  handler: FrameHandler<Type>,
): void => {
  const latest = useRef(handler);
  latest.current = handler;
  useEffect(
    () => onFrame(type, (data, store) => latest.current(data, store)),
    [type],
  );
};
