import type {VenueEvent} from '@live-requests/domain/events/schemas';
import {useNavigation} from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {ReactElement} from 'react';
import type {QueryResult} from '../../api/base';
import {useFindVenuesQuery} from '../../api/events';
import {QueryState} from '../../components/data/QueryState';
import {ListRow} from '../../components/display/ListRow';
import {RowGroup} from '../../components/display/RowGroup';
import {SectionTitle} from '../../components/display/SectionTitle';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Stack} from '../../components/layout/Stack';
import {NightGrid} from './NightGrid';

type Props = {words: string; live: QueryResult<{events: VenueEvent[]}>};

export const SearchResults = ({words, live}: Props): ReactElement => {
  const navigation = useNavigation();
  const venues = useFindVenuesQuery(words);
  const events = live.error ? [] : (live.data?.events ?? []);
  return (
    <>
      {events.length > 0 && (
        <Stack>
          <SectionTitle title="Live now" />
          <NightGrid events={events} />
        </Stack>
      )}
      <QueryState
        query={venues.error ? {...venues, data: undefined} : venues}
        isEmpty={found => found.venues.length === 0}
        empty={
          events.length === 0 && (
            <EmptyState
              picture="search"
              title="No events or venues found"
              hint="Try a venue's name or its city, or scan the code at the door."
            />
          )
        }>
        {found => (
          <Stack>
            <SectionTitle title="Venues" />
            <RowGroup>
              {found.venues.map(({id, name, city}) => (
                <ListRow
                  key={id}
                  icon={MapPin}
                  title={name}
                  detail={city}
                  onPress={() =>
                    navigation.navigate('VenuePage', {venueId: id})
                  }
                />
              ))}
            </RowGroup>
          </Stack>
        )}
      </QueryState>
    </>
  );
};
