import {
  eventInput,
  type VenueEvent,
} from '@live-requests/domain/events/schemas';
import {
  HOUR,
  instantAt,
  MINUTE,
  toIso,
  wallClock,
} from '@live-requests/domain/time';
import type {Venue} from '@live-requests/domain/venues/schemas';
import {useState, type ReactElement} from 'react';
import {Controller} from 'react-hook-form';
import {useCreateEventMutation, useEditEventMutation} from '../../api/manage';
import {ControlledField} from '../../components/controls/ControlledField';
import {DateField} from '../../components/device/DateField';
import {Dialog} from '../../components/overlays/Dialog';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useServerNow} from '../../hooks/useServerNow';
import {useSubmit} from '../../hooks/useSubmit';

type Props = {venue: Venue; event?: VenueEvent; onClose: () => void};

const USUAL_LENGTH = 6 * HOUR;
const TIMES = [
  ['startsAt', 'Starts'],
  ['endsAt', 'Ends'],
] as const;

/** Creates a draft, or edits the given event. Times are typed on the venue's clock. */
export const EventForm = ({
  venue: {id: venueId, timeZone},
  event,
  onClose,
}: Props): ReactElement => {
  const [createEvent] = useCreateEventMutation();
  const [editEvent] = useEditEventMutation();
  const now = Math.floor(useServerNow(MINUTE) / MINUTE) * MINUTE;
  const form = useSchemaForm(eventInput, {
    title: event?.title ?? '',
    startsAt: event?.startsAt ?? toIso(now),
    endsAt: event?.endsAt ?? toIso(now + USUAL_LENGTH),
  });
  // Kept as typed, since a half-typed year has no instant to come back from.
  const [walls, setWalls] = useState(() => ({
    startsAt: wallClock(Date.parse(form.getValues('startsAt')), timeZone),
    endsAt: wallClock(Date.parse(form.getValues('endsAt')), timeZone),
  }));
  const toInstant = (wall: string): string =>
    Date.parse(`${wall}:00Z`) > 0 ? toIso(instantAt(wall, timeZone)) : '';
  const saving = useSubmit(
    form,
    (values, key) =>
      event
        ? editEvent({...values, eventId: event.id})
        : createEvent({...values, venueId, key}),
    {onSuccess: onClose},
  );

  return (
    <Dialog
      visible
      title={event ? 'Edit event' : 'New event'}
      message={`Times are in ${timeZone}.`}
      error={saving.error?.message}
      onClose={onClose}
      action={{
        label: saving.canRetry ? 'Retry' : 'Save',
        busy: saving.sending,
        disabled: saving.offline,
        onPress: saving.submit,
      }}>
      <ControlledField
        control={form.control}
        name="title"
        label="Title"
        autoCapitalize="words"
        onSubmitEditing={saving.submit}
      />
      {TIMES.map(([name, label]) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          render={({field, fieldState}) => (
            <DateField
              mode="datetime"
              label={label}
              value={walls[name]}
              error={fieldState.error?.message}
              onChange={wall => {
                setWalls({...walls, [name]: wall});
                field.onChange(toInstant(wall));
              }}
            />
          )}
        />
      ))}
    </Dialog>
  );
};
