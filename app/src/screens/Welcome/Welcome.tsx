import {useEffect, useState, type ReactElement} from 'react';
import {BackHandler, Platform} from 'react-native';
import {useAppSelector} from '../../hooks/useStore';
import {lazyPart} from '../../utils/lazyPart';
import {AgeGate} from './AgeGate';

// The forms bring the validation library, which the first screen does without.
const SignIn = lazyPart(async () => (await import('./SignIn')).SignIn);
const SignUp = lazyPart(async () => (await import('./SignUp')).SignUp);

/** The way in. The birth date lives here, in memory, until the sign-up is sent. */
export const Welcome = (): ReactElement => {
  const returning = useAppSelector(({session}) => session.returning);
  const [signingIn, setSigningIn] = useState(returning);
  const [birthDate, setBirthDate] = useState<string | null>(null);
  const [email, setEmail] = useState('');

  const atFirstStep = signingIn === returning && !birthDate;
  useEffect(() => {
    if (Platform.OS !== 'android' || atFirstStep) {
      return;
    }
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      setSigningIn(returning);
      setBirthDate(null);
      return true;
    });
    return () => back.remove();
  }, [atFirstStep, returning]);

  const showSignIn = (typedEmail = '') => {
    setEmail(typedEmail);
    setSigningIn(true);
  };

  if (signingIn) {
    return <SignIn email={email} onSignUp={() => setSigningIn(false)} />;
  }
  return birthDate ? (
    <SignUp birthDate={birthDate} onSignIn={showSignIn} />
  ) : (
    <AgeGate
      onTyping={SignUp.preload}
      onPassed={setBirthDate}
      onSignIn={() => showSignIn()}
    />
  );
};
