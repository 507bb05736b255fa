import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../../constants/metrics';
import {Stack} from '../layout/Stack';
import {Card} from './Card';
import {Divider} from './Divider';
import {Text} from './Text';

type Props = PropsWithChildren<{title?: string}>;

/** A few rows in one card, with lines between them. */
export const RowGroup = ({title, children}: Props): ReactElement => (
  <Stack gap="sm">
    {title ? (
      <Text variant="smallStrong" tone="muted" level={2}>
        {title}
      </Text>
    ) : null}
    <Card gap="xs" style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  </Stack>
);

const styles = StyleSheet.create({card: {paddingVertical: space.xs}});
