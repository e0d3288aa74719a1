import { mediaEndpoints } from '@foyer/contract/media';
import { act, screen, waitFor } from '@testing-library/react-native';
import { setAppState } from '../support/appState';
import {
  buildCamera,
  listPeerStates,
  MEDIA_SESSION_ID,
  setCameras,
} from '../support/cameraFixtures';
import { launchSignedIn, pressButton, services } from '../support/testApp';
import { api } from '../support/testServers';

jest.mock('@foyer/contract/timing', () => ({
  ...jest.requireActual('@foyer/contract/timing'),
  VIDEO_TIMEOUT_MS: 200,
}));

const camera = buildCamera({ name: 'Porch' });

async function openCamera() {
  await launchSignedIn('operator');
  await pressButton('CCTV');
  await pressButton('Porch, Riverside');
}

beforeEach(() => setCameras(camera));

describe('a live stream', () => {
  beforeEach(async () => {
    await openCamera();
    await screen.findByText('Live');
  });

  it('is shown uncropped', () => {
    expect(screen.getByTestId('video-view').props).toMatchObject({
      streamUrl: 'fake-stream',
      objectFit: 'contain',
    });
  });

  it('has no Edit button for an operator', () => {
    expect(screen.queryByLabelText('Edit camera')).toBeNull();
  });

  it('ends its media session when the screen is left', async () => {
    await pressButton('Back');

    await waitFor(() =>
      expect(api.listRequests(mediaEndpoints.closeMediaSession)).toEqual([
        { params: { mediaSessionId: MEDIA_SESSION_ID } },
      ]),
    );
  });

  it('closes in the background', async () => {
    setAppState('background');

    await waitFor(() => expect(listPeerStates()).toEqual(['closed']));
  });

  it('opens again in the foreground', async () => {
    setAppState('background');
    setAppState('active');

    await waitFor(() => expect(listPeerStates()).toEqual(['closed', 'open']));
  });

  it('opens again after a change from Wi-Fi to mobile data', async () => {
    await act(() => services.connectivity.setNetworkType('cellular'));

    await waitFor(() => expect(listPeerStates()).toEqual(['closed', 'open']));
  });

  it('removes the last frame when the connection fails', async () => {
    act(() => services.webRtc.peers[0].options.onStateChange('failed'));

    expect(await screen.findByText('The live video stopped.')).toBeOnTheScreen();
    expect(screen.queryByTestId('video-view')).toBeNull();
  });
});

it('connects on Retry after "Camera offline"', async () => {
  api.setError(mediaEndpoints.openCameraMedia, 409, 'camera_offline', 'Camera offline');
  await openCamera();
  await screen.findByText('Camera offline');
  setCameras(camera);

  await pressButton('Retry');

  expect(await screen.findByText('Live')).toBeOnTheScreen();
});

it('closes a stream that decodes no frame within VIDEO_TIMEOUT_MS', async () => {
  services.webRtc.isVideoAvailable = false;

  await openCamera();

  expect(await screen.findByText('No video from this camera.')).toBeOnTheScreen();
  expect(listPeerStates()).toEqual(['closed']);
});
