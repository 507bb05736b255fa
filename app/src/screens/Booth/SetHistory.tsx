import {REJECT_WORDING} from '@live-requests/domain/queue/rejectReasons';
import type {RequestStatus} from '@live-requests/domain/queue/schemas';
import Share from 'lucide-react-native/icons/share';
import type {ReactElement} from 'react';
import {useQueueHistoryQuery} from '../../api/booth';
import {useEventQuery} from '../../api/events';
import {Button} from '../../components/controls/Button';
import {QueryState} from '../../components/data/QueryState';
import {Captioned} from '../../components/display/Captioned';
import {Card} from '../../components/display/Card';
import {StatusChip} from '../../components/display/StatusChip';
import {EmptyState} from '../../components/feedback/EmptyState';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Row} from '../../components/layout/Row';
import {Screen} from '../../components/layout/Screen';
import {VirtualList} from '../../components/layout/VirtualList';
import type {Tone} from '../../constants/palettes';
import {useAction} from '../../hooks/useAction';
import {useGoBack} from '../../hooks/useGoBack';
import type {ScreenProps} from '../../navigation/types';
import {shareFile} from '../../services/device/share';
import {formatTime} from '../../utils/time';
import {setListCsv} from './setListCsv';

const OUTCOMES: Record<RequestStatus, {label: string; tone: Tone}> = {
  queued: {label: 'Waiting', tone: 'waiting'},
  playing: {label: 'Playing', tone: 'brand'},
  played: {label: 'Played', tone: 'success'},
  skipped: {label: 'Skipped', tone: 'neutral'},
  rejected: {label: 'Rejected', tone: 'danger'},
  cancelled: {label: 'Cancelled', tone: 'neutral'},
};

export const SetHistory = ({
  route: {params},
}: ScreenProps<'SetHistory'>): ReactElement => {
  const query = useQueueHistoryQuery(params.eventId, {
    refetchOnMountOrArgChange: true,
  });
  const night = useEventQuery(params.eventId).data;
  const act = useAction();
  const goBack = useGoBack();
  const requests = query.data?.requests ?? [];
  const timeZone = night?.venue.timeZone;
  return (
    <Screen
      layout="bare"
      header={
        <InnerHeader
          title="History"
          subtitle={night?.event.title}
          onBack={goBack}
        />
      }
      footer={
        timeZone && requests.some(({status}) => status === 'played') ? (
          <Button
            icon={Share}
            label="Export set list"
            onPress={() =>
              act(
                shareFile({
                  name: 'set-list.csv',
                  mimeType: 'text/csv',
                  text: setListCsv(requests, timeZone),
                }),
              )
            }
          />
        ) : undefined
      }>
      <VirtualList
        gap="sm"
        items={requests}
        keyOf={request => request.id}
        onRefresh={query.refetch}
        empty={
          <QueryState
            query={query}
            empty={
              <EmptyState
                picture="music"
                title="Nothing yet"
                hint="Songs you play, skip or reject are listed here."
              />
            }
          />
        }
        renderRow={({
          title,
          artist,
          status,
          startedAt,
          endedAt,
          createdAt,
          rejectReason,
        }) => (
          <Card>
            <Row>
              <Captioned
                title={title}
                detail={[
                  artist,
                  timeZone &&
                    formatTime(startedAt ?? endedAt ?? createdAt, timeZone),
                  rejectReason && REJECT_WORDING[rejectReason],
                ]
                  .filter(Boolean)
                  .join(' · ')}
              />
              <StatusChip {...OUTCOMES[status]} />
            </Row>
          </Card>
        )}
      />
    </Screen>
  );
};
