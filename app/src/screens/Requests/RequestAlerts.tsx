import {useRef} from 'react';
import {useFrame} from '../../hooks/useFrame';
import {push, type PushMessage} from '../../services/push';
import {refundAlert, requestAlert} from './alerts';

/** Tells guests what became of their songs, wherever they are in the app. */
export const RequestAlerts = (): null => {
  // A row is sent again on every change, such as a new supporter.
  const told = useRef(new Map<string, string | undefined>());
  const tell = (id: string, message: PushMessage | null): void => {
    if (message && told.current.get(id) !== message.title) {
      void push.fire(message);
    }
    told.current.set(id, message?.title);
  };

  useFrame('mine:update', ({request, payment}) => {
    if (request) {
      tell(request.id, requestAlert(request));
    }
    if (payment) {
      tell(payment.id, refundAlert(payment));
    }
  });
  return null;
};
