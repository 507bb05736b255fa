import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radius, space} from '../../constants/metrics';
import {themedStyles} from '../../hooks/useTheme';
import {Row} from '../layout/Row';
import {Stack} from '../layout/Stack';
import {Divider} from './Divider';
import {Text} from './Text';

export type PriceLine = {label: string; value: string};

type Props = {
  title: string;
  lines: readonly PriceLine[];
  total: PriceLine;
  /** Small print, such as when it is refunded. */
  note?: string;
};

export const PriceSummary = ({
  title,
  lines,
  total,
  note,
}: Props): ReactElement => {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Text variant="strong" style={styles.strip}>
        {title}
      </Text>
      <Stack style={styles.body}>
        {lines.map(({label, value}, index) => (
          <Row key={index} align="flex-start" justify="space-between">
            <Text variant="small" tone="muted" style={styles.label}>
              {label}
            </Text>
            <Text variant="smallStrong" style={styles.value}>
              {value}
            </Text>
          </Row>
        ))}
        {lines.length > 0 && <Divider />}
        <Row wrap justify="space-between">
          <Text variant="strong">{total.label}</Text>
          <Text variant="title" tone="brand">
            {total.value}
          </Text>
        </Row>
        {note ? (
          <Text variant="caption" tone="muted">
            {note}
          </Text>
        ) : null}
      </Stack>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.warmEdge,
    backgroundColor: colors.card,
  },
  strip: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.selected,
  },
  body: {padding: space.lg},
  label: {flexShrink: 1},
  value: {maxWidth: '65%', textAlign: 'right'},
}));
