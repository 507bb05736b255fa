import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type CSSProperties,
  type ReactNode,
} from 'react';
import type {CameraViewProps} from './types';

const SCAN_EVERY_MS = 200;
const SCAN_WIDTH = 720;

const readFrame = (
  video: HTMLVideoElement,
  canvas: HTMLCanvasElement,
): ImageData | undefined => {
  canvas.width = Math.min(SCAN_WIDTH, video.videoWidth);
  canvas.height = (canvas.width * video.videoHeight) / video.videoWidth;
  const context = canvas.getContext('2d', {willReadFrequently: true});
  context?.drawImage(video, 0, 0, canvas.width, canvas.height);
  return context?.getImageData(0, 0, canvas.width, canvas.height);
};

/** Streams the back camera into `video` and reads it until `signal` aborts. */
const scan = async (
  video: HTMLVideoElement,
  signal: AbortSignal,
  onCode: (text: string) => void,
): Promise<MediaStreamTrack | undefined> => {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: {facingMode: 'environment', width: {ideal: 1280}},
  });
  const [track] = stream.getVideoTracks();
  if (signal.aborted) {
    track?.stop();
    return undefined;
  }
  signal.addEventListener('abort', () => track?.stop());
  video.srcObject = stream;

  const {default: decode} = await import('jsqr');
  const canvas = document.createElement('canvas');
  const tick = (): void => {
    if (signal.aborted) {
      return;
    }
    const frame = video.videoWidth > 0 && readFrame(video, canvas);
    const code = frame && decode(frame.data, frame.width, frame.height);
    if (code && code.data) {
      onCode(code.data);
    }
    setTimeout(tick, SCAN_EVERY_MS);
  };
  tick();
  return track;
};

export const CameraView = ({
  torchOn,
  onCode,
  onTorchFound,
  onRefused,
}: CameraViewProps): ReactNode => {
  const video = useRef<HTMLVideoElement>(null);
  const [torch, setTorch] = useState<MediaStreamTrack>();

  const onRead = useEffectEvent(onCode);
  const onStarted = useEffectEvent((track?: MediaStreamTrack) => {
    if (track && 'torch' in (track.getCapabilities?.() ?? {})) {
      setTorch(track);
      onTorchFound();
    }
  });
  // Plain HTTP has no `mediaDevices`, which arrives here as a TypeError.
  const onFailed = useEffectEvent((error: Error) =>
    onRefused(error.name === 'NotAllowedError' ? 'blocked' : 'unavailable'),
  );

  useEffect(() => {
    const stop = new AbortController();
    if (video.current) {
      scan(video.current, stop.signal, text => onRead(text)).then(
        track => onStarted(track),
        (error: Error) => stop.signal.aborted || onFailed(error),
      );
    }
    return () => stop.abort();
  }, []);

  useEffect(() => {
    const setting = {torch: torchOn} as MediaTrackConstraintSet;
    // A hot or flat phone may refuse; scanning goes on without the light.
    torch?.applyConstraints({advanced: [setting]}).catch(() => {});
  }, [torch, torchOn]);

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      aria-hidden
      style={videoStyle}
    />
  );
};

const videoStyle: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
