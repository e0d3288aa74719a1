import { peopleImportEndpoints } from '@foyer/contract/peopleImport';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setPeopleResponses, waitForRequest } from '../support/peopleFixtures';
import { fillField, launchSignedIn, pressButton, pressControl, services } from '../support/testApp';
import { api } from '../support/testServers';

const { previewPeopleImport, applyPeopleImport } = peopleImportEndpoints;
const PLAN_HASH = 'a'.repeat(64);
const PREVIEW = {
  rowCounts: { created: 1, updated: 0, unchanged: 0, rejected: 1 },
  createdPersonCount: 1,
  updatedPersonCount: 0,
  createdUnitCount: 1,
  planHash: PLAN_HASH,
  ignoredColumns: [],
  needsDateOrder: false,
  personWithoutAccessCount: 0,
  rows: [
    {
      rowNumber: 2,
      outcome: 'created',
      name: 'Ann Lee',
      email: 'ann@example.com',
      details: ['Unit: Flat 12'],
    },
    {
      rowNumber: 3,
      outcome: 'rejected',
      name: 'Bob Ray',
      email: '',
      details: ['The email is missing.'],
    },
  ],
};

beforeEach(() => {
  setPeopleResponses();
  api.setResponse(applyPeopleImport, PREVIEW);
  services.files.pickedFile = { status: 'picked', name: 'flats.csv', contentBase64: 'TmFtZQ==' };
});

async function openImport() {
  await launchSignedIn('admin');
  await pressControl('tab', 'People');
  await pressButton('Import people');
}

async function openPreview(fields = {}) {
  api.setResponse(previewPeopleImport, { ...PREVIEW, ...fields });
  await openImport();
  await pressButton('Choose file');
  await screen.findByText('Ann Lee');
}

describe('choosing a file', () => {
  it('is not offered to an operator', async () => {
    await launchSignedIn('operator');
    await pressControl('tab', 'People');
    await screen.findByText('Nobody here yet');

    expect(screen.queryByRole('button', { name: 'Import people' })).toBeNull();
  });

  it('shares the template', async () => {
    await openImport();

    await pressButton('Get the template');

    await waitFor(() => expect(services.sharing.sharedPaths).toEqual(['foyer-people.csv']));
    expect(await services.files.readTextFile('foyer-people.csv')).toContain(
      'Name,Email,Building,Unit,Entrance group,Move-in date,Move-out date',
    );
  });

  it('refuses a file over 5 MB without uploading it', async () => {
    services.files.pickedFile = { status: 'tooLarge' };
    await openImport();

    await pressButton('Choose file');

    expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
  });

  it("shows the backend's reason for refusing a file", async () => {
    api.setError(previewPeopleImport, 422, 'invalid_input', 'This file is not UTF-8 text.');
    await openImport();

    await pressButton('Choose file');

    expect(await screen.findByText('This file is not UTF-8 text.')).toBeOnTheScreen();
  });

  it('keeps the preview when the picker is dismissed', async () => {
    await openPreview();
    services.files.pickedFile = { status: 'cancelled' };

    await pressButton('Choose another file');

    expect(
      await screen.findByRole('button', { name: 'Import 1 row, skip 1', busy: false }),
    ).toBeEnabled();
  });
});

describe('the preview', () => {
  it('shows the totals, and the changes or the cause of each row', async () => {
    await openPreview();

    expect(screen.getByLabelText('New person: 1')).toBeOnTheScreen();
    expect(screen.getByText('Row 2 · ann@example.com')).toBeOnTheScreen();
    expect(screen.getByText('Unit: Flat 12')).toBeOnTheScreen();
    expect(screen.getByText('The email is missing.')).toBeOnTheScreen();
  });

  it('filters the rows by outcome', async () => {
    await openPreview();

    await pressControl('radio', 'Rejected (1)');

    await waitFor(() => expect(screen.queryByText('Ann Lee')).not.toBeOnTheScreen());
    expect(screen.getByText('Bob Ray')).toBeOnTheScreen();
  });

  it('searches the rows', async () => {
    await openPreview();

    await fillField('Search rows', 'flat 12');

    await waitFor(() => expect(screen.queryByText('Bob Ray')).not.toBeOnTheScreen());
    expect(screen.getByText('Ann Lee')).toBeOnTheScreen();
  });

  it.each([
    [{ ignoredColumns: ['Phone', 'Notes'] }, 'Columns not imported: Phone, Notes'],
    [
      { personWithoutAccessCount: 1 },
      '1 new person has no entrance group, so they cannot open doors or be rung.',
    ],
  ])('warns about %j', async (fields, expectedText) => {
    await openPreview(fields);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('previews and imports with the chosen date order', async () => {
    await openPreview({ needsDateOrder: true });

    await pressControl('radio', '1 February');
    await screen.findByRole('radio', { name: '1 February', checked: true });
    await pressButton('Import 1 row, skip 1');

    expect(api.listRequests(previewPeopleImport)[1].body.dateOrder).toBe('dayFirst');
    expect((await waitForRequest(applyPeopleImport)).body.dateOrder).toBe('dayFirst');
  });

  it('disables the import if no row changes anything', async () => {
    await openPreview({ rowCounts: { created: 0, updated: 0, unchanged: 2, rejected: 0 } });

    expect(screen.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
  });

  it('disables the import while offline', async () => {
    await openPreview();

    await act(() => services.connectivity.setNetworkType('none'));

    expect(screen.getByRole('button', { name: 'Import 1 row, skip 1' })).toBeDisabled();
  });
});

describe('confirming', () => {
  it('sends the file and the previewed planHash, without welcome emails', async () => {
    await openPreview();

    await pressButton('Import 1 row, skip 1');

    await screen.findByText(/^No emails were sent/);
    expect(api.listRequests(applyPeopleImport)).toMatchObject([
      { body: { contentBase64: 'TmFtZQ==', planHash: PLAN_HASH, sendWelcomeEmails: false } },
    ]);
  });

  it('requests welcome emails if the switch is on', async () => {
    await openPreview();

    fireEvent(screen.getByLabelText('Send welcome emails'), 'valueChange', true);
    await pressButton('Import 1 row, skip 1');

    await screen.findByText('Welcome emails are on their way.');
    expect(api.listRequests(applyPeopleImport)[0].body.sendWelcomeEmails).toBe(true);
  });

  it('lists only the rejected rows in the result', async () => {
    await openPreview();

    await pressButton('Import 1 row, skip 1');

    await screen.findByText('Import complete');
    expect(await screen.findByText('Bob Ray')).toBeOnTheScreen();
    expect(screen.queryByText('Ann Lee')).toBeNull();
  });

  it('shows a new preview after import_changed', async () => {
    await openPreview();
    api.setError(applyPeopleImport, 409, 'import_changed', 'Changed.');
    api.setResponse(previewPeopleImport, {
      ...PREVIEW,
      planHash: 'b'.repeat(64),
      createdUnitCount: 0,
    });

    await pressButton('Import 1 row, skip 1');

    expect(await screen.findByText(/This is the new preview/)).toBeOnTheScreen();
    expect(screen.getByLabelText('New units: 0')).toBeOnTheScreen();
  });

  it('keeps the preview after a failure', async () => {
    await openPreview();
    api.setError(applyPeopleImport, 500, 'internal_error', 'Something went wrong.');

    await pressButton('Import 1 row, skip 1');

    expect(await screen.findByText('Something went wrong.')).toBeOnTheScreen();
    expect(screen.getByText('Ann Lee')).toBeOnTheScreen();
  });
});
