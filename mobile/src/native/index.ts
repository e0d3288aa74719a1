import { Config, type NativeConfig } from 'react-native-config';
import type { Services } from '../services';
import { biometrics } from './biometrics';
import { CallEvents } from './CallEvents';
import { parseAppConfig } from './config';
import { createConnectivity } from './connectivity';
import { FileImageCache } from './FileImageCache';
import { files } from './files';
import { haptics } from './haptics';
import { location } from './location';
import { NativePeer } from './NativePeer';
import { observeNotificationPresses } from './notifications';
import { passkeys } from './passkeys';
import {
  createPushGateway,
  createSystemCallUi,
  createWatch,
  DateTimePicker,
  permissions,
  QrScanner,
} from './platform';
import { sharing } from './sharing';
import { storage } from './storage';
import { tokenStorage } from './tokenStorage';
import { VideoView } from './views/VideoView';

/** Call it once, synchronously, from the entry point: it registers the background handlers. */
export function createNativeServices(settings: NativeConfig = Config): Services {
  const config = parseAppConfig(settings);
  const callEvents = new CallEvents();
  observeNotificationPresses(callEvents);
  return {
    config,
    connectivity: createConnectivity(),
    location,
    haptics,
    sharing,
    storage,
    imageCache: new FileImageCache(),
    files,
    tokenStorage,
    passkeys,
    biometrics,
    permissions,
    pushGateway: createPushGateway(callEvents, config.apiUrl),
    systemCallUi: createSystemCallUi(callEvents),
    watch: createWatch(),
    webRtc: { createPeer: (options) => new NativePeer(options) },
    views: { VideoView, QrScanner, DateTimePicker },
  };
}
