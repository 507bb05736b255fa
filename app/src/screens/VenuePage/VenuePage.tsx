import type {VenueEvent} from '@live-requests/domain/events/schemas';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type {ReactElement} from 'react';
import {useJoinedEventsQuery, useVenueQuery} from '../../api/events';
import {Button} from '../../components/controls/Button';
import {QueryState} from '../../components/data/QueryState';
import {Text} from '../../components/display/Text';
import {Notice} from '../../components/feedback/Notice';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import {Stack} from '../../components/layout/Stack';
import {useGoBack} from '../../hooks/useGoBack';
import {useRefresh} from '../../hooks/useRefresh';
import {venueSections} from '../../navigation/registry';
import type {ScreenProps} from '../../navigation/types';
import {NightCard} from '../Home/NightCard';
import {Contained} from '../Problem/Contained';

/** What anyone may see of a venue: tonight's event, and what can be booked ahead. */
export const VenuePage = ({
  route,
  navigation,
}: ScreenProps<'VenuePage'>): ReactElement => {
  const {currentData: data, ...rest} = useVenueQuery(route.params.venueId);
  const query = {...rest, data};
  const refresh = useRefresh(query);
  const goBack = useGoBack();
  const joined = useJoinedEventsQuery().data?.events.some(
    ({id}) => id === data?.liveEvent?.id,
  );
  const enter = ({id, joinCode}: VenueEvent) =>
    joined
      ? navigation.navigate('Hub', {eventId: id})
      : navigation.navigate('Join', joinCode ? {code: joinCode} : undefined);

  return (
    <Screen
      gap="section"
      onRefresh={refresh}
      header={
        <InnerHeader
          title={data?.venue.name ?? 'Venue'}
          subtitle={data?.venue.city}
          onBack={goBack}
        />
      }>
      <QueryState query={query}>
        {({venue, liveEvent}) => (
          <>
            {liveEvent ? (
              <Stack>
                <NightCard event={liveEvent} onPress={enter} />
                <Button
                  icon={joined ? undefined : ScanLine}
                  label={joined ? 'Open event' : 'Join'}
                  onPress={() => enter(liveEvent)}
                />
                {!joined && (
                  <Text variant="small" tone="muted" centered>
                    Joining takes the code on the venue's screens and posters.
                  </Text>
                )}
              </Stack>
            ) : (
              <Notice
                tone="neutral"
                title="Nothing is live here right now"
                detail="On the night, scan the code at the venue to join."
              />
            )}
            {venueSections.map((Section, index) => (
              <Contained key={index}>
                <Section venue={venue} />
              </Contained>
            ))}
          </>
        )}
      </QueryState>
    </Screen>
  );
};
