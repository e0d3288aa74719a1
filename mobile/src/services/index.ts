import type { PushGateway, SystemCallUi } from './calling';
import type { AppConfig, Connectivity, Haptics, LocationProvider, Sharing } from './device';
import type { Permissions } from './permissions';
import type { Biometrics, Passkeys, TokenStorage } from './security';
import type { FileStorage, ImageCache, KeyValueStorage } from './storage';
import type { NativeViews } from './views';
import type { Watch } from './watch';
import type { WebRtc } from './webRtc';

/** Everything that reaches the phone's hardware or OS. The entry point supplies it. */
export interface Services {
  config: AppConfig;
  connectivity: Connectivity;
  location: LocationProvider;
  haptics: Haptics;
  sharing: Sharing;
  storage: KeyValueStorage;
  imageCache: ImageCache;
  files: FileStorage;
  tokenStorage: TokenStorage;
  passkeys: Passkeys;
  biometrics: Biometrics;
  permissions: Permissions;
  pushGateway: PushGateway;
  systemCallUi: SystemCallUi;
  watch: Watch;
  webRtc: WebRtc;
  views: NativeViews;
}

let currentServices: Services | null = null;

export function setServices(services: Services): void {
  currentServices = services;
}

export function getServices(): Services {
  if (!currentServices) throw new Error('getServices was called before initializeApp');
  return currentServices;
}
