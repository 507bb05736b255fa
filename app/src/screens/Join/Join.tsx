import {readJoinCode} from '@live-requests/domain/codes';
import Camera from 'lucide-react-native/icons/camera';
import {useEffect, useRef, useState, type ReactElement} from 'react';
import {Button} from '../../components/controls/Button';
import {
  CodeBoxes,
  type CodeBoxesHandle,
} from '../../components/controls/CodeBoxes';
import {LoadingState} from '../../components/feedback/LoadingState';
import {showToast} from '../../components/feedback/showToast';
import {DarkPalette} from '../../components/theme/DarkPalette';
import {useGoBack} from '../../hooks/useGoBack';
import type {ScreenProps} from '../../navigation/types';
import type {PermissionRefusal} from '../../services/device/types';
import {lazyPart} from '../../utils/lazyPart';
import {Waiting} from '../Start/Waiting';
import {TypingFrame} from './TypingFrame';
import {useJoin} from './useJoin';

// Someone who came by link never needs the camera's code.
const ScannerFrame = lazyPart(
  async () => (await import('./ScannerFrame')).ScannerFrame,
);

/** Joins by link, by scanning, or by typing the six characters. */
export const Join = ({
  route,
  navigation,
}: ScreenProps<'Join'>): ReactElement => {
  const linked = route.params?.code;
  const goBack = useGoBack();
  const boxes = useRef<CodeBoxesHandle>(null);
  const [camera, setCamera] = useState<'on' | 'off' | PermissionRefusal>(
    linked ? 'off' : 'on',
  );
  const [linkFailed, setLinkFailed] = useState(false);
  const joining = useJoin(
    eventId => navigation.replace('Hub', {eventId}),
    () => boxes.current?.clear(),
  );

  const join = useRef(joining.join);
  join.current = joining.join;
  useEffect(() => {
    if (linked) {
      join.current(readJoinCode(linked) ?? linked);
    }
  }, [linked]);
  if (joining.error && !linkFailed) {
    setLinkFailed(true);
  }

  const onScan = (text: string) => {
    const code = readJoinCode(text);
    if (code) {
      joining.join(code);
    } else {
      showToast({title: "That QR isn't an event code", scheme: 'dark'});
    }
  };

  const entry = (
    <>
      <CodeBoxes
        ref={boxes}
        label="Event code"
        hint={camera === 'on' ? 'Or type the six characters.' : undefined}
        error={joining.problem}
        autoFocus={camera !== 'on'}
        onChange={joining.clearError}
        onFilled={joining.join}
      />
      {joining.sending && <LoadingState label="Joining" />}
      {joining.canRetry && <Button label="Retry" onPress={joining.retry} />}
    </>
  );

  if (linked && !linkFailed) {
    return <Waiting />;
  }
  return camera === 'on' ? (
    <DarkPalette>
      <ScannerFrame onBack={goBack} onScan={onScan} onUnavailable={setCamera}>
        {entry}
      </ScannerFrame>
    </DarkPalette>
  ) : (
    <TypingFrame onBack={goBack} cameraBlocked={camera === 'blocked'}>
      {entry}
      {(camera === 'off' || camera === 'denied') && (
        <Button
          variant="link"
          icon={Camera}
          label="Scan the QR instead"
          onPress={() => setCamera('on')}
        />
      )}
    </TypingFrame>
  );
};
