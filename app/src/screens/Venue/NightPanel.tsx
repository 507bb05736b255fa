import type {VenueEvent} from '@live-requests/domain/events/schemas';
import type {ReactElement} from 'react';
import {useEditEventMutation} from '../../api/manage';
import {Button} from '../../components/controls/Button';
import {Captioned} from '../../components/display/Captioned';
import {Card} from '../../components/display/Card';
import {EventStatusChip} from '../../components/display/EventStatusChip';
import {Row} from '../../components/layout/Row';
import {useAction} from '../../hooks/useAction';
import {useOnline} from '../../hooks/useOnline';
import {formatSpan} from '../../utils/time';
import {JoinPoster} from './JoinPoster';
import type {EventDialog} from './useEventDialogs';

type Props = {
  event: VenueEvent;
  /** Shows a live event's code in place, not behind a button. */
  featured?: boolean;
  onOpen: (dialog: EventDialog) => void;
};

export const NightPanel = ({event, featured, onOpen}: Props): ReactElement => {
  const {id, title, status} = event;
  const [editEvent, {isLoading, originalArgs}] = useEditEventMutation();
  const act = useAction();
  const offline = !useOnline();
  const showsCode = featured && status === 'live';
  return (
    <Card variant={status === 'live' ? 'warm' : 'plain'} gap="lg">
      <Row>
        <Captioned
          title={title}
          detail={formatSpan(event.startsAt, event.endsAt, event.timeZone)}
        />
        <EventStatusChip status={status} />
      </Row>
      {showsCode && <JoinPoster event={event} />}
      {status !== 'ended' && (
        <Row wrap gap="sm">
          <Button
            compact
            grow
            variant="outline"
            label="Edit"
            spokenLabel={`Edit ${title}`}
            onPress={() => onOpen({kind: 'form', event})}
          />
          {!showsCode && (
            <Button
              compact
              grow
              variant="outline"
              label="QR"
              spokenLabel={`QR for ${title}`}
              onPress={() => onOpen({kind: 'code', event})}
            />
          )}
          {status === 'draft' ? (
            <Button
              compact
              grow
              label="Go live"
              spokenLabel={`Go live with ${title}`}
              disabled={offline}
              busy={isLoading && originalArgs?.eventId === id}
              onPress={() => act(editEvent({eventId: id, status: 'live'}))}
            />
          ) : (
            <Button
              compact
              grow
              variant="quiet"
              label="End"
              spokenLabel={`End ${title}`}
              disabled={offline}
              onPress={() => onOpen({kind: 'end', event})}
            />
          )}
        </Row>
      )}
    </Card>
  );
};
