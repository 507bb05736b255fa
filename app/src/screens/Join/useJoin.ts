import {useState} from 'react';
import {useJoinEventMutation} from '../../api/events';
import {useSend, type SendState} from '../../hooks/useSend';

export interface Joining extends SendState {
  /** Why the code was refused, for under the boxes. */
  problem?: string;
  join(code: string): void;
  retry(): void;
  clearError(): void;
}

const WORDING: Record<string, (code: string) => string> = {
  not_found: code => `No event has the code ${code}. Check it and try again.`,
  closed: () => "This event isn't live. It has ended or hasn't started yet.",
};

export const useJoin = (
  onJoined: (eventId: string) => void,
  onRefused: () => void,
): Joining => {
  const [joinEvent] = useJoinEventMutation();
  const [lastCode, setLastCode] = useState('');
  const {send, ...state} = useSend((code: string) => joinEvent(code), {
    onSuccess: ({event}) => onJoined(event.id),
    onError: ({reason}) => (reason in WORDING ? onRefused() : undefined),
  });
  const {error} = state;
  return {
    ...state,
    problem: error
      ? (WORDING[error.reason]?.(lastCode) ?? error.message)
      : undefined,
    join(code) {
      setLastCode(code);
      void send(code);
    },
    retry: () => send(lastCode),
  };
};
