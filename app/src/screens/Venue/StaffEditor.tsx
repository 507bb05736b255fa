import type {StaffMember, Venue} from '@live-requests/domain/venues/schemas';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState, type ReactElement} from 'react';
import {useRemoveStaffMutation, useVenueStaffQuery} from '../../api/manage';
import {Button} from '../../components/controls/Button';
import {IconButton} from '../../components/controls/IconButton';
import {QueryState} from '../../components/data/QueryState';
import {PersonRow} from '../../components/display/PersonRow';
import {RowGroup} from '../../components/display/RowGroup';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import {VirtualList} from '../../components/layout/VirtualList';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {useGoBack} from '../../hooks/useGoBack';
import {useMe} from '../../hooks/useMe';
import {useRefresh} from '../../hooks/useRefresh';
import {useSend} from '../../hooks/useSend';
import type {ScreenProps} from '../../navigation/types';
import {ManagerOnly} from './ManagerOnly';
import {ROLE_NAMES} from './roleNames';
import {StaffForm} from './StaffForm';

const StaffList = ({venue}: {venue: Venue}): ReactElement => {
  const query = useVenueStaffQuery(venue.id);
  const refresh = useRefresh(query);
  const myId = useMe()?.user.id;
  const [adding, setAdding] = useState(false);
  const [leaver, setLeaver] = useState<StaffMember | null>(null);
  const [removeStaff] = useRemoveStaffMutation();
  const removing = useSend(
    (userId: string) => removeStaff({venueId: venue.id, userId}),
    {onSuccess: () => setLeaver(null)},
  );
  return (
    <Screen
      layout="bare"
      header={
        <InnerHeader
          title="Staff"
          subtitle={venue.name}
          onBack={useGoBack(['ManageVenue', {venueId: venue.id}])}
        />
      }
      footer={
        <Button
          icon={UserPlus}
          label="Add someone"
          onPress={() => setAdding(true)}
        />
      }>
      <VirtualList
        items={query.data?.members ?? []}
        keyOf={({userId}) => userId}
        extraData={myId}
        gap="sm"
        onRefresh={refresh}
        empty={<QueryState query={query} />}
        renderRow={member => (
          <RowGroup>
            <PersonRow
              name={member.displayName}
              detail={
                ROLE_NAMES[member.role] +
                (member.userId === myId ? ' · You' : '')
              }
              trailing={
                <IconButton
                  icon={UserMinus}
                  label={`Remove ${member.displayName}`}
                  onPress={() => {
                    removing.clearError();
                    setLeaver(member);
                  }}
                />
              }
            />
          </RowGroup>
        )}
      />
      {adding && <StaffForm venue={venue} onClose={() => setAdding(false)} />}
      {leaver && (
        <ConfirmDialog
          visible
          destructive
          title={`Remove ${leaver.displayName}?`}
          message={`Their access to ${venue.name} ends at once.`}
          confirmLabel="Remove"
          busy={removing.sending}
          error={removing.error?.message}
          onConfirm={() => removing.send(leaver.userId)}
          onClose={() => setLeaver(null)}
        />
      )}
    </Screen>
  );
};

export const StaffEditor = ({
  route,
}: ScreenProps<'StaffEditor'>): ReactElement => (
  <ManagerOnly venueId={route.params.venueId} title="Staff">
    {({venue}) => <StaffList venue={venue} />}
  </ManagerOnly>
);
