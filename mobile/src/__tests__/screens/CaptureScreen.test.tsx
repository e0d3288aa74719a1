import { logEndpoints } from '@foyer/contract/logs';
import { screen } from '@testing-library/react-native';
import { buildCapture, openLogs, setLogs } from '../support/logFixtures';
import { pressButton, pressControl } from '../support/testApp';
import { api } from '../support/testServers';

async function openCapture(capture) {
  setLogs({ captures: [capture] });
  await openLogs();
  await pressControl('tab', 'Camera captures');
  await pressButton(/Front door/);
}

it('shows the full-size image', async () => {
  const capture = buildCapture();

  await openCapture(capture);

  expect(await screen.findByLabelText('Capture at Front door')).toBeOnTheScreen();
  expect(api.listRequests(logEndpoints.getCaptureImage)).toContainEqual({
    params: { captureId: capture.id },
    query: { size: 'full' },
  });
});

it('explains a deleted image', async () => {
  await openCapture(buildCapture({ imageUrl: null, thumbnailUrl: null }));

  expect(await screen.findByText('This picture is no longer kept.')).toBeOnTheScreen();
});
