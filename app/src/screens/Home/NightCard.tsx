import type {VenueEvent} from '@live-requests/domain/events/schemas';
import {memo} from 'react';
import {CoverCard} from '../../components/display/CoverCard';
import {EventStatusChip} from '../../components/display/EventStatusChip';
import {formatSpan} from '../../utils/time';

type Props = {event: VenueEvent; onPress: (event: VenueEvent) => void};

const formatDistance = (km: number): string =>
  `${km < 10 ? Math.max(km, 0.1).toFixed(1) : Math.round(km)} km`;

export const NightCard = memo(({event, onPress}: Props) => (
  <CoverCard
    seed={event.id}
    title={event.title}
    when={formatSpan(event.startsAt, event.endsAt, event.timeZone)}
    place={[
      event.venueName,
      event.distanceKm === undefined
        ? event.city
        : formatDistance(event.distanceKm),
    ].join(' · ')}
    badge={<EventStatusChip status={event.status} />}
    onPress={() => onPress(event)}
  />
));
