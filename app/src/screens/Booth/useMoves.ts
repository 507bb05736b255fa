import {useCallback, useRef, useState} from 'react';
import {boothApi, type BoothMove} from '../../api/booth';
import {useAction} from '../../hooks/useAction';
import {useAppDispatch} from '../../hooks/useStore';

const UNDO_MS = 5000;

/** What is happening to a request: waiting out its undo time, or on its way to the server. */
export type Progress = 'skip' | 'reject' | 'sending';

export interface Moves {
  progress: Readonly<Record<string, Progress | undefined>>;
  move(move: BoothMove): void;
  undo(requestId: string): void;
}

/** A waiting Skip or Reject is still sent if the DJ leaves the screen. */
export const useMoves = (): Moves => {
  const dispatch = useAppDispatch();
  const act = useAction();
  const [progress, setProgress] = useState<Moves['progress']>({});
  const timers = useRef(new Map<string, ReturnType<typeof setTimeout>>());
  // State would lag behind the second tap of a double tap.
  const sending = useRef(new Set<string>());

  const mark = useCallback((requestId: string, next?: Progress) => {
    clearTimeout(timers.current.get(requestId));
    timers.current.delete(requestId);
    setProgress(old => ({...old, [requestId]: next}));
  }, []);

  const move = useCallback(
    (next: BoothMove) => {
      const {requestId, action} = next;
      const send = async (): Promise<void> => {
        sending.current.add(requestId);
        mark(requestId, 'sending');
        await act(
          dispatch(
            boothApi.endpoints.moveRequest.initiate(next, {track: false}),
          ),
        );
        sending.current.delete(requestId);
        mark(requestId);
      };
      if (sending.current.has(requestId)) {
        return;
      }
      if (action === 'skip' || action === 'reject') {
        mark(requestId, action);
        timers.current.set(requestId, setTimeout(send, UNDO_MS));
      } else {
        void send();
      }
    },
    [act, dispatch, mark],
  );

  return {progress, move, undo: mark};
};
