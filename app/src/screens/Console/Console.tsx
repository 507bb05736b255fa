import {actsAs} from '@live-requests/domain/venues/roles';
import {useCallback, useState, type ReactElement} from 'react';
import {Tabs} from '../../components/controls/Tabs';
import {QueryState, usableData} from '../../components/data/QueryState';
import {EventStatusChip} from '../../components/display/EventStatusChip';
import {EmptyState} from '../../components/feedback/EmptyState';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import {useGoBack} from '../../hooks/useGoBack';
import {useLiveVenue} from '../../hooks/useLiveVenue';
import {consoleTabs} from '../../navigation/registry';
import type {ScreenProps} from '../../navigation/types';
import {useKeepAwake} from '../../services/device/useKeepAwake';
import {ConsolePane} from './ConsolePane';

/** A venue's staff console. Bookings come in between nights, so it needs no live event. */
export const Console = ({
  route: {params},
  navigation,
}: ScreenProps<'Console'>): ReactElement => {
  const query = useLiveVenue(params.venueId);
  const goBack = useGoBack();
  const [counts, setCounts] = useState<Record<string, number>>({});
  const onCount = useCallback(
    (key: string, count: number) =>
      setCounts(old => (old[key] === count ? old : {...old, [key]: count})),
    [],
  );
  const answer = usableData(query);
  useKeepAwake(Boolean(answer?.liveEvent));

  if (!answer?.role || !actsAs(answer.role, 'staff')) {
    return (
      <Screen header={<InnerHeader title="Staff console" onBack={goBack} />}>
        <QueryState
          query={query}
          empty={
            <EmptyState
              picture="shield"
              title="Staff only"
              hint="Ask the venue's manager for the staff role."
            />
          }
        />
      </Screen>
    );
  }

  const {venue, liveEvent, role} = answer;
  const current =
    consoleTabs.find(({key}) => key === params.tab) ?? consoleTabs[0];
  return (
    <Screen
      layout="bare"
      header={
        <InnerHeader
          align="start"
          title="Staff console"
          subtitle={`${venue.name} · ${liveEvent?.title ?? 'No event is live'}`}
          onBack={goBack}
          actions={liveEvent && <EventStatusChip status={liveEvent.status} />}
        />
      }
      toolbar={
        current && (
          <Tabs
            variant="underline"
            tabs={consoleTabs.map(({key, label}) => ({
              key,
              label,
              count: counts[key],
            }))}
            value={current.key}
            onChange={tab => navigation.setParams({tab})}
          />
        )
      }>
      {consoleTabs.map(tab => (
        <ConsolePane
          key={tab.key}
          tab={tab}
          venue={venue}
          event={liveEvent}
          role={role}
          active={tab === current}
          onCount={onCount}
        />
      ))}
    </Screen>
  );
};
