import {staffInput, type Venue} from '@live-requests/domain/venues/schemas';
import {useState, type ReactElement} from 'react';
import {useAddStaffMutation} from '../../api/manage';
import {ControlledField} from '../../components/controls/ControlledField';
import {OptionCard} from '../../components/controls/OptionCard';
import {showToast} from '../../components/feedback/showToast';
import {Stack} from '../../components/layout/Stack';
import {Dialog} from '../../components/overlays/Dialog';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useSubmit} from '../../hooks/useSubmit';
import {emailField} from '../Welcome/emailField';
import {ROLE_NAMES} from './roleNames';
import {ShareLink} from './ShareLink';

type Props = {venue: Venue; onClose: () => void};

const OFFERED = [
  ['dj', 'Works the request queue'],
  ['manager', 'Runs events, staff and the queue'],
] as const;

export const StaffForm = ({venue, onClose}: Props): ReactElement => {
  const [addStaff] = useAddStaffMutation();
  const [link, setLink] = useState<string>();
  const form = useSchemaForm(staffInput, {email: '', role: 'dj'});
  const chosen = form.watch('role');
  const adding = useSubmit(
    form,
    (values, key) => addStaff({...values, venueId: venue.id, key}),
    {
      onSuccess: ({member, invite}) => {
        setLink(invite?.url);
        if (member) {
          onClose();
          showToast({
            title: `${member.displayName} is now a ${ROLE_NAMES[member.role]}`,
            tone: 'success',
          });
        }
      },
    },
  );

  if (link) {
    return (
      <Dialog
        visible
        title="Send this invite"
        message={`Share it with ${form.getValues('email')}. It works once, for 7 days, and isn't shown again.`}
        cancelLabel="Done"
        onClose={onClose}>
        <ShareLink title={`Join the team at ${venue.name}`} url={link} />
      </Dialog>
    );
  }
  return (
    <Dialog
      visible
      title="Add someone"
      error={adding.error?.message}
      onClose={onClose}
      action={{
        label: adding.canRetry ? 'Retry' : 'Add',
        busy: adding.sending,
        disabled: adding.offline,
        onPress: adding.submit,
      }}>
      <ControlledField
        control={form.control}
        {...emailField}
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={adding.submit}
      />
      <Stack gap="sm" role="radiogroup" aria-label="Role">
        {OFFERED.map(([role, detail]) => (
          <OptionCard
            key={role}
            title={ROLE_NAMES[role]}
            detail={detail}
            selected={role === chosen}
            onPress={() => form.setValue('role', role)}
          />
        ))}
      </Stack>
    </Dialog>
  );
};
