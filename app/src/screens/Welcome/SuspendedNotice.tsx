import type {SignInInput} from '@live-requests/domain/accounts/schemas';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type {ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {Notice} from '../../components/feedback/Notice';
import {BlobScreen} from '../../components/layout/BlobScreen';

type Props = {credentials: SignInInput; onBack: () => void};

export const SuspendedNotice = ({credentials, onBack}: Props): ReactElement => (
  <BlobScreen title="Account suspended" subtitle={credentials.email}>
    <Notice
      tone="danger"
      icon={ShieldAlert}
      title="A moderator has suspended this account"
      detail="You can't sign in, post or buy until the suspension is lifted."
    />
    <Button variant="quiet" label="Back to sign in" onPress={onBack} />
  </BlobScreen>
);
