import {useState, type CSSProperties, type ReactNode} from 'react';
import {View} from 'react-native';
import {sizes} from '../../constants/metrics';
import {typography} from '../../constants/typography';
import {useTheme} from '../../hooks/useTheme';
import {FieldFrame} from '../controls/FieldFrame';
import type {DateFieldProps} from './types';
import {useDateBoxStyles} from './useDateBoxStyles';

// Without a maximum, browsers wait for a six-digit year.
const BY_MODE = {
  date: {type: 'date', last: '9999-12-31'},
  datetime: {type: 'datetime-local', last: '9999-12-31T23:59'},
} as const;

export const DateField = ({
  label,
  hint,
  error,
  value,
  onChange,
  mode = 'date',
  min,
  max = BY_MODE[mode].last,
  onBlur,
  testID,
}: DateFieldProps): ReactNode => {
  const {colors, scheme} = useTheme();
  const box = useDateBoxStyles();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View
        style={[
          box.box,
          focused && box.focused,
          Boolean(error) && box.invalid,
        ]}>
        <input
          type={BY_MODE[mode].type}
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-description={error ?? hint}
          data-testid={testID}
          value={value}
          min={min}
          max={max}
          onChange={event => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={{
            ...inputStyle,
            color: value ? colors.heading : colors.muted,
            colorScheme: scheme,
          }}
        />
      </View>
    </FieldFrame>
  );
};

const inputStyle: CSSProperties = {
  flex: 1,
  minWidth: 0,
  minHeight: sizes.field - 2,
  padding: 0,
  border: 0,
  outline: 0,
  appearance: 'none',
  background: 'none',
  font: `${typography.body.fontSize}px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
};
