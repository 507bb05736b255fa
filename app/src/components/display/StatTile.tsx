import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {radius} from '../../constants/metrics';
import {Row} from '../layout/Row';
import type {IconComponent} from '../theme/primitives';
import {Card} from './Card';
import {IconTile} from './IconTile';
import {Text} from './Text';

type Props = {
  icon: IconComponent;
  label: string;
  value: string | number;
  onPress?: () => void;
};

export const StatTile = ({
  icon,
  label,
  value,
  onPress,
}: Props): ReactElement => (
  <Card onPress={onPress} style={styles.tile}>
    <Row gap="sm">
      <IconTile icon={icon} size={32} />
      <Text variant="label" tone="muted" style={styles.label}>
        {label}
      </Text>
    </Row>
    <Text variant="figure">{value}</Text>
  </Card>
);

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    borderRadius: radius.button,
  },
  label: {flex: 1},
});
