import { entranceEndpoints } from '@foyer/contract/entrances';
import { mediaEndpoints } from '@foyer/contract/media';
import { screen, waitFor } from '@testing-library/react-native';
import { buildCamera, listPeerStates, setCameras } from '../support/cameraFixtures';
import { buildEntrance, buildPage } from '../support/fixtures';
import { launchSignedIn, navigateTo, pressButton } from '../support/testApp';
import { api, socketServer } from '../support/testServers';

function setEntrance(entrance) {
  api.setResponse(entranceEndpoints.listEntrances, buildPage([entrance]));
  api.setResponse(entranceEndpoints.getEntrance, entrance);
}

async function openEntrance(entrance, role = 'resident') {
  setEntrance(entrance);
  await launchSignedIn(role);
  navigateTo('EntranceDetail', { entranceId: entrance.id });
  await screen.findByText('Door control');
}

it('shows the controller and the location check', async () => {
  await openEntrance(
    buildEntrance({ controllerSerial: 'FC-1001', relay: 2, requireNearby: true, radiusM: 80 }),
  );

  expect(screen.getByText('FC-1001')).toBeOnTheScreen();
  expect(screen.getByText('Within 80 m')).toBeOnTheScreen();
});

it.each([
  ['admin', 1],
  ['operator', 0],
])('gives an %s %i Edit buttons', async (role, expectedCount) => {
  await openEntrance(buildEntrance(), role);

  expect(screen.queryAllByLabelText('Edit')).toHaveLength(expectedCount);
});

describe('with a linked camera', () => {
  const camera = buildCamera();
  const entrance = buildEntrance({ cameraId: camera.id });

  beforeEach(async () => {
    setCameras(camera);
    await openEntrance(entrance);
    await screen.findByText('Live');
  });

  it('streams that camera', () => {
    expect(api.listRequests(mediaEndpoints.openCameraMedia)).toMatchObject([
      { params: { cameraId: camera.id } },
    ]);
  });

  it('closes the stream when access ends', async () => {
    setEntrance({ ...entrance, canUnlock: false });

    await socketServer.emitEvent('access:changed', {});

    await waitFor(() => expect(listPeerStates()).toEqual(['closed']));
  });

  it('replaces the stream with a full-screen one', async () => {
    await pressButton('Full screen');

    await waitFor(() =>
      expect(screen.getByTestId('video-view')).toHaveProp('objectFit', 'contain'),
    );
    expect(listPeerStates()).toEqual(['closed', 'open']);
  });
});
