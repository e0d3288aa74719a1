import { logEndpoints } from '@foyer/contract/logs';
import { act, screen, waitFor } from '@testing-library/react-native';
import { ORG_ID } from '../support/fixtures';
import { buildAccessEvent, openLogs, setLogs } from '../support/logFixtures';
import { pressButton, pressControl, services } from '../support/testApp';
import { api } from '../support/testServers';

const TWO_ROW_CSV = 'Person\r\nAda\r\nSam\r\n';
const accessEvent = buildAccessEvent({ userName: '=Priya' });

function sendFile(response, headers = {}) {
  response.set({ 'x-row-count': '2', ...headers }).send(TWO_ROW_CSV);
}

function setExportResponder(respond) {
  api.setResponder(logEndpoints.exportAccessEvents, ({ query }, response) =>
    respond(response, query),
  );
}

async function waitForSharedPaths() {
  await waitFor(() => expect(services.sharing.sharedPaths).not.toEqual([]));
  return services.sharing.sharedPaths;
}

function waitUntilExportEnds() {
  return waitFor(() => expect(screen.queryByText('Exporting…')).toBeNull());
}

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  setLogs({ accessEvents: [accessEvent] });
  setExportResponder((response) => sendFile(response));
  await openLogs();
  await screen.findByText('1 event');
});

it("shares the backend's file, not the loaded rows", async () => {
  await pressButton('Export');

  const [path] = await waitForSharedPaths();
  expect(await services.files.readTextFile(path)).toBe('Person\r\nAda\r\nSam\r\n');
});

it("exports with the list's filter", async () => {
  await pressControl('radio', 'Granted');

  await pressButton('Export');

  await waitForSharedPaths();
  expect(api.listRequests(logEndpoints.exportAccessEvents)).toEqual([
    { query: { orgId: ORG_ID, result: 'granted' } },
  ]);
});

it.each([
  [
    'the connection drops',
    (response) => response.write('Person\r\n', () => response.destroy()),
    'The download did not finish, so nothing was shared.',
  ],
  [
    'the body ends after a whole row',
    (response) => sendFile(response, { 'x-row-count': '3' }),
    'The download did not finish, so nothing was shared.',
  ],
  [
    'the backend is busy',
    (response) => response.sendStatus(429),
    'Other exports are running. Try again in a minute.',
  ],
  ['the backend fails', (response) => response.sendStatus(500), 'The export could not be created.'],
])('shares nothing if %s', async (_title, respond, expectedMessage) => {
  setExportResponder(respond);

  await pressButton('Export');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(services.sharing.sharedPaths).toEqual([]);
});

it('shares the file on Retry', async () => {
  setExportResponder((response) => response.sendStatus(500));
  await pressButton('Export');
  await screen.findByText('The export could not be created.');
  setExportResponder((response) => sendFile(response));

  await pressButton('Retry');

  expect(await waitForSharedPaths()).toHaveLength(1);
});

it('does not share a file that arrives after Cancel', async () => {
  const pendingResponse = new Promise((resolve) => setExportResponder(resolve));
  const readTextFile = jest.spyOn(services.files, 'readTextFile');
  await pressButton('Export');
  const response = await pendingResponse;

  await pressButton('Cancel export');
  sendFile(response);

  await waitFor(() => expect(readTextFile).toHaveBeenCalled());
  await act(() => readTextFile.mock.results[0].value);
  expect(services.sharing.sharedPaths).toEqual([]);
});

describe('above 50,000 rows', () => {
  function setSecondFileResponder(respond) {
    setExportResponder((response, { cursor }) =>
      cursor === 'second' ? respond(response) : sendFile(response, { 'x-next-cursor': 'second' }),
    );
  }

  beforeEach(async () => {
    api.setResponse(logEndpoints.countAccessEvents, { rowCount: 50_001 });
    await pressButton('Export');
  });

  it('shows the number of files', async () => {
    expect(
      await screen.findByText('A file holds up to 50,000 rows, so you will get 2 numbered files.'),
    ).toBeOnTheScreen();
  });

  it('shares numbered files', async () => {
    setSecondFileResponder(sendFile);

    await pressButton('Export 2 files');

    expect(await waitForSharedPaths()).toEqual([
      expect.stringMatching(/^foyer-access-.*-part-1\.csv$/),
      expect.stringMatching(/^foyer-access-.*-part-2\.csv$/),
    ]);
  });

  it('shows which file is downloading', async () => {
    setSecondFileResponder(() => {});

    await pressButton('Export 2 files');

    expect(await screen.findByText('File 2 of 2 · 0 kB')).toBeOnTheScreen();
  });

  it('does not share the first file if the second fails', async () => {
    setSecondFileResponder((response) => response.destroy());

    await pressButton('Export 2 files');

    await screen.findByText('The download did not finish, so nothing was shared.');
    expect(services.sharing.sharedPaths).toEqual([]);
  });
});

describe('offline', () => {
  beforeEach(async () => {
    await act(() => services.connectivity.setNetworkType('none'));
    await pressButton('Export');
    await screen.findByText('Export saved rows only?');
  });

  it('exports the cached rows after confirmation', async () => {
    await pressButton('Export saved rows');

    const [path] = await waitForSharedPaths();
    expect(await services.files.readTextFile(path)).toContain(
      `\r\n2025-07-01 12:00:05+01:00,Riverside,Front door,'=Priya,App,Granted,${accessEvent.id}\r\n`,
    );
  });

  it('writes no file without confirmation', async () => {
    await pressButton('Close');

    await waitUntilExportEnds();
    expect(services.files.filesByPath.size).toBe(0);
  });
});
