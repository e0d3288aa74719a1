import { mediaEndpoints } from '@foyer/contract/media';
import { setCredentials } from '../../api/client';
import { closeMediaSession } from '../../api/media';
import { setServices } from '../../services';
import { MEDIA_SESSION_ID } from '../support/cameraFixtures';
import { services } from '../support/testApp';
import { api } from '../support/testServers';

beforeEach(() => {
  setServices(services);
  setCredentials({ token: 'fixture-token' });
});

describe('closeMediaSession', () => {
  it('resolves if the backend has already closed the session', async () => {
    api.setError(mediaEndpoints.closeMediaSession, 404, 'not_found', 'Stream not found.');

    await expect(closeMediaSession(MEDIA_SESSION_ID)).resolves.toBeUndefined();
  });

  it('rejects if the backend fails', async () => {
    api.setError(mediaEndpoints.closeMediaSession, 500, 'internal_error', 'Something went wrong.');

    await expect(closeMediaSession(MEDIA_SESSION_ID)).rejects.toMatchObject({
      code: 'internal_error',
    });
  });
});
