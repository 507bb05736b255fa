import type {VenueEvent} from '@live-requests/domain/events/schemas';
import {useNavigation} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';
import {useJoinedEventsQuery} from '../../api/events';
import {Button} from '../../components/controls/Button';
import {TileGrid} from '../../components/layout/TileGrid';
import {NightCard} from './NightCard';

type Props = {events: readonly VenueEvent[]};

const CARD_COLUMNS = {phone: 1, foldable: 2, tablet: 2};
const FULL_WIDTH = {phone: 1, foldable: 1, tablet: 1};
const PAGE = 6;

/** A joined event opens its hub, and any other its venue's page: a listing never admits anyone. */
export const NightGrid = ({events}: Props): ReactElement => {
  const navigation = useNavigation();
  const [shown, setShown] = useState(PAGE);
  const joined = useJoinedEventsQuery(undefined, {
    refetchOnMountOrArgChange: false,
  }).data?.events;
  const open = useCallback(
    ({id, venueId}: VenueEvent) =>
      joined?.some(event => event.id === id)
        ? navigation.navigate('Hub', {eventId: id})
        : navigation.navigate('VenuePage', {venueId}),
    [joined, navigation],
  );
  return (
    <>
      <TileGrid columns={events.length > 1 ? CARD_COLUMNS : FULL_WIDTH}>
        {events.slice(0, shown).map(event => (
          <NightCard key={event.id} event={event} onPress={open} />
        ))}
      </TileGrid>
      {events.length > shown && (
        <Button
          variant="quiet"
          label="Show more events"
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </>
  );
};
