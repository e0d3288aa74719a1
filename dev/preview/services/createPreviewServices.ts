import type { Services } from '../../../mobile/src/services';
import { FakeServices } from '../../fakes/FakeServices';
import { createDevPasskeys } from '../../fakes/passkeys';
import { createBrowserCalling } from './browserCalling';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { createBrowserFileServices } from './browserFiles';
import { BrowserQrScanner } from './BrowserQrScanner';
import { createBrowserStorage } from './browserStorage';
import { BrowserWatch } from './BrowserWatch';
import { BrowserVideoView, browserWebRtc } from './browserWebRtc';

export type PreviewServices = Services &
  Pick<
    FakeServices,
    'connectivity' | 'location' | 'haptics' | 'biometrics' | 'permissions' | 'watch'
  >;

/** The in-memory fakes, with a browser implementation wherever a person can try the real effect. */
export function createPreviewServices(phoneId: string): PreviewServices {
  const storage = createBrowserStorage(phoneId);
  return {
    ...new FakeServices(location.origin, storage),
    ...createBrowserCalling(storage),
    ...createBrowserFileServices(),
    passkeys: createDevPasskeys(location.origin),
    webRtc: browserWebRtc,
    watch: new BrowserWatch(),
    views: {
      VideoView: BrowserVideoView,
      QrScanner: BrowserQrScanner,
      DateTimePicker: BrowserDateTimePicker,
    },
  };
}
