import type {VenueEvent} from '@live-requests/domain/events/schemas';
import type {Venue} from '@live-requests/domain/venues/schemas';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useMemo, useState, type ReactElement} from 'react';
import {useBoothQueue} from '../../api/queue';
import {IconButton} from '../../components/controls/IconButton';
import {SearchBar} from '../../components/controls/SearchBar';
import {Tabs} from '../../components/controls/Tabs';
import {QueryState} from '../../components/data/QueryState';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Row} from '../../components/layout/Row';
import {Screen} from '../../components/layout/Screen';
import {Stack} from '../../components/layout/Stack';
import {useOnline} from '../../hooks/useOnline';
import {useServerNow} from '../../hooks/useServerNow';
import {useKeepAwake} from '../../services/device/useKeepAwake';
import {arrange, rankQueue, type QueueView} from './arrange';
import {BoothHeader} from './BoothHeader';
import {HeldList} from './HeldList';
import {OnTheDecks} from './OnTheDecks';
import {useMoves} from './useMoves';

type Props = {venue: Venue; event: VenueEvent};

const VIEWS = [
  {key: 'priority', label: 'Priority'},
  {key: 'wanted', label: 'Wanted'},
  {key: 'waiting', label: 'Oldest'},
] as const;

export const LiveBooth = ({venue, event}: Props): ReactElement => {
  const query = useBoothQueue(event.id);
  const moves = useMoves();
  const now = useServerNow(5000);
  const offline = !useOnline();
  const [view, setView] = useState<QueueView>('priority');
  const [search, setSearch] = useState<string | null>(null);
  useKeepAwake();

  const queue = query.data?.queue;
  const ranked = useMemo(() => rankQueue(queue ?? [], now), [queue, now]);
  const live = useMemo(
    () => arrange(ranked, view, search ?? ''),
    [ranked, view, search],
  );

  return (
    <Screen
      layout="bare"
      width="wide"
      header={
        <BoothHeader
          venue={venue}
          event={event}
          ranked={ranked}
          offline={offline}
        />
      }
      toolbar={
        <>
          <OnTheDecks
            playing={query.data?.playing ?? null}
            moves={moves}
            offline={offline}
          />
          <Row gap="xs">
            <Stack grow>
              {search === null ? (
                <Tabs tabs={VIEWS} value={view} onChange={setView} />
              ) : (
                <SearchBar
                  autoFocus
                  label="Search the queue"
                  value={search}
                  onChangeText={setSearch}
                />
              )}
            </Stack>
            <IconButton
              icon={search === null ? Search : X}
              label={search === null ? 'Search' : 'Close search'}
              onPress={() => setSearch(search === null ? '' : null)}
            />
          </Row>
        </>
      }>
      <HeldList
        live={live}
        listKey={`${view} ${search}`}
        now={now}
        currency={venue.currency}
        moves={moves}
        offline={offline}
        empty={
          <QueryState
            query={query}
            empty={
              search ? (
                <EmptyState
                  picture="search"
                  title="No request matches"
                  hint="Try part of the title or the artist."
                />
              ) : (
                <EmptyState
                  picture="music"
                  title="No requests waiting"
                  hint={
                    event.requestsOpen
                      ? 'New ones appear here as guests send them.'
                      : 'Resume requests to let guests send more.'
                  }
                />
              )
            }
          />
        }
      />
    </Screen>
  );
};
