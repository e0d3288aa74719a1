import { accountEndpoints } from '@foyer/contract/account';
import { entranceEndpoints } from '@foyer/contract/entrances';
import { pinEndpoints } from '@foyer/contract/pins';
import { screen } from '@testing-library/react-native';
import { buildAccount, buildMembership, buildPage, USER_ID } from '../support/fixtures';
import { buildPin, frontDoor, waitForRequest } from '../support/peopleFixtures';
import {
  fillField,
  launchSignedIn,
  pickWallClock,
  pressButton,
  pressControl,
} from '../support/testApp';
import { api } from '../support/testServers';

const visitorPin = buildPin({ userId: USER_ID, label: 'Groceries' });

async function openVisitorPins(...pins) {
  api.setResponse(
    accountEndpoints.getAccount,
    buildAccount(buildMembership({ visitorPinsEnabled: true })),
  );
  api.setResponse(entranceEndpoints.listEntrances, buildPage([frontDoor]));
  api.setResponse(pinEndpoints.listVisitorPins, buildPage(pins));
  api.setResponse(pinEndpoints.createVisitorPin, { ...visitorPin, code: '73920415' });
  api.setResponse(pinEndpoints.revokeVisitorPin, visitorPin);
  await launchSignedIn();
  await pressButton(/Visitor PINs/);
}

async function fillForm() {
  await openVisitorPins();
  await pressButton('New visitor PIN');
  await fillField('Who is it for?', 'Groceries');
}

it('explains an empty list', async () => {
  await openVisitorPins();

  expect(await screen.findByText('No visitor PINs yet')).toBeOnTheScreen();
});

it("shows when a PIN was used, in the site's timezone", async () => {
  await openVisitorPins({ ...visitorPin, lastUsedAt: '2024-07-01T13:05:00Z' });

  expect(await screen.findByText(/Used: 1 Jul 2024, 14:05/)).toBeOnTheScreen();
});

it('revokes a PIN after a confirmation', async () => {
  await openVisitorPins(visitorPin);

  await pressButton(/Groceries/);
  await pressButton('Revoke PIN');
  await pressButton('Revoke');

  expect((await waitForRequest(pinEndpoints.revokeVisitorPin)).params).toEqual({
    pinId: visitorPin.id,
  });
});

describe('the visitor PIN form', () => {
  it.each([
    ['Delivery', 'delivery'],
    ['Visitor', 'visitor'],
  ])("sends the type %s with the resident's only entrance", async (label, kind) => {
    await fillForm();

    await pressControl('tab', label);
    await pressButton('Create PIN');

    expect((await waitForRequest(pinEndpoints.createVisitorPin)).body).toMatchObject({
      kind,
      label: 'Groceries',
      entranceIds: [frontDoor.id],
    });
  });

  it('shows the generated code', async () => {
    await fillForm();

    await pressButton('Create PIN');

    expect(await screen.findByText('73920415')).toBeOnTheScreen();
  });

  it('rejects a window of more than 30 days', async () => {
    await fillForm();
    await pickWallClock('Valid to date', '2090-01-01');

    await pressButton('Create PIN');

    expect(await screen.findByText('A visitor PIN can last at most 30 days')).toBeOnTheScreen();
  });
});
