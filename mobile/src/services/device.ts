import type { Location } from '@foyer/contract/location';

export type Unsubscribe = () => void;

export interface AppConfig {
  /** Origin of the backend, without a trailing slash. */
  apiUrl: string;
  /** Origin that serves the `/media` endpoints, without a trailing slash. */
  mediaUrl: string;
  /** Identifies this phone in the list of signed-in phones, such as "Pixel 9". */
  phoneName: string;
}

export interface Connectivity {
  /** Reports the current state, then every change, including one from Wi-Fi to mobile data. */
  onChange(listener: (state: { isConnected: boolean; networkType: string }) => void): Unsubscribe;
}

export type LocationResult =
  | { status: 'available'; location: Location }
  | { status: 'permissionDenied' | 'unavailable' | 'mocked' };

export interface LocationProvider {
  /** With `canPrompt`, requests the permission first if it has not been granted. */
  getLocation(options: { canPrompt: boolean }): Promise<LocationResult>;
}

export interface Haptics {
  playFeedback(type: 'selection' | 'success' | 'error'): void;
}

export interface Sharing {
  copyText(text: string): void;
  /** Both share methods also resolve when the user dismisses the share sheet. */
  shareText(text: string): Promise<void>;
  shareCsvFiles(paths: string[]): Promise<void>;
}
