import { randomUUID } from 'node:crypto';
import { entranceEndpoints } from '@foyer/contract/entrances';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildEntrance, buildPage } from '../support/fixtures';
import { fillField, launchSignedIn, pressButton, pressControl } from '../support/testApp';
import { api, socketServer } from '../support/testServers';

const frontDoor = buildEntrance({ name: 'Front door' });
const cafeGate = buildEntrance({ name: 'Café gate', siteId: randomUUID(), siteName: 'Old Mill' });

function setEntrances(...entrances) {
  api.setResponse(entranceEndpoints.listEntrances, buildPage(entrances));
}

async function listUnlockLabels() {
  return (await screen.findAllByLabelText(/^Unlock /)).map(
    (button) => button.props.accessibilityLabel,
  );
}

it('shows the specified empty state', async () => {
  await launchSignedIn();

  expect(await screen.findByText('No entrances yet — ask your administrator.')).toBeOnTheScreen();
});

it('leads an admin with no entrances to Sites', async () => {
  await launchSignedIn('admin');

  await pressButton('Set up your property');

  expect(await screen.findByRole('heading', { name: 'Sites' })).toBeOnTheScreen();
});

it('shows skeleton rows while the list loads', async () => {
  api.setResponse(entranceEndpoints.listEntrances, () => new Promise(() => {}));

  await launchSignedIn();

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

it('lists favourites first', async () => {
  setEntrances(frontDoor, { ...cafeGate, favouritePosition: 1 });

  await launchSignedIn();

  await screen.findByText('Front door');
  expect(await listUnlockLabels()).toEqual(['Unlock Café gate', 'Unlock Front door']);
});

it('searches without regard to case or accents', async () => {
  setEntrances(frontDoor, cafeGate);
  await launchSignedIn();

  await fillField('Search entrances', ' CAFE ');

  expect(await listUnlockLabels()).toEqual(['Unlock Café gate']);
});

it('filters by site', async () => {
  setEntrances(frontDoor, cafeGate);
  await launchSignedIn();

  await pressControl('radio', 'Riverside');

  expect(await listUnlockLabels()).toEqual(['Unlock Front door']);
});

it('adds a favourite on a long press', async () => {
  setEntrances(frontDoor);
  api.setResponse(entranceEndpoints.addFavourite, () =>
    setEntrances({ ...frontDoor, favouritePosition: 1 }),
  );
  await launchSignedIn();

  fireEvent(await screen.findByText('Front door'), 'longPress');

  expect(await screen.findByText('Favourites')).toBeOnTheScreen();
});

it('loads the list on Retry after a failure', async () => {
  api.setError(entranceEndpoints.listEntrances, 500, 'internal_error', 'Something went wrong.');
  await launchSignedIn();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  setEntrances(frontDoor);

  fireEvent.press(retryButton);

  expect(await screen.findByText('Front door')).toBeOnTheScreen();
});

it('shows a new grant after access:changed', async () => {
  await launchSignedIn();
  await screen.findByText(/No entrances yet/);
  setEntrances(frontDoor);

  await socketServer.emitEvent('access:changed', {});

  expect(await screen.findByText('Front door')).toBeOnTheScreen();
});

it.each([
  [{ nextAccessAt: '2099-07-01T00:00:00Z' }, 'Access starts: 1 Jul 2099, 05:45 (Kathmandu time)'],
  [{ accessEndedAt: '2020-07-01T00:00:00Z' }, 'Access ended: 1 Jul 2020, 05:45 (Kathmandu time)'],
])("explains %j in the site's timezone", async (fields, expectedCaption) => {
  setEntrances(buildEntrance({ canUnlock: false, timezone: 'Asia/Kathmandu', ...fields }));

  await launchSignedIn('guest');

  expect(await screen.findByText(expectedCaption)).toBeOnTheScreen();
});

it('refetches an entrance once its access has started', async () => {
  setEntrances({ ...frontDoor, canUnlock: false, nextAccessAt: new Date().toISOString() });
  await launchSignedIn('guest');
  await screen.findByText(/^Access starts/);

  setEntrances(frontDoor);

  expect(await screen.findByText('Block A')).toBeOnTheScreen();
});

it('opens Entrance detail on a press', async () => {
  setEntrances(frontDoor);
  await launchSignedIn();

  await pressButton('Front door');

  expect(await screen.findByText('Door control')).toBeOnTheScreen();
});

it.each([
  ['admin', ['Home', 'Calls', 'Sites', 'People', 'Devices']],
  ['operator', ['Home', 'Calls', 'Sites', 'People']],
  ['engineer', ['Home', 'Sites', 'Devices']],
  ['resident', ['Home', 'Calls']],
  ['guest', []],
])('gives role %s the tabs %j', async (role, expectedTabs) => {
  await launchSignedIn(role);

  expect(screen.queryAllByRole('tab').map((tab) => tab.props.accessibilityLabel)).toEqual(
    expectedTabs,
  );
});

it.each([
  ['admin', ['Logs', 'CCTV']],
  ['operator', ['Logs', 'CCTV']],
  ['engineer', ['Logs']],
  ['resident', []],
])('gives role %s the shortcuts %j', async (role, expectedShortcuts) => {
  await launchSignedIn(role);

  expect(
    screen.queryAllByText(/^(Logs|CCTV|Visitor PINs)$/).map((text) => text.props.children),
  ).toEqual(expectedShortcuts);
});
