import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type {ReactElement} from 'react';
import type {PurchaseOutcome} from '../../services/billing/types';
import {Chip} from '../controls/Chip';
import {StatusChip} from '../display/StatusChip';
import {Text} from '../display/Text';
import {Row} from '../layout/Row';
import {Stack} from '../layout/Stack';

type Props = {
  value: PurchaseOutcome;
  onChange: (outcome: PurchaseOutcome) => void;
  disabled: boolean;
};

const OUTCOMES = [
  ['paid', 'Succeed'],
  ['failed', 'Fail'],
  ['cancelled', 'Abandon'],
] as const;

/** Says that no money moves, and picks how the local purchase ends. */
export const TestOutcome = ({
  value,
  onChange,
  disabled,
}: Props): ReactElement => (
  <Stack gap="xxs">
    <Row wrap gap="sm">
      <StatusChip label="Test payment" tone="info" icon={FlaskConical} />
      <Text variant="caption" tone="muted">
        No money moves. Make it:
      </Text>
    </Row>
    <Row wrap gap="sm" role="radiogroup" aria-label="Test outcome">
      {OUTCOMES.map(([outcome, label]) => (
        <Chip
          key={outcome}
          label={label}
          selected={outcome === value}
          disabled={disabled}
          onPress={() => onChange(outcome)}
        />
      ))}
    </Row>
  </Stack>
);
