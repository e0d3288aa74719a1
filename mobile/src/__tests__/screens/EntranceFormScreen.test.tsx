import { randomUUID } from 'node:crypto';
import { cameraEndpoints } from '@foyer/contract/cameras';
import { deviceEndpoints } from '@foyer/contract/devices';
import { entranceEndpoints } from '@foyer/contract/entrances';
import { entranceSettingsEndpoints } from '@foyer/contract/entranceSettings';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildController, CONTROLLER_ID } from '../support/deviceFixtures';
import { buildEntrance, BUILDING_ID, buildPage, SITE_ID } from '../support/fixtures';
import { deleteFormRecord, openSitesTab, saveForm } from '../support/sitesTab';
import { fillField, pressButton, pressControl, services } from '../support/testApp';
import { api } from '../support/testServers';

const entrance = buildEntrance({ controllerId: CONTROLLER_ID, relay: 1 });
const controller = buildController({
  relays: [
    { relay: 1, supportsPulseSeconds: true },
    { relay: 2, supportsPulseSeconds: false },
  ],
  entrances: [{ id: entrance.id, name: 'Front door', relay: 1 }],
});
const otherSiteController = buildController({
  id: randomUUID(),
  siteId: randomUUID(),
  serial: 'FC-2002',
});
const camera = {
  id: randomUUID(),
  siteId: SITE_ID,
  siteName: 'Riverside',
  name: 'Porch',
  isOnline: true,
  streamUrl: '/media',
  entranceIds: [],
};

beforeEach(async () => {
  api.setResponse(deviceEndpoints.listControllers, buildPage([controller, otherSiteController]));
  api.setResponse(cameraEndpoints.listCameras, buildPage([camera]));
  api.setResponse(entranceEndpoints.getEntrance, entrance);
  await openSitesTab({ entrances: [entrance] });
});

async function selectOption(fieldLabel: string, optionName: RegExp) {
  await pressButton(fieldLabel);
  await pressControl('radio', optionName);
}

async function saveNewEntrance() {
  await fillField('Name', 'Side gate');
  const [request] = await saveForm(entranceSettingsEndpoints.createEntrance, entrance);
  return request.body;
}

describe('a new entrance', () => {
  beforeEach(() => pressButton(/Add entrance$/));

  it('needs only a name', async () => {
    expect(await saveNewEntrance()).toMatchObject({
      buildingId: BUILDING_ID,
      name: 'Side gate',
      type: 'door',
      controllerId: null,
      pulseSeconds: 5,
    });
  });

  it('is saved with its type, controller, relay and camera', async () => {
    await selectOption('Type', /Gate/);
    await selectOption('Controller', /FC-1001/);
    await selectOption('Relay', /Relay 2/);
    await selectOption('Camera', /Porch/);

    expect(await saveNewEntrance()).toMatchObject({
      type: 'gate',
      controllerId: CONTROLLER_ID,
      relay: 2,
      cameraId: camera.id,
    });
  });

  it("is not offered another site's controller", async () => {
    await pressButton('Controller');

    await screen.findByText('FC-1001');
    expect(screen.queryByText('FC-2002')).toBeNull();
  });

  it('is offered a relay in use with the name of its entrance', async () => {
    await selectOption('Controller', /FC-1001/);

    await pressButton('Relay');

    expect(await screen.findByText('Already opens Front door')).toBeOnTheScreen();
  });

  it('needs a relay once it has a controller', async () => {
    await selectOption('Controller', /FC-1001/);

    await pressButton('Save');

    expect(await screen.findByText('Choose the relay that opens this entrance')).toBeOnTheScreen();
  });
});

describe('the location check', () => {
  beforeEach(async () => {
    await pressButton(/Add entrance$/);
    fireEvent(await screen.findByLabelText('Location check'), 'valueChange', true);
  });

  it('says that it also stops remote unlock during a call', () => {
    expect(screen.getByText(/also stops remote unlock during a call/)).toBeOnTheScreen();
  });

  it('takes the current location', async () => {
    services.location.result = {
      status: 'available',
      location: { lat: 51.448900123, lng: -2.6012, accuracyM: 7.2 },
    };

    await pressButton('Use my current location');

    await screen.findByText('Accurate to about 8 m.');
    expect(await saveNewEntrance()).toMatchObject({
      requireNearby: true,
      lat: 51.4489,
      lng: -2.6012,
      radiusM: 100,
    });
  });

  it('takes a typed position with a decimal comma or a minus sign', async () => {
    await fillField('Latitude', '51,45');
    await fillField('Longitude', '-2.6');

    expect(await saveNewEntrance()).toMatchObject({ lat: 51.45, lng: -2.6 });
  });

  it.each([
    [{ status: 'unavailable' }, /Your location is unavailable/],
    [{ status: 'mocked' }, /Turn off mock locations/],
    [
      { status: 'available', location: { lat: 0, lng: 0, accuracyM: 900 } },
      /900 m, which is more than the radius/,
    ],
  ])('explains the location result %j', async (result, expectedMessage) => {
    services.location.result = result;

    await pressButton('Use my current location');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('offers the system settings after a refused permission', async () => {
    services.location.result = { status: 'permissionDenied' };
    await pressButton('Use my current location');

    await pressButton('Open settings');

    expect(services.permissions.openedSettings).toEqual(['app']);
  });

  it('states the range of the radius', async () => {
    await fillField('Radius (metres)', '5');

    await pressButton('Save');

    expect(await screen.findByText('Enter 20 to 500 metres')).toBeOnTheScreen();
  });
});

describe('an existing entrance', () => {
  beforeEach(async () => {
    await pressButton(/Front door/);
    await pressButton('Edit');
  });

  it('sends only the changed fields', async () => {
    await fillField('Unlock time (seconds)', '12');

    expect(await saveForm(entranceSettingsEndpoints.updateEntrance, entrance)).toEqual([
      { params: { entranceId: entrance.id }, body: { pulseSeconds: 12 } },
    ]);
  });

  it('clears the relay with the controller', async () => {
    await selectOption('Controller', /Not assigned/);

    expect(await saveForm(entranceSettingsEndpoints.updateEntrance, entrance)).toMatchObject([
      { body: { controllerId: null, relay: null } },
    ]);
  });

  it('shows "Set on the device" for a relay without supportsPulseSeconds', async () => {
    await selectOption('Relay', /Relay 2/);

    expect(await screen.findByLabelText('Unlock time')).toHaveDisplayValue('Set on the device');
  });

  it('returns to the tree after its deletion', async () => {
    await deleteFormRecord(entranceSettingsEndpoints.deleteEntrance);

    expect(await screen.findByLabelText('Search sites')).toBeOnTheScreen();
  });
});
