import { randomUUID } from 'node:crypto';
import { cameraEndpoints } from '@foyer/contract/cameras';
import { entranceEndpoints } from '@foyer/contract/entrances';
import { screen } from '@testing-library/react-native';
import { buildCamera, setCameras } from '../support/cameraFixtures';
import { buildEntrance, buildPage } from '../support/fixtures';
import {
  fillField,
  launchSignedIn,
  navigateTo,
  pressButton,
  pressControl,
} from '../support/testApp';
import { api } from '../support/testServers';

const camera = buildCamera();
const gate = buildEntrance({ name: 'Gate', cameraId: randomUUID() });
const otherSiteDoor = buildEntrance({
  name: 'Mill door',
  siteId: randomUUID(),
  siteName: 'Old Mill',
});

beforeEach(async () => {
  setCameras(camera);
  api.setResponse(cameraEndpoints.updateCamera, camera);
  api.setResponse(entranceEndpoints.listEntrances, buildPage([gate, otherSiteDoor]));
  await launchSignedIn('admin');
  navigateTo('Camera', { cameraId: camera.id });
  await pressButton('Edit camera');
});

it('saves the name and the linked entrances', async () => {
  await fillField('Name', ' Front steps ');
  await pressButton('Entrances');
  await pressControl('checkbox', /Gate/);
  await pressButton('Done');

  await pressButton('Save');

  await screen.findByText('Camera saved');
  expect(api.listRequests(cameraEndpoints.updateCamera)).toEqual([
    { params: { cameraId: camera.id }, body: { name: 'Front steps', entranceIds: [gate.id] } },
  ]);
});

it("offers only the entrances at the camera's site", async () => {
  await pressButton('Entrances');

  expect(await screen.findAllByRole('checkbox')).toHaveLength(1);
});

it('warns that an entrance will lose its current camera', async () => {
  await pressButton('Entrances');

  expect(await screen.findByText('Block A · Replaces its current camera')).toBeOnTheScreen();
});

it('requires a name', async () => {
  await fillField('Name', ' ');

  await pressButton('Save');

  expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
});
