import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Picture} from '../../assets/Picture';
import type {PictureName} from '../../assets/pictures';
import {space} from '../../constants/metrics';
import {Text} from '../display/Text';
import {Stack} from '../layout/Stack';

/** Children go under the hint: the button that fills the emptiness. */
type Props = PropsWithChildren<{
  picture: PictureName;
  title: string;
  hint?: string;
}>;

export const EmptyState = ({
  picture,
  title,
  hint,
  children,
}: Props): ReactElement => (
  <Stack align="center" justify="center" gap="lg" style={styles.state}>
    <Picture name={picture} />
    <Stack gap="xs" style={styles.words}>
      <Text variant="subheading" centered>
        {title}
      </Text>
      {hint ? (
        <Text variant="small" tone="muted" centered>
          {hint}
        </Text>
      ) : null}
    </Stack>
    {children}
  </Stack>
);

const styles = StyleSheet.create({
  state: {flexGrow: 1, paddingVertical: space.section},
  words: {maxWidth: 300},
});
