import { callEndpoints } from '@foyer/contract/calls';
import { render, screen } from '@testing-library/react-native';
import { App } from '../../../App';
import { buildCall } from '../support/callFixtures';
import { launchSignedIn, navigateTo, pressButton, services } from '../support/testApp';
import { launchInBackground, serveCall } from '../support/testCalls';
import { api, serverUrl } from '../support/testServers';

async function openCallDetail(call) {
  await launchSignedIn();
  navigateTo('CallDetail', { callId: call.id });
}

function tapMissedCallNotification() {
  const call = serveCall(buildCall({ entranceName: 'Side gate', outcome: 'missed' }));
  return services.pushGateway.taps.emitEvent({ type: 'missedCall', callId: call.id });
}

it('shows the full snapshot', async () => {
  await openCallDetail(
    serveCall(buildCall({ snapshotUrl: '/snapshot', thumbnailUrl: '/thumbnail' })),
  );

  expect(await screen.findByLabelText('Snapshot of the visitor')).toHaveProp('source', {
    uri: `${serverUrl}/snapshot`,
  });
});

it('says that a call has no snapshot', async () => {
  await openCallDetail(serveCall(buildCall({ outcome: 'missed', snapshotUrl: null })));

  expect(await screen.findByText('This call has no snapshot.')).toBeOnTheScreen();
});

it('shows who answered, and for how long', async () => {
  const call = buildCall({
    outcome: 'unlocked',
    answeredByName: 'Alex Reid',
    answeredAt: '2026-03-05T14:30:05Z',
    endedAt: '2026-03-05T14:31:17Z',
  });

  await openCallDetail(serveCall(call));

  expect(await screen.findByText('Alex Reid')).toBeOnTheScreen();
  expect(screen.getByText('1:12')).toBeOnTheScreen();
});

it('answers a call that is still ringing', async () => {
  await openCallDetail(serveCall());

  await pressButton('Answer Front door');

  expect(await screen.findByText(/^In call/)).toBeOnTheScreen();
});

it("shows the backend's message for an unknown call", async () => {
  api.setError(callEndpoints.getCall, 404, 'not_found', 'This call was not found.');

  await openCallDetail(buildCall());

  expect(await screen.findByText('This call was not found.')).toBeOnTheScreen();
});

it('opens from a missed-call notification', async () => {
  await launchSignedIn();

  await tapMissedCallNotification();

  expect(await screen.findByText('Side gate')).toBeOnTheScreen();
});

it('opens from a missed-call notification that launches the app', async () => {
  await launchInBackground();
  await tapMissedCallNotification();

  render(<App />);

  expect(await screen.findByText('Side gate')).toBeOnTheScreen();
});
