import {isAdult, MINIMUM_AGE} from '@live-requests/domain/accounts/age';
import {messageOf} from '@live-requests/domain/reasons';
import {addDays, isCalendarDate, toIso} from '@live-requests/domain/time';
import {useRoute} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {DateField} from '../../components/device/DateField';
import {Notice} from '../../components/feedback/Notice';
import {BlobScreen} from '../../components/layout/BlobScreen';

type Props = {
  onTyping: () => void;
  onPassed: (birthDate: string) => void;
  onSignIn: () => void;
};

const EARLIEST = '1900-01-01';
const TYPICAL_AGE_IN_DAYS = 25 * 365;

const SUBTITLES: Record<string, string> = {
  Join: "You're two quick steps from the DJ's queue.",
  Invite: "You've been invited to join a venue's team.",
};

export const AgeGate = ({
  onTyping,
  onPassed,
  onSignIn,
}: Props): ReactElement => {
  const {name} = useRoute();
  const [birthDate, setBirthDate] = useState('');
  const [error, setError] = useState<string>();
  const [blocked, setBlocked] = useState(false);
  const today = toIso(Date.now()).slice(0, 10);

  const check = () => {
    if (!isCalendarDate(birthDate)) {
      setError('Enter your date of birth');
    } else if (birthDate < EARLIEST || birthDate > today) {
      setError('Check the year');
    } else if (isAdult(birthDate, Date.now())) {
      onPassed(birthDate);
    } else {
      setBirthDate('');
      setBlocked(true);
    }
  };

  if (blocked) {
    return (
      <BlobScreen title="Not just yet">
        <Notice
          tone="danger"
          title={messageOf('underage')}
          detail="No account was made, and your date of birth wasn't kept."
        />
        <Button
          variant="link"
          label="I entered the wrong date"
          onPress={() => setBlocked(false)}
        />
      </BlobScreen>
    );
  }
  return (
    <BlobScreen
      title="Make the night yours"
      subtitle={
        SUBTITLES[name] ?? 'Send songs to the DJ, right from the floor.'
      }>
      <DateField
        label="Date of birth"
        hint={`For ages ${MINIMUM_AGE} and over. Checked, never kept.`}
        value={birthDate}
        error={error}
        min={EARLIEST}
        max={today}
        openAt={addDays(today, -TYPICAL_AGE_IN_DAYS)}
        onChange={date => {
          setBirthDate(date);
          setError(undefined);
          onTyping();
        }}
      />
      <Button label="Continue" onPress={check} />
      <Button variant="link" label="I have an account" onPress={onSignIn} />
    </BlobScreen>
  );
};
