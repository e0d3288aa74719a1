import { deviceHistoryEndpoints } from '@foyer/contract/deviceHistory';
import { screen } from '@testing-library/react-native';
import { buildTestReport, CONTROLLER_ID } from '../support/deviceFixtures';
import { launchSignedIn, navigateTo, pressButton } from '../support/testApp';
import { api, socketServer } from '../support/testServers';

const sentReport = buildTestReport();

async function openReport(fields) {
  api.setResponse(deviceHistoryEndpoints.getTestReport, { ...sentReport, ...fields });
  await launchSignedIn('engineer');
  navigateTo('TestReport', { controllerId: CONTROLLER_ID, reportId: sentReport.id });
  await screen.findByText('Checks');
}

it("shows the result, and each item's name, detail and status", async () => {
  await openReport({
    passed: false,
    items: [{ name: 'Relay 2', status: 'failed', detail: 'No response' }],
  });

  expect(screen.root).toHaveTextContent(/Test failed.*Relay 2No responseFailed/);
});

it('lists failed items first', async () => {
  await openReport({
    items: [
      { name: 'Clock', status: 'passed', detail: '' },
      { name: 'Relay 2', status: 'failed', detail: '' },
    ],
  });

  expect(screen.root).toHaveTextContent(/Relay 2.*Clock/);
});

it('updates the delivery status after device:event', async () => {
  await openReport({ deliveryStatus: 'pending' });
  api.setResponse(deviceHistoryEndpoints.getTestReport, {
    ...sentReport,
    deliveryStatus: 'failed',
  });

  await socketServer.emitEvent('device:event', { controllerId: CONTROLLER_ID });

  expect(
    await screen.findByText('The email to reports@example.com was not delivered.'),
  ).toBeOnTheScreen();
});

it('resends a failed email on Retry', async () => {
  await openReport({ deliveryStatus: 'failed' });
  api.setResponse(deviceHistoryEndpoints.resendTestReport, () => {
    api.setResponse(deviceHistoryEndpoints.getTestReport, sentReport);
    return sentReport;
  });

  await pressButton('Retry');

  expect(await screen.findByText('Emailed to reports@example.com')).toBeOnTheScreen();
});
