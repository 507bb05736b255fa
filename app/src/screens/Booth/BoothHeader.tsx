import type {VenueEvent} from '@live-requests/domain/events/schemas';
import type {Venue} from '@live-requests/domain/venues/schemas';
import type {ReactElement} from 'react';
import {useSetIntakeMutation} from '../../api/booth';
import {Button} from '../../components/controls/Button';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {useAction} from '../../hooks/useAction';
import {useGoBack} from '../../hooks/useGoBack';
import type {Slot} from './arrange';
import {BoothMenu} from './BoothMenu';

type Props = {
  venue: Venue;
  event: VenueEvent;
  ranked: readonly Slot[];
  offline: boolean;
};

export const BoothHeader = ({
  venue,
  event,
  ranked,
  offline,
}: Props): ReactElement => {
  const [setIntake, {isLoading}] = useSetIntakeMutation();
  const act = useAction();
  const goBack = useGoBack();
  const open = event.requestsOpen;
  return (
    <InnerHeader
      align="start"
      title="DJ queue"
      subtitle={`${ranked.length} waiting · ${open ? event.title : 'Paused'}`}
      onBack={goBack}
      actions={
        <>
          <Button
            compact
            variant={open ? 'quiet' : 'primary'}
            label={open ? 'Pause' : 'Resume'}
            spokenLabel={open ? 'Pause requests' : 'Resume requests'}
            busy={isLoading}
            disabled={offline}
            onPress={() =>
              act(setIntake({eventId: event.id, requestsOpen: !open}))
            }
          />
          <BoothMenu
            venue={venue}
            event={event}
            ranked={ranked}
            offline={offline}
          />
        </>
      }
    />
  );
};
