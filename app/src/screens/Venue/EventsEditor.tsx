import type {Venue} from '@live-requests/domain/venues/schemas';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useVenueEventsQuery} from '../../api/manage';
import {Button} from '../../components/controls/Button';
import {QueryState} from '../../components/data/QueryState';
import {EmptyState} from '../../components/feedback/EmptyState';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import {VirtualList} from '../../components/layout/VirtualList';
import {useGoBack} from '../../hooks/useGoBack';
import {useRefresh} from '../../hooks/useRefresh';
import type {ScreenProps} from '../../navigation/types';
import {inWorkingOrder} from './eventOrder';
import {ManagerOnly} from './ManagerOnly';
import {NightPanel} from './NightPanel';
import {useEventDialogs} from './useEventDialogs';

const EventList = ({venue}: {venue: Venue}): ReactElement => {
  const query = useVenueEventsQuery(venue.id);
  const refresh = useRefresh(query);
  const {open, dialogs} = useEventDialogs(venue);
  return (
    <Screen
      layout="bare"
      header={
        <InnerHeader
          title="Events"
          subtitle={venue.name}
          onBack={useGoBack(['ManageVenue', {venueId: venue.id}])}
        />
      }
      footer={
        <Button
          icon={Plus}
          label="Create event"
          onPress={() => open({kind: 'form'})}
        />
      }>
      <VirtualList
        items={inWorkingOrder(query.data?.events ?? [])}
        keyOf={({id}) => id}
        gap="md"
        onRefresh={refresh}
        renderRow={event => <NightPanel event={event} onOpen={open} />}
        empty={
          <QueryState
            query={query}
            empty={
              <EmptyState
                picture="calendar"
                title="No events yet"
                hint="Create one to get its join code."
              />
            }
          />
        }
      />
      {dialogs}
    </Screen>
  );
};

export const EventsEditor = ({
  route,
}: ScreenProps<'EventsEditor'>): ReactElement => (
  <ManagerOnly venueId={route.params.venueId} title="Events">
    {({venue}) => <EventList venue={venue} />}
  </ManagerOnly>
);
