import {actsAs} from '@live-requests/domain/venues/roles';
import ListMusic from 'lucide-react-native/icons/list-music';
import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {QueryState, usableData} from '../../components/data/QueryState';
import {EmptyState} from '../../components/feedback/EmptyState';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import {useGoBack} from '../../hooks/useGoBack';
import {useLiveVenue} from '../../hooks/useLiveVenue';
import type {ScreenProps} from '../../navigation/types';
import {LiveBooth} from './LiveBooth';

/** The DJ's screen. It follows whichever event is live, so each night starts clean. */
export const Booth = ({
  route: {params},
  navigation,
}: ScreenProps<'Booth'>): ReactElement => {
  const query = useLiveVenue(params.venueId);
  const goBack = useGoBack();
  const answer = usableData(query);
  const isDj = Boolean(answer?.role && actsAs(answer.role, 'dj'));

  if (isDj && answer?.liveEvent) {
    return (
      <LiveBooth
        key={answer.liveEvent.id}
        venue={answer.venue}
        event={answer.liveEvent}
      />
    );
  }
  return (
    <Screen
      header={
        <InnerHeader
          title="DJ queue"
          subtitle={answer?.venue.name}
          onBack={goBack}
        />
      }>
      <QueryState
        query={query}
        empty={
          isDj ? (
            <EmptyState
              picture="calendar"
              title="No event is live"
              hint="The queue opens here as soon as the manager starts the night.">
              <Button
                variant="outline"
                icon={ListMusic}
                label="Music library"
                onPress={() => navigation.navigate('Library', params)}
              />
            </EmptyState>
          ) : (
            <EmptyState
              picture="shield"
              title="DJs only"
              hint="Ask the venue's manager for the DJ role."
            />
          )
        }
      />
    </Screen>
  );
};
