import type {ReactElement} from 'react';
import {IconButton} from '../../components/controls/IconButton';
import {QueryState, usableData} from '../../components/data/QueryState';
import {EventStatusChip} from '../../components/display/EventStatusChip';
import {ScreenNotice} from '../../components/feedback/ScreenNotice';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import {useGoBack} from '../../hooks/useGoBack';
import {useLiveEvent} from '../../hooks/useLiveEvent';
import type {ScreenProps} from '../../navigation/types';
import {ROLE_SCREENS} from '../../navigation/workplaces';
import {HubTabs} from './HubTabs';

/** One event as its guests see it. */
export const Hub = ({route, navigation}: ScreenProps<'Hub'>): ReactElement => {
  const query = useLiveEvent(route.params.eventId);
  const goBack = useGoBack();
  const answer = usableData(query);

  if (!answer) {
    return (
      <Screen header={<InnerHeader title="Event" onBack={goBack} />}>
        <QueryState query={query} />
      </Screen>
    );
  }
  const {event, venue, role} = answer;
  const work = role && ROLE_SCREENS[role];
  return (
    <Screen
      layout="edge"
      header={
        <InnerHeader
          align="start"
          title={venue.name}
          subtitle={event.title}
          onBack={goBack}
          actions={
            <>
              <EventStatusChip status={event.status} />
              {work && (
                <IconButton
                  icon={work.icon}
                  label={work.detail}
                  onPress={() =>
                    navigation.navigate(work.screen, {venueId: venue.id})
                  }
                />
              )}
            </>
          }
        />
      }>
      {event.status === 'ended' && (
        <ScreenNotice
          tone="neutral"
          title="This event has ended"
          detail="You can still look back through the night."
        />
      )}
      <HubTabs
        key={event.id}
        event={event}
        venue={venue}
        role={role}
        readOnly={event.status !== 'live'}
      />
    </Screen>
  );
};
