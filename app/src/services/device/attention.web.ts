const NOTES_HZ = [880, 1319];
const NOTE_GAP_S = 0.12;
const RING_S = 0.4;

let audio: AudioContext | undefined;

// Browsers refuse both sound and vibration until the page has been touched.
const isAllowed = (): boolean =>
  navigator.userActivation?.hasBeenActive ?? true;

export const buzz = (): void => {
  if (isAllowed()) {
    navigator.vibrate?.(200);
  }
};

export const chime = async (): Promise<void> => {
  if (!isAllowed()) {
    return;
  }
  const context = (audio ??= new AudioContext());
  await context.resume();
  NOTES_HZ.forEach((frequency, index) => {
    const start = context.currentTime + index * NOTE_GAP_S;
    const tone = new OscillatorNode(context, {frequency});
    const volume = new GainNode(context);
    tone.connect(volume).connect(context.destination);
    volume.gain.setValueAtTime(0.25, start);
    volume.gain.exponentialRampToValueAtTime(0.001, start + RING_S);
    tone.start(start);
    tone.stop(start + RING_S);
  });
};
