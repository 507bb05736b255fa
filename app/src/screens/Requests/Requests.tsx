import type {SongRequest} from '@live-requests/domain/queue/schemas';
import {useCallback, useRef, useState, type ReactElement} from 'react';
import {useSupportRequestMutation} from '../../api/queue';
import {QueryState} from '../../components/data/QueryState';
import {SectionTitle} from '../../components/display/SectionTitle';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {Stack} from '../../components/layout/Stack';
import {VirtualList} from '../../components/layout/VirtualList';
import {useAction} from '../../hooks/useAction';
import {useOnline} from '../../hooks/useOnline';
import {useRefresh} from '../../hooks/useRefresh';
import {useCanSell} from '../../hooks/useServerInfo';
import type {HubTabProps} from '../../navigation/types';
import {BoostFlow, type Boosting} from './BoostFlow';
import {CrowdRow} from './CrowdRow';
import {MyRequests} from './MyRequests';
import {NowPlaying} from './NowPlaying';
import {RequestForm} from './RequestForm';
import {useGuestQueue} from './useGuestQueue';
import {isWaiting} from './wording';

const keyOf = ({id}: SongRequest): string => id;

const useSupport = (): ((request: SongRequest) => Promise<void>) => {
  const [support] = useSupportRequestMutation();
  const act = useAction();
  // The second tap of a double tap would be refused as a duplicate.
  const sending = useRef(new Set<string>());
  return useCallback(
    async ({id}) => {
      if (!sending.current.has(id)) {
        sending.current.add(id);
        await act(support(id), 'Your vote was added');
        sending.current.delete(id);
      }
    },
    [act, support],
  );
};

/** The hub's first tab: ask for a song, follow it, and back the crowd's. */
export const Requests = ({
  event,
  venue,
  readOnly,
}: HubTabProps): ReactElement => {
  const {query, playing, queue, mine, now} = useGuestQueue(event.id);
  const onRefresh = useRefresh(query);
  const online = useOnline();
  const canSell = useCanSell(venue);
  const support = useSupport();
  const [boosting, setBoosting] = useState<Boosting | null>(null);
  const onBoost = useCallback(
    (request: SongRequest, cents?: number) => setBoosting({request, cents}),
    [],
  );

  const open = !readOnly && event.requestsOpen;
  const tiers = canSell && open ? venue.boostTiers : [];
  const shared = {queue, now, tiers, currency: venue.currency};
  const supported = new Set(mine.filter(isWaiting).map(keyOf));

  return (
    <Screen layout="bare">
      <VirtualList
        items={queue}
        keyOf={keyOf}
        gap="sm"
        onRefresh={onRefresh}
        renderRow={(request, index) => (
          <CrowdRow
            request={request}
            place={index + 1}
            supported={supported.has(request.id)}
            disabled={!open || !online}
            onSupport={support}
          />
        )}
        header={
          <Stack gap="section">
            {playing && <NowPlaying song={playing} />}
            {!readOnly && (
              <RequestForm
                {...shared}
                event={event}
                mine={mine}
                onBoost={onBoost}
              />
            )}
            {mine.length > 0 && (
              <MyRequests
                {...shared}
                mine={mine}
                disabled={readOnly || !online}
                onBoost={onBoost}
              />
            )}
            {queue.length > 0 && (
              <SectionTitle
                title="The crowd wants"
                detail="Back a song to move it up"
              />
            )}
          </Stack>
        }
        empty={
          <QueryState
            query={query}
            empty={
              <EmptyState
                picture="music"
                title="No songs in the queue"
                hint={open ? 'Yours would be first in line.' : undefined}
              />
            }
          />
        }
      />
      {boosting && (
        <BoostFlow
          {...shared}
          {...boosting}
          onClose={() => setBoosting(null)}
        />
      )}
    </Screen>
  );
};
