import type {
  ServerFrame,
  ServerFrames,
} from '@live-requests/domain/live/frames';
import type {AppStore} from '../store/createStore';
import {api} from './base';

export type FrameType = keyof ServerFrames;
export type FrameStore = Pick<AppStore, 'dispatch' | 'getState'>;
export type FrameHandler<Type extends FrameType> = (
  data: ServerFrames[Type],
  store: FrameStore,
) => void;

type Listener = (frame: ServerFrame, store: FrameStore) => void;
type Tag = string | {type: string; id?: string};

const listeners = new Set<Listener>();

/** Hears every frame of one type. Returns its own removal. */
export const onFrame = <Type extends FrameType>(
  type: Type,
  handler: FrameHandler<Type>,
): (() => void) => {
  const listener: Listener = (frame, store) => {
    if (frame.type === type) {
      handler(frame.data as ServerFrames[Type], store);
    }
  };
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
};

/** On each frame of one type, refetches whatever provides the tags that `tagsOf` names. */
export const refetchOn = <Type extends FrameType>(
  type: Type,
  tagsOf: (data: ServerFrames[Type]) => Tag[],
): (() => void) =>
  onFrame(type, (data, {dispatch}) => {
    // Features add tag types that the base api's own type cannot know.
    dispatch(api.util.invalidateTags(tagsOf(data) as never[]));
  });

export const deliverFrame = (frame: ServerFrame, store: FrameStore): void =>
  listeners.forEach(listener => listener(frame, store));
