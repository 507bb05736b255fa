import Calendar from 'lucide-react-native/icons/calendar';
import moment from 'moment';
import {useState, type ReactNode} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import DatePicker from 'react-native-date-picker';
import {sizes} from '../../constants/metrics';
import {useTheme} from '../../hooks/useTheme';
import {FieldFrame} from '../controls/FieldFrame';
import {Touchable} from '../controls/Touchable';
import {Text} from '../display/Text';
import type {DateFieldProps} from './types';
import {useDateBoxStyles} from './useDateBoxStyles';

const BY_MODE = {
  date: {
    stored: 'YYYY-MM-DD',
    shown: 'D MMMM YYYY',
    unit: 'day',
    prompt: 'Choose a date',
  },
  datetime: {
    stored: 'YYYY-MM-DDTHH:mm',
    shown: 'ddd D MMM YYYY, HH:mm',
    unit: 'minute',
    prompt: 'Choose a date and time',
  },
} as const;

export const DateField = ({
  label,
  hint,
  error,
  value,
  onChange,
  mode = 'date',
  min,
  max,
  openAt,
  onBlur,
  testID,
}: DateFieldProps): ReactNode => {
  const {colors, scheme} = useTheme();
  const box = useDateBoxStyles();
  // Fixed on opening, so that a re-render cannot move the wheels.
  const [start, setStart] = useState<Date | null>(null);
  const {stored, shown, unit, prompt} = BY_MODE[mode];
  const text = value ? moment(value).format(shown) : prompt;
  const earliest = min ? moment(min) : undefined;
  const latest = max ? moment(max).endOf(unit) : undefined;

  const open = () => {
    const wanted = moment(value || openAt || undefined);
    const notTooLate = moment.min(wanted, latest ?? wanted);
    Keyboard.dismiss();
    setStart(moment.max(notTooLate, earliest ?? notTooLate).toDate());
  };
  const close = () => {
    setStart(null);
    onBlur?.();
  };

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={label}
        aria-valuetext={text}
        accessibilityHint={error ?? hint}
        testID={testID}
        onPress={open}
        style={[box.box, start && box.focused, Boolean(error) && box.invalid]}>
        <Text tone={value ? 'heading' : 'muted'} style={styles.text}>
          {text}
        </Text>
        <Calendar size={sizes.icon} color={colors.brandText} />
      </Touchable>
      {/* Mounted only while open: on Android each picker removes the others' listeners. */}
      {start && (
        <DatePicker
          modal
          open
          mode={mode}
          title={label}
          theme={scheme}
          buttonColor={colors.brandText}
          date={start}
          minimumDate={earliest?.toDate()}
          maximumDate={latest?.toDate()}
          onConfirm={date => {
            onChange(moment(date).format(stored));
            close();
          }}
          onCancel={close}
        />
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({text: {flex: 1}});
