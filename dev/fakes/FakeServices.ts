import type { Services } from '../../mobile/src/services';
import type { AppConfig } from '../../mobile/src/services/device';
import type { KeyValueStorage } from '../../mobile/src/services/storage';
import { FakePushGateway, FakeSystemCallUi } from './calling';
import { FakeConnectivity, FakeHaptics, FakeLocationProvider, FakeSharing } from './device';
import { FakeWatch } from './FakeWatch';
import { FakeFileStorage } from './files';
import { FakeBiometrics, FakePasskeys, FakePermissions } from './security';
import { FakeImageCache, FakeKeyValueStorage, FakeTokenStorage } from './storage';
import { fakeViews } from './views';
import { FakeWebRtc } from './webRtc';

/** In-memory services. React Native tests use all of them; the preview replaces some. */
export class FakeServices implements Services {
  readonly config: AppConfig;
  readonly tokenStorage: FakeTokenStorage;
  readonly connectivity = new FakeConnectivity();
  readonly location = new FakeLocationProvider();
  readonly haptics = new FakeHaptics();
  readonly sharing = new FakeSharing();
  readonly imageCache = new FakeImageCache();
  readonly files = new FakeFileStorage();
  readonly passkeys = new FakePasskeys();
  readonly biometrics = new FakeBiometrics();
  readonly permissions = new FakePermissions();
  readonly pushGateway = new FakePushGateway();
  readonly systemCallUi = new FakeSystemCallUi();
  readonly webRtc = new FakeWebRtc();
  readonly watch = new FakeWatch();
  readonly views = fakeViews;

  constructor(
    backendUrl: string,
    readonly storage: KeyValueStorage = new FakeKeyValueStorage(),
  ) {
    this.config = { apiUrl: backendUrl, mediaUrl: backendUrl, phoneName: 'Test phone' };
    this.tokenStorage = new FakeTokenStorage(storage);
  }
}
