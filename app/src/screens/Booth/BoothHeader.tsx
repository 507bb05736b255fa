import type {VenueEvent} from '@live-requests/domain/events/schemas';
import type {Venue} from '@live-requests/domain/venues/schemas';
import ListMusic from 'lucide-react-native/icons/list-music';
import type {ReactElement} from 'react';
import {useSetIntakeMutation} from '../../api/booth';
import {Button} from '../../components/controls/Button';
import {IconButton} from '../../components/controls/IconButton';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {useAction} from '../../hooks/useAction';
import {useGoBack} from '../../hooks/useGoBack';
import {useGoTo} from '../../hooks/useGoTo';
import type {Slot} from './arrange';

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
  const goTo = useGoTo();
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
          <IconButton
            icon={ListMusic}
            label="Music library"
            onPress={() => goTo(['Library', {venueId: venue.id}])}
          />
        </>
      }
    />
  );
};
