import type {AxiosRequestConfig} from 'axios';
import type {View} from 'react-native';

/** A paired TV's token is kept apart, so signing out never unpairs the screen. */
export type TokenSlot = 'user' | 'display';

export type TokenStore = {
  read(slot: TokenSlot): Promise<string | null>;
  save(slot: TokenSlot, token: string): Promise<void>;
  clear(slot: TokenSlot): Promise<void>;
};

export type PermissionName = 'camera' | 'location' | 'notifications';

/**
 * `denied` can be asked for (again), `blocked` only changes in the system's
 * settings, and `unavailable` means the device or page has no such feature.
 */
export type PermissionState = 'granted' | 'denied' | 'blocked' | 'unavailable';

export type PermissionRefusal = Exclude<PermissionState, 'granted'>;

export type LocateResult =
  {status: 'granted'; lat: number; lng: number} | {status: PermissionRefusal};

export type ShareContent = {title: string; message?: string; url?: string};

export type TextFile = {name: string; mimeType: string; text: string};

/** `copied` and `downloaded` happen without a sheet, so the caller says so. */
export type ShareOutcome = 'shared' | 'copied' | 'downloaded' | 'cancelled';

export type PickedFile = {
  name: string;
  /** In bytes; null when the file's provider does not tell. */
  size: number | null;
  /** Spread into an axios request to send the file's bytes as its body. */
  upload: Pick<AxiosRequestConfig, 'data' | 'headers' | 'transformRequest'>;
};

export type Poster = {
  /** The drawn poster, which a browser prints alone on a page. */
  view: View | null;
  /** The QR's `getRef`, which a phone shares as a picture. */
  qr?: {toDataURL(done: (base64: string) => void): void} | null;
  title: string;
  url: string;
};

/** Handlers by `KeyboardEvent.key`; letters in lower case. */
export type Shortcuts = Readonly<Record<string, (() => void) | undefined>>;

export type Fullscreen = {
  /** True while a tap is needed to fill the screen, as browsers demand. */
  canEnter: boolean;
  enter(): void;
};

export type PositionReader = (
  onPosition: (position: {
    coords: {latitude: number; longitude: number};
  }) => void,
  onFailure: () => void,
  options: {enableHighAccuracy: boolean; maximumAge: number; timeout: number},
) => void;
