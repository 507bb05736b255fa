import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radius, shadows, space, widths} from '../../constants/metrics';
import {themedStyles, useTheme} from '../../hooks/useTheme';
import {Button} from '../controls/Button';
import {Text} from '../display/Text';
import {Stack} from '../layout/Stack';
import type {ToastContent} from './showToast';

type Props = ToastContent & {onDone: () => void};

export const ToastCard = ({
  title,
  detail,
  tone = 'success',
  action,
  onDone,
}: Props): ReactElement => {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <View role="alert" style={styles.card}>
      <View
        style={[styles.accent, {backgroundColor: colors.tones[tone].text}]}
      />
      <Stack grow gap="xxs" style={styles.words}>
        <Text variant="smallStrong">{title}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Stack>
      {action && (
        <Button
          compact
          variant="link"
          label={action.label}
          onPress={() => {
            onDone();
            action.onPress();
          }}
        />
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  card: {
    width: '90%',
    maxWidth: widths.dialog,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingEnd: space.sm,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.button,
    borderColor: colors.cardEdge,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  accent: {width: 6, alignSelf: 'stretch'},
  words: {paddingVertical: space.lg},
}));
