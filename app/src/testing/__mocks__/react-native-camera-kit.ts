// A test scans with fireEvent(screen.UNSAFE_getByType(Camera), 'readCode', event).
export const Camera = 'Camera';
export const CameraType = {Front: 'front', Back: 'back'};
