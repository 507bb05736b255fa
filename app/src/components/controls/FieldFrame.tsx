import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from '../display/Text';
import {Row} from '../layout/Row';
import {Stack} from '../layout/Stack';

export type FieldFrameProps = {
  label?: string;
  hint?: string;
  /** Shown in place of the hint. */
  error?: string;
};

type Props = PropsWithChildren<
  FieldFrameProps & {counter?: {used: number; limit: number}}
>;

/** The label above any input, and its hint, error and counter below. */
export const FieldFrame = ({
  label,
  hint,
  error,
  counter,
  children,
}: Props): ReactElement => (
  <Stack style={styles.frame}>
    {label ? <Text variant="label">{label}</Text> : null}
    {children}
    {error || hint || counter ? (
      <Row align="flex-start">
        <Stack grow>
          {error ? (
            <Text role="alert" variant="small" tone="danger">
              {error}
            </Text>
          ) : null}
          {hint && !error ? (
            <Text variant="caption" tone="muted">
              {hint}
            </Text>
          ) : null}
        </Stack>
        {counter && (
          <Text
            variant="caption"
            tone={counter.used > counter.limit ? 'danger' : 'muted'}>
            {`${counter.used}/${counter.limit}`}
          </Text>
        )}
      </Row>
    ) : null}
  </Stack>
);

const styles = StyleSheet.create({frame: {gap: 6}});
