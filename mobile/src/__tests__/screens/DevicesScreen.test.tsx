import { randomUUID } from 'node:crypto';
import { deviceEndpoints } from '@foyer/contract/devices';
import { screen } from '@testing-library/react-native';
import { buildController, CONTROLLER_ID } from '../support/deviceFixtures';
import { buildPage } from '../support/fixtures';
import { fillField, launchSignedIn, pressButton, pressControl } from '../support/testApp';
import { api, socketServer } from '../support/testServers';

const onlineController = buildController();
const offlineController = buildController({
  id: randomUUID(),
  serial: 'FC-2002',
  siteName: 'Old Mill',
  status: 'offline',
  lastSeen: null,
});

async function openDevices(...controllers) {
  api.setResponse(deviceEndpoints.listControllers, buildPage(controllers));
  await launchSignedIn('engineer');
  await pressControl('tab', 'Devices');
}

function emitStatus(status) {
  return socketServer.emitEvent('device:status', {
    controllerId: CONTROLLER_ID,
    status,
    lastSeen: onlineController.lastSeen,
  });
}

it('opens the scanner from the empty state', async () => {
  await openDevices();

  await pressButton('Scan a label');

  expect(await screen.findByTestId('qr-scanner')).toBeOnTheScreen();
});

it("shows the last-seen time in the site's timezone", async () => {
  await openDevices(onlineController);

  expect(await screen.findByText(/2 Mar 2020, 14:30/)).toBeOnTheScreen();
});

it('says that a controller has never connected', async () => {
  await openDevices(offlineController);

  expect(await screen.findByText(/Never connected/)).toBeOnTheScreen();
});

it.each([
  ['alarm', 'Alarm'],
  ['offline', 'Offline'],
])('applies the device:status %s', async (status, expectedLabel) => {
  await openDevices(onlineController);
  await screen.findByText('Online');

  await emitStatus(status);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

it.each([
  [{ lastSeen: '2020-03-02T09:00:10.000Z' }, 'Online'],
  [{ status: 'offline' }, 'Offline'],
])('prefers the refetched %j to an earlier device:status', async (fields, expectedLabel) => {
  await openDevices(onlineController);
  await screen.findByText('Online');
  await emitStatus('alarm');
  await screen.findByText('Alarm');
  api.setResponse(deviceEndpoints.listControllers, buildPage([buildController(fields)]));

  await socketServer.emitEvent('access:changed', {});

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

it('filters by status', async () => {
  await openDevices(onlineController, offlineController);

  await pressControl('radio', 'Offline (1)');

  expect(await screen.findByText(/^FC-/)).toHaveTextContent('FC-2002');
});

it('searches by site', async () => {
  await openDevices(onlineController, offlineController);

  await fillField('Search devices', 'mill');

  expect(await screen.findByText(/^FC-/)).toHaveTextContent('FC-2002');
});
