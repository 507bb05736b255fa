import type {VenueEvent} from '@live-requests/domain/events/schemas';
import {MINUTE} from '@live-requests/domain/time';
import type {Venue} from '@live-requests/domain/venues/schemas';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {Card} from '../../components/display/Card';
import {EmptyState} from '../../components/feedback/EmptyState';
import {useServerNow} from '../../hooks/useServerNow';
import {inWorkingOrder} from './eventOrder';
import {NightPanel} from './NightPanel';
import {useEventDialogs} from './useEventDialogs';

type Props = {venue: Venue; events: VenueEvent[]};

/** The next step towards a live night: create an event, take it live, show its code. */
export const Tonight = ({venue, events}: Props): ReactElement => {
  const {open, dialogs} = useEventDialogs(venue);
  const now = useServerNow(MINUTE);
  const next = inWorkingOrder(events).find(
    ({status, endsAt}) =>
      status === 'live' || (status === 'draft' && Date.parse(endsAt) > now),
  );
  return (
    <>
      {next ? (
        <NightPanel featured event={next} onOpen={open} />
      ) : (
        <Card>
          <EmptyState
            picture="calendar"
            title={
              events.length > 0
                ? 'Plan your next night'
                : 'Set up your first night'
            }
            hint="Create an event, take it live, and guests join by scanning its code.">
            <Button
              icon={Plus}
              label="Create event"
              onPress={() => open({kind: 'form'})}
            />
          </EmptyState>
        </Card>
      )}
      {dialogs}
    </>
  );
};
