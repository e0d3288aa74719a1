import type { Services } from '../../../mobile/src/services';
import type { KeyValueStorage } from '../../../mobile/src/services/storage';
import { FakePushGateway, FakeSystemCallUi } from '../../fakes/calling';

export function createBrowserCalling(
  _storage: KeyValueStorage,
): Pick<Services, 'pushGateway' | 'systemCallUi'> {
  return { pushGateway: new FakePushGateway(), systemCallUi: new FakeSystemCallUi() };
}
