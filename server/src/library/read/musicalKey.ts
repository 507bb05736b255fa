const NOTES = 'C Db D Eb E F F# G Ab A Bb B'.split(' ');

/** Names a key that is stored as a number of semitones above C. */
export function keyName(pitch: number, isMinor: boolean): string | undefined {
  const note = NOTES[pitch];
  return note && (isMinor ? `${note}m` : note);
}
