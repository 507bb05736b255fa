import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, CameraType} from 'react-native-camera-kit';
import {requestPermission} from '../../services/device/permissions';
import type {PermissionState} from '../../services/device/types';
import type {CameraViewProps} from './types';

/** Asks for the camera first, since camera-kit only shows black without it. */
export const CameraView = ({
  torchOn,
  onCode,
  onTorchFound,
  onRefused,
}: CameraViewProps): ReactNode => {
  const [granted, setGranted] = useState(false);
  const onAnswer = useEffectEvent((state: PermissionState) => {
    if (state === 'granted') {
      setGranted(true);
      // camera-kit cannot tell, and ignores the setting where there is no torch.
      onTorchFound();
    } else {
      onRefused(state);
    }
  });

  useEffect(() => {
    let mounted = true;
    requestPermission('camera')
      .catch((): PermissionState => 'unavailable')
      .then(state => mounted && onAnswer(state));
    return () => {
      mounted = false;
    };
  }, []);

  return granted ? (
    <Camera
      style={StyleSheet.absoluteFill}
      cameraType={CameraType.Back}
      resizeMode="cover"
      torchMode={torchOn ? 'on' : 'off'}
      scanBarcode
      allowedBarcodeTypes={['qr']}
      scanThrottleDelay={300}
      onReadCode={({nativeEvent}) => onCode(nativeEvent.codeStringValue)}
      onError={() => onRefused('unavailable')}
    />
  ) : null;
};
