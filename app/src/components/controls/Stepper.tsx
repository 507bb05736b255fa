import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {radius, sizes, space} from '../../constants/metrics';
import {themedStyles} from '../../hooks/useTheme';
import {Text} from '../display/Text';
import {Row} from '../layout/Row';
import {IconButton} from './IconButton';

type Props = {
  /** What is counted. The buttons are read as "Increase <label>". */
  label: string;
  value: number;
  min?: number;
  max: number;
  onChange: (value: number) => void;
  disabled?: boolean;
};

export const Stepper = ({
  label,
  value,
  min = 0,
  max,
  onChange,
  disabled,
}: Props): ReactElement => {
  const styles = useStyles();
  return (
    <Row gap="xs" role="group" aria-label={label}>
      <IconButton
        icon={Minus}
        variant="outline"
        label={`Decrease ${label}`}
        disabled={disabled || value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="strong" centered aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        variant="outline"
        label={`Increase ${label}`}
        disabled={disabled || value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
};

const useStyles = themedStyles(colors => ({
  value: {
    minWidth: sizes.target,
    padding: space.sm,
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: colors.fieldEdge,
  },
}));
