import {requestInput} from '@live-requests/domain/queue/schemas';
import type {ReactElement} from 'react';
import {useAddWalkUpMutation} from '../../api/booth';
import {ControlledField} from '../../components/controls/ControlledField';
import {Dialog} from '../../components/overlays/Dialog';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useSubmit} from '../../hooks/useSubmit';

type Props = {eventId: string; onClose: () => void};

export const WalkUpDialog = ({eventId, onClose}: Props): ReactElement => {
  const [addWalkUp] = useAddWalkUpMutation();
  const form = useSchemaForm(requestInput, {title: '', artist: '', note: ''});
  const {submit, sending, offline, error} = useSubmit(
    form,
    (values, key) => addWalkUp({...values, eventId, key}),
    {onSuccess: onClose},
  );
  return (
    <Dialog
      visible
      title="Add a walk-up request"
      error={error?.message}
      onClose={onClose}
      action={{
        label: 'Add',
        onPress: submit,
        busy: sending,
        disabled: offline,
      }}>
      <ControlledField control={form.control} name="title" label="Title" />
      <ControlledField control={form.control} name="artist" label="Artist" />
      <ControlledField
        control={form.control}
        name="note"
        label="Note (optional)"
        onSubmitEditing={submit}
      />
    </Dialog>
  );
};
