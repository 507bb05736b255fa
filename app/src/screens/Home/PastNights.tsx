import type {VenueEvent} from '@live-requests/domain/events/schemas';
import {useNavigation} from '@react-navigation/native';
import History from 'lucide-react-native/icons/rotate-ccw';
import {useState, type ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {ListRow} from '../../components/display/ListRow';
import {RowGroup} from '../../components/display/RowGroup';
import {SectionTitle} from '../../components/display/SectionTitle';
import {Stack} from '../../components/layout/Stack';
import {formatDateTime} from '../../utils/time';

type Props = {events: readonly VenueEvent[]};

const AT_FIRST = 3;

export const PastNights = ({events}: Props): ReactElement => {
  const navigation = useNavigation();
  const [all, setAll] = useState(false);
  return (
    <Stack>
      <SectionTitle
        title="Your past nights"
        action={
          !all &&
          events.length > AT_FIRST && (
            <Button
              compact
              variant="link"
              label="Show all"
              onPress={() => setAll(true)}
            />
          )
        }
      />
      <RowGroup>
        {(all ? events : events.slice(0, AT_FIRST)).map(event => (
          <ListRow
            key={event.id}
            icon={History}
            title={event.title}
            detail={`${event.venueName} · ${formatDateTime(event.startsAt, event.timeZone)}`}
            onPress={() => navigation.navigate('Hub', {eventId: event.id})}
          />
        ))}
      </RowGroup>
    </Stack>
  );
};
