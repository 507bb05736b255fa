import {
  signInInput,
  type SignInInput,
} from '@live-requests/domain/accounts/schemas';
import {useState, type ReactElement} from 'react';
import {signIn} from '../../api/account';
import {Button} from '../../components/controls/Button';
import {ControlledField} from '../../components/controls/ControlledField';
import {SendButton} from '../../components/data/SendButton';
import {BlobScreen} from '../../components/layout/BlobScreen';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useAppDispatch} from '../../hooks/useStore';
import {useSubmit} from '../../hooks/useSubmit';
import {startSession} from '../../store/session';
import {emailField} from './emailField';
import {SuspendedNotice} from './SuspendedNotice';

type Props = {email: string; onSignUp: () => void};

export const SignIn = ({email, onSignUp}: Props): ReactElement => {
  const dispatch = useAppDispatch();
  const [suspended, setSuspended] = useState<SignInInput | null>(null);
  const form = useSchemaForm(signInInput, {email, password: ''});
  const signingIn = useSubmit(
    form,
    async input => dispatch(startSession((await signIn(input)).token)),
    {
      onError({reason}, input) {
        if (reason === 'suspended') {
          setSuspended(input);
        } else if (reason === 'unauthorized') {
          form.setError('password', {message: 'Wrong e-mail or password'});
        }
        return reason === 'suspended' || reason === 'unauthorized';
      },
    },
  );

  if (suspended) {
    return (
      <SuspendedNotice
        credentials={suspended}
        onBack={() => setSuspended(null)}
      />
    );
  }
  return (
    <BlobScreen title="Welcome back" subtitle="Sign in to pick up the night.">
      <ControlledField
        {...emailField}
        control={form.control}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <ControlledField
        password
        control={form.control}
        name="password"
        label="Password"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={signingIn.submit}
      />
      <SendButton
        state={signingIn}
        label="Sign in"
        onPress={signingIn.submit}
      />
      <Button variant="link" label="I'm new here" onPress={onSignUp} />
    </BlobScreen>
  );
};
