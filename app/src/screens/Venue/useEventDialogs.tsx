import type {VenueEvent} from '@live-requests/domain/events/schemas';
import type {Venue} from '@live-requests/domain/venues/schemas';
import {useState, type ReactElement} from 'react';
import {Dialog} from '../../components/overlays/Dialog';
import {EndEvent} from './EndEvent';
import {EventForm} from './EventForm';
import {JoinPoster} from './JoinPoster';

export type EventDialog =
  | {kind: 'form'; event?: VenueEvent}
  | {kind: 'code' | 'end'; event: VenueEvent};

/** Held above the list, whose rows are recycled and so keep no state. */
export const useEventDialogs = (
  venue: Venue,
): {open: (dialog: EventDialog) => void; dialogs: ReactElement} => {
  const [shown, open] = useState<EventDialog | null>(null);
  const close = () => open(null);
  const dialogs = (
    <>
      {shown?.kind === 'form' && (
        <EventForm venue={venue} event={shown.event} onClose={close} />
      )}
      {shown?.kind === 'end' && (
        <EndEvent event={shown.event} onClose={close} />
      )}
      {shown?.kind === 'code' && (
        <Dialog
          visible
          title={shown.event.title}
          cancelLabel="Done"
          onClose={close}>
          <JoinPoster event={shown.event} />
        </Dialog>
      )}
    </>
  );
  return {open, dialogs};
};
