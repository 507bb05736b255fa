import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../../constants/metrics';
import {brand} from '../../constants/palettes';
import {Text} from '../display/Text';
import {Stack} from '../layout/Stack';
import {Spinner} from '../theme/primitives';

type Props = {label?: string};

export const LoadingState = ({label}: Props): ReactElement => (
  <Stack align="center" justify="center" style={styles.state}>
    <Spinner
      aria-label={label ?? 'Loading'}
      size="large"
      color={brand.orange}
    />
    {label ? (
      <Text aria-hidden variant="small" tone="muted" centered>
        {label}
      </Text>
    ) : null}
  </Stack>
);

const styles = StyleSheet.create({state: {flexGrow: 1, padding: space.xl}});
