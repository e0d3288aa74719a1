import { callEndpoints } from '@foyer/contract/calls';
import { screen, within } from '@testing-library/react-native';
import { buildCall } from '../support/callFixtures';
import { buildPage } from '../support/fixtures';
import { launchSignedIn, pressButton, pressControl } from '../support/testApp';
import { serveCall } from '../support/testCalls';
import { api, socketServer } from '../support/testServers';

const missedCall = buildCall({ entranceName: 'Side gate', outcome: 'missed' });
const unlockedCall = buildCall({ entranceName: 'Main lobby', outcome: 'unlocked' });

function setCalls(...calls) {
  api.setResponse(callEndpoints.listCalls, buildPage(calls));
}

async function openCallsTab(role = 'resident') {
  await launchSignedIn(role);
  await pressControl('tab', 'Calls');
}

it('shows the empty state', async () => {
  await openCallsTab();

  expect(await screen.findByText('No calls yet')).toBeOnTheScreen();
});

it("shows a call's thumbnail, outcome and time in the site's timezone", async () => {
  setCalls({
    ...missedCall,
    startedAt: '2024-03-05T14:30:00Z',
    timezone: 'Asia/Kathmandu',
    thumbnailUrl: '/thumbnail',
  });

  await openCallsTab();

  const row = within(await screen.findByRole('button', { name: /Side gate/ }));
  expect(row.getByText(/5 Mar 2024, 20:15/)).toBeOnTheScreen();
  expect(row.getByText('Missed')).toBeOnTheScreen();
  expect(await row.findByLabelText('Visitor at Side gate')).toBeOnTheScreen();
});

it('filters by outcome', async () => {
  await openCallsTab();

  await pressControl('radio', 'Missed');

  await screen.findByText('No missed calls');
  expect(api.listRequests(callEndpoints.listCalls).map(({ query }) => query.outcome)).toContain(
    'missed',
  );
});

it('loads the next page when the end of the list is visible', async () => {
  const pages = { first: buildPage([missedCall], 'page-2'), 'page-2': buildPage([unlockedCall]) };
  api.setResponse(callEndpoints.listCalls, ({ query }) => pages[query.cursor ?? 'first']);

  await openCallsTab();

  expect(await screen.findByText('Main lobby')).toBeOnTheScreen();
});

it('adds a call when the backend reports it', async () => {
  await openCallsTab();
  await screen.findByText('No calls yet');
  setCalls(missedCall);

  await socketServer.emitEvent('call:updated', { callId: missedCall.id });

  expect(await screen.findByText('Side gate')).toBeOnTheScreen();
});

it('retries after an error', async () => {
  api.setError(callEndpoints.listCalls, 500, 'internal', 'Something went wrong.');
  await openCallsTab();
  await screen.findByText('Something went wrong.');
  setCalls(missedCall);

  await pressButton('Retry');

  expect(await screen.findByText('Side gate')).toBeOnTheScreen();
});

it.each([
  ['Calls', openCallsTab],
  ['Home', launchSignedIn],
])('lets an operator who was not rung answer from %s', async (_screenName, openScreen) => {
  setCalls(serveCall());
  await openScreen('operator');

  await pressButton('Answer Front door');

  expect(await screen.findByRole('button', { name: 'Hang up' })).toBeOnTheScreen();
});

it('opens the detail of a listed call that cannot be fetched', async () => {
  setCalls({ ...unlockedCall, answeredByName: 'Alex Reid' });
  api.setResponder(callEndpoints.getCall, (_request, response) => response.destroy());
  await openCallsTab();

  await pressButton(/Main lobby/);

  expect(await screen.findByText('Alex Reid')).toBeOnTheScreen();
});
