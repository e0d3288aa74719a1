import { randomUUID } from 'node:crypto';
import { deviceHistoryEndpoints } from '@foyer/contract/deviceHistory';
import { deviceEndpoints } from '@foyer/contract/devices';
import { screen } from '@testing-library/react-native';
import {
  buildController,
  buildDeviceEvent,
  buildTestReport,
  CONTROLLER_ID,
} from '../support/deviceFixtures';
import { buildPage } from '../support/fixtures';
import { launchSignedIn, navigateTo, pressButton, pressControl } from '../support/testApp';
import { api, socketServer } from '../support/testServers';

const { listDeviceEvents, listTestReports, runControllerTest, getTestReport } =
  deviceHistoryEndpoints;
const report = buildTestReport();

function setEvents(...events) {
  api.setResponse(listDeviceEvents, ({ query }) =>
    buildPage(events.filter(({ kind }) => kind === query.kind)),
  );
}

async function openDevice(role = 'engineer') {
  await launchSignedIn(role);
  navigateTo('DeviceDetail', { controllerId: CONTROLLER_ID });
  await screen.findByText('FC-1001');
}

beforeEach(() => {
  api.setResponse(
    deviceEndpoints.getController,
    buildController({ entrances: [{ id: randomUUID(), name: 'Front door', relay: 1 }] }),
  );
  api.setResponse(runControllerTest, report);
  api.setResponse(getTestReport, report);
  setEvents();
});

describe('history', () => {
  it.each([
    ['Events', 'event', 'panel_unregistered', 'Panel disconnected'],
    ['Alarms', 'alarm', 'door_forced', 'Door forced open'],
    ['Alarms', 'alarm', 'MAINS_LOST', 'Mains lost'],
    ['I/O', 'io', 'relay_pulsed', 'Lock released'],
  ])('%s shows the %s code %s as "%s"', async (tabName, kind, code, expectedLabel) => {
    setEvents(buildDeviceEvent({ kind, code }));
    await openDevice();

    await pressControl('tab', tabName);

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it('adds a row after device:event', async () => {
    await openDevice();
    await screen.findByText('No events yet');
    setEvents(buildDeviceEvent());

    await socketServer.emitEvent('device:event', { controllerId: CONTROLLER_ID });

    expect(await screen.findByText('Controller started')).toBeOnTheScreen();
  });

  it('opens a stored report', async () => {
    api.setResponse(listTestReports, buildPage([report]));
    await openDevice();
    await pressControl('tab', 'Tests');

    await pressButton(/Test passed/);

    expect(await screen.findByText('Emailed to reports@example.com')).toBeOnTheScreen();
  });
});

it('applies device:status', async () => {
  await openDevice();

  await socketServer.emitEvent('device:status', {
    controllerId: CONTROLLER_ID,
    status: 'alarm',
    lastSeen: new Date().toISOString(),
  });

  expect(await screen.findByText('Alarm')).toBeOnTheScreen();
});

describe('Run test', () => {
  beforeEach(async () => {
    await openDevice();
    await pressButton('Run test');
  });

  it('names the entrances that would open before sending a request', async () => {
    expect(await screen.findByText(/will open.*Front door/)).toBeOnTheScreen();
    expect(api.listRequests(runControllerTest)).toEqual([]);
  });

  it.each([
    ['Test without unlocking', false],
    ['Test and unlock 1 entrance', true],
  ])('"%s" sends pulseRelays = %s', async (buttonName, pulseRelays) => {
    await pressButton(buttonName);

    await screen.findByText('Test passed');
    expect(api.listRequests(runControllerTest)).toMatchObject([{ body: { pulseRelays } }]);
  });

  it('shows the error of a failed request', async () => {
    api.setError(runControllerTest, 409, 'request_expired', 'That took too long.');

    await pressButton('Test without unlocking');

    expect(await screen.findByText('That took too long.')).toBeOnTheScreen();
  });
});

describe('Release', () => {
  it('is hidden from an engineer', async () => {
    await openDevice('engineer');

    expect(screen.queryByLabelText('Release controller')).toBeNull();
  });

  it('names the entrances that would stop working', async () => {
    await openDevice('admin');

    await pressButton('Release controller');

    expect(await screen.findByText(/Front door will stop ringing and unlocking/)).toBeOnTheScreen();
  });

  it('releases the controller after confirmation', async () => {
    api.setResponse(deviceEndpoints.releaseController);
    await openDevice('admin');

    await pressButton('Release controller');
    await pressButton('Release');

    expect(await screen.findByText('FC-1001 released')).toBeOnTheScreen();
  });

  it('shows progress while the request is slow', async () => {
    api.setResponse(deviceEndpoints.releaseController, () => new Promise(() => {}));
    await openDevice('admin');

    await pressButton('Release controller');
    await pressButton('Release');

    expect(await screen.findByText('One moment…')).toBeOnTheScreen();
  });

  it('dismisses its error when the screen closes', async () => {
    api.setError(deviceEndpoints.releaseController, 409, 'conflict', 'Try again.');
    await openDevice('admin');
    await pressButton('Release controller');
    await pressButton('Release');
    await screen.findByText('Try again.');

    await pressButton('Back');

    expect(screen.queryByText('Try again.')).not.toBeOnTheScreen();
  });
});
