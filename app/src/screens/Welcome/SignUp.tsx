import {
  signUpInput,
  type SessionAnswer,
  type SignUpInput,
} from '@live-requests/domain/accounts/schemas';
import {useRef, type ReactElement} from 'react';
import {signIn, signUp} from '../../api/account';
import {isRetryable, toApiError} from '../../api/errors';
import {Button} from '../../components/controls/Button';
import {ControlledField} from '../../components/controls/ControlledField';
import {SendButton} from '../../components/data/SendButton';
import {BlobScreen} from '../../components/layout/BlobScreen';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useAppDispatch} from '../../hooks/useStore';
import {useSubmit} from '../../hooks/useSubmit';
import {startSession} from '../../store/session';
import {emailField} from './emailField';

type Props = {birthDate: string; onSignIn: (email: string) => void};

/** A sign-up whose reply was lost may have made the account. */
const resumeSignUp = (input: SignUpInput): Promise<SessionAnswer> =>
  signIn({email: input.email, password: input.password}).catch(failure =>
    toApiError(failure).reason === 'unauthorized'
      ? signUp(input)
      : Promise.reject(failure),
  );

export const SignUp = ({birthDate, onSignIn}: Props): ReactElement => {
  const dispatch = useAppDispatch();
  const replyWasLost = useRef(false);
  const form = useSchemaForm(signUpInput, {
    displayName: '',
    email: '',
    password: '',
    birthDate,
  });
  const signingUp = useSubmit(
    form,
    async input => {
      const {token} = await (replyWasLost.current ? resumeSignUp : signUp)(
        input,
      );
      await dispatch(startSession(token));
    },
    {
      onError(error) {
        replyWasLost.current ||= isRetryable(error);
        if (error.reason === 'email_taken') {
          form.setError('email', {message: error.message});
        } else if (error.reason === 'filtered') {
          form.setError('displayName', {message: "That name isn't allowed"});
        }
        return error.reason === 'email_taken' || error.reason === 'filtered';
      },
    },
  );

  return (
    <BlobScreen
      title="Create your account"
      subtitle="Other guests see your display name, never your e-mail.">
      <ControlledField
        control={form.control}
        name="displayName"
        label="Display name"
        autoComplete="nickname"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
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
        hint="At least 8 characters"
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={signingUp.submit}
      />
      <SendButton
        state={signingUp}
        label="Create account"
        onPress={signingUp.submit}
      />
      <Button
        variant="link"
        label="I have an account"
        onPress={() => onSignIn(form.getValues('email'))}
      />
    </BlobScreen>
  );
};
