import { cameraEndpoints } from '@foyer/contract/cameras';
import { screen, waitFor } from '@testing-library/react-native';
import { setAppState } from '../support/appState';
import { buildCamera, setCameras } from '../support/cameraFixtures';
import { launchSignedIn, pressButton, services } from '../support/testApp';
import { api } from '../support/testServers';

async function openCctv() {
  await launchSignedIn('operator');
  await pressButton('CCTV');
}

it('explains an empty grid', async () => {
  setCameras();

  await openCctv();

  expect(await screen.findByText('No cameras yet')).toBeOnTheScreen();
});

it('shows a still for an online camera and a message for an offline one', async () => {
  setCameras(buildCamera(), buildCamera({ name: 'Car park', isOnline: false }));

  await openCctv();

  expect(await screen.findAllByTestId('camera-still')).not.toEqual([]);
  expect(screen.getByLabelText('Car park, Riverside, offline')).toHaveTextContent(/Camera offline/);
});

it('says so when a still fails', async () => {
  setCameras(buildCamera());
  api.setError(cameraEndpoints.getCameraStill, 409, 'camera_offline', 'Camera offline');

  await openCctv();

  expect(await screen.findByText('No picture')).toBeOnTheScreen();
});

it('requests no still while the app is in the background', async () => {
  setCameras(buildCamera({ name: 'Porch' }));
  const loadImage = jest.spyOn(services.imageCache, 'loadImage');
  await launchSignedIn('operator');
  setAppState('background');

  await pressButton('CCTV');

  await screen.findByText('Porch');
  expect(loadImage).not.toHaveBeenCalled();
});

it('deletes its stills when it closes', async () => {
  setCameras(buildCamera());
  await openCctv();
  await screen.findAllByTestId('camera-still');

  await pressButton('Back');

  await waitFor(() => expect(services.imageCache.urisByUrl.size).toBe(0));
});
