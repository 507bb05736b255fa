import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import {useRef, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {space} from '../../constants/metrics';
import {brand} from '../../constants/palettes';
import type {PermissionRefusal} from '../../services/device/types';
import {IconButton} from '../controls/IconButton';
import {CameraView} from './CameraView';

/** A code counts again only after it has been out of sight for this long. */
const REPEAT_AFTER_MS = 2500;

const BRACKETS =
  'M2 22V10a8 8 0 0 1 8-8h12M78 2h12a8 8 0 0 1 8 8v12M98 78v12a8 8 0 0 1-8 8H78M22 98H10a8 8 0 0 1-8-8V78';

type Props = {
  /** False releases the camera, as when another screen is on top. */
  active?: boolean;
  onScan: (text: string) => void;
  /** The caller offers typing instead; mounting again asks again. */
  onUnavailable: (why: PermissionRefusal) => void;
};

/** Fills its parent, and asks for the camera when first active. */
export const QrScanner = ({
  active = true,
  onScan,
  onUnavailable,
}: Props): ReactNode => {
  const [hasTorch, setHasTorch] = useState(false);
  const [torchOn, setTorchOn] = useState(false);
  const lastSeen = useRef({text: '', at: 0});

  const onCode = (text: string) => {
    const previous = lastSeen.current;
    const at = Date.now();
    lastSeen.current = {text, at};
    if (text !== previous.text || at - previous.at > REPEAT_AFTER_MS) {
      onScan(text);
    }
  };

  return (
    <View style={styles.scanner}>
      {active && (
        <CameraView
          torchOn={torchOn}
          onCode={onCode}
          onTorchFound={() => setHasTorch(true)}
          onRefused={onUnavailable}
        />
      )}
      <View
        accessible
        role="img"
        aria-label="Camera. Point it at the QR code."
        style={styles.aim}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={BRACKETS}
            fill="none"
            stroke={brand.orange}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {active && hasTorch && (
        <View style={styles.torch}>
          <IconButton
            icon={torchOn ? FlashlightOff : Flashlight}
            label={torchOn ? 'Turn the torch off' : 'Turn the torch on'}
            variant={torchOn ? 'filled' : 'tinted'}
            onPress={() => setTorchOn(!torchOn)}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  scanner: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: brand.night,
  },
  aim: {
    position: 'absolute',
    width: '70%',
    height: '70%',
    maxWidth: 260,
    maxHeight: 260,
  },
  torch: {position: 'absolute', right: space.lg, bottom: space.xl},
});
