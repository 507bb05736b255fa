import type {VenueEvent} from '@live-requests/domain/events/schemas';
import type {ReactElement} from 'react';
import {useEditEventMutation} from '../../api/manage';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {useSend} from '../../hooks/useSend';

type Props = {event: VenueEvent; onClose: () => void};

export const EndEvent = ({event, onClose}: Props): ReactElement => {
  const [editEvent] = useEditEventMutation();
  const ending = useSend(
    () => editEvent({eventId: event.id, status: 'ended'}),
    {onSuccess: onClose},
  );
  return (
    <ConfirmDialog
      visible
      destructive
      title={`End ${event.title}?`}
      message="Requests close and boosts on unplayed songs are refunded. It can't go live again."
      confirmLabel="End event"
      busy={ending.sending}
      error={ending.error?.message}
      onConfirm={() => ending.send()}
      onClose={onClose}
    />
  );
};
