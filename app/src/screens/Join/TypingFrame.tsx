import CameraOff from 'lucide-react-native/icons/camera-off';
import Ticket from 'lucide-react-native/icons/ticket';
import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {IconTile} from '../../components/display/IconTile';
import {Text} from '../../components/display/Text';
import {Notice} from '../../components/feedback/Notice';
import {InnerHeader} from '../../components/layout/InnerHeader';
import {Screen} from '../../components/layout/Screen';
import {Stack} from '../../components/layout/Stack';
import {space} from '../../constants/metrics';
import {openAppSettings} from '../../services/device/permissions';

type Props = PropsWithChildren<{onBack: () => void; cameraBlocked: boolean}>;

const toSettings = openAppSettings
  ? {label: 'Settings', onPress: openAppSettings}
  : undefined;

/** Code entry without a camera. */
export const TypingFrame = ({
  onBack,
  cameraBlocked,
  children,
}: Props): ReactElement => (
  <Screen header={<InnerHeader title="Join an event" onBack={onBack} />}>
    <Stack gap="section" style={styles.form}>
      <Stack align="center">
        <IconTile icon={Ticket} size={72} />
        <Text variant="title" level={2} centered>
          Type the code
        </Text>
        <Text tone="muted" centered>
          It's under the QR on the venue's screens and posters.
        </Text>
      </Stack>
      {children}
      {cameraBlocked && (
        <Notice
          tone="neutral"
          icon={CameraOff}
          title="Camera access is off"
          detail="Typing the code works just as well."
          action={toSettings}
        />
      )}
    </Stack>
  </Screen>
);

const styles = StyleSheet.create({
  form: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    paddingTop: space.lg,
  },
});
