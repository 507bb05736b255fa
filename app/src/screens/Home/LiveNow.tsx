import type {VenueEvent} from '@live-requests/domain/events/schemas';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type {ReactElement} from 'react';
import type {QueryResult} from '../../api/base';
import {Button} from '../../components/controls/Button';
import {QueryState} from '../../components/data/QueryState';
import {SectionTitle} from '../../components/display/SectionTitle';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Stack} from '../../components/layout/Stack';
import {NightGrid} from './NightGrid';
import type {Position} from './usePosition';

type Props = {
  query: QueryResult<{events: VenueEvent[]}>;
  position: Position;
  /** Already shown further up. */
  joined: readonly VenueEvent[];
};

export const LiveNow = ({
  query,
  position: {state, ask},
  joined,
}: Props): ReactElement | null => {
  const others = query.data?.events.filter(
    event => !joined.some(({id}) => id === event.id),
  );
  if (joined.length > 0 && !others?.length) {
    return null;
  }
  return (
    <Stack>
      <SectionTitle
        title={state === 'found' ? 'Near you' : 'Live now'}
        detail={
          state === 'refused'
            ? 'No location, so search by name or city instead.'
            : undefined
        }
        action={
          (state === 'offer' || state === 'locating') && (
            <Button
              compact
              variant="link"
              icon={LocateFixed}
              label="Near me"
              busy={state === 'locating'}
              onPress={ask}
            />
          )
        }
      />
      <QueryState
        query={query}
        isEmpty={({events}) => events.length === 0}
        empty={
          <EmptyState
            picture="music"
            title="Nothing is live right now"
            hint="At a venue? Scan its code. Planning ahead? Search for a venue."
          />
        }>
        {() => <NightGrid events={others ?? []} />}
      </QueryState>
    </Stack>
  );
};
