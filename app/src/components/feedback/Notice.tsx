import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, sizes, space} from '../../constants/metrics';
import type {Tone} from '../../constants/palettes';
import {useTheme} from '../../hooks/useTheme';
import {Button} from '../controls/Button';
import {Text} from '../display/Text';
import {Stack} from '../layout/Stack';
import {Box, type IconComponent} from '../theme/primitives';

export type NoticeProps = {
  title: string;
  detail?: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: {label: string; onPress: () => void};
};

const toneIcons: Partial<Record<Tone, IconComponent>> = {
  danger: CircleAlert,
  success: CircleCheck,
};

export const Notice = ({
  title,
  detail,
  tone = 'brand',
  icon: Icon = toneIcons[tone] ?? Info,
  action,
}: NoticeProps): ReactElement => {
  const {colors} = useTheme();
  const {text, fill} = colors.tones[tone];
  return (
    <Box
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live={tone === 'danger' ? 'assertive' : 'polite'}
      style={[styles.notice, {backgroundColor: fill}]}>
      <View style={[styles.disc, {backgroundColor: colors.page}]}>
        <Icon size={sizes.icon} color={text} />
      </View>
      <Stack grow gap="xxs">
        <Text variant="smallStrong" tone={tone}>
          {title}
        </Text>
        {detail ? <Text variant="small">{detail}</Text> : null}
      </Stack>
      {action && (
        <Button
          compact
          variant="quiet"
          style={{backgroundColor: colors.page}}
          {...action}
        />
      )}
    </Box>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
  },
  disc: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
