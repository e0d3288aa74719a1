import { logEndpoints } from '@foyer/contract/logs';
import { screen, waitFor } from '@testing-library/react-native';
import { ORG_ID } from '../support/fixtures';
import {
  buildAccessEvent,
  buildAuditEvent,
  frontDoor,
  openLogs,
  setLogs,
} from '../support/logFixtures';
import { pickWallClock, pressButton, pressControl } from '../support/testApp';
import { api } from '../support/testServers';

function getLastQuery(endpoint) {
  return api.listRequests(endpoint).at(-1)?.query;
}

async function applyEntranceFilter() {
  await pressButton('Filters');
  await pressButton('Entrance');
  await pressControl('radio', /Front door/);
  await pressButton('Apply');
}

beforeEach(() => setLogs({}));

it.each([
  ['admin', ['Access', 'Camera captures', 'Audit']],
  ['operator', ['Access', 'Camera captures']],
  ['engineer', ['Access', 'Camera captures']],
])('gives an %s the tabs %j', async (role, expectedTabs) => {
  await openLogs(role);

  await screen.findByText('No activity yet');
  expect(screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel)).toEqual(
    expectedTabs,
  );
});

it('describes a wrong keypad code in plain words', async () => {
  setLogs({
    accessEvents: [buildAccessEvent({ userName: null, method: 'pin', result: 'denied_scope' })],
  });

  await openLogs();

  expect(await screen.findByText('Unknown code')).toBeOnTheScreen();
  expect(screen.getByText('PIN · Front door, Riverside')).toBeOnTheScreen();
  expect(screen.queryByText(/denied_scope/)).toBeNull();
});

it('shows the count of all matching rows', async () => {
  setLogs({ accessEvents: [buildAccessEvent()] });
  api.setResponse(logEndpoints.countAccessEvents, { rowCount: 1251 });

  await openLogs();

  expect(await screen.findByText('1,251 events')).toBeOnTheScreen();
});

it('shows the first page while the count is pending', async () => {
  setLogs({ accessEvents: [buildAccessEvent({ userName: 'Priya Shah' })] });
  api.setResponse(logEndpoints.countAccessEvents, () => new Promise(() => {}));

  await openLogs();

  expect(await screen.findByText('Priya Shah')).toBeOnTheScreen();
});

describe('filters', () => {
  it.each([
    ['Access', 'Denied: not nearby', { result: 'denied_location' }, logEndpoints.countAccessEvents],
    ['Camera captures', 'Alarm', { trigger: 'alarm' }, logEndpoints.countCaptures],
    ['Audit', 'Guest invite', { subjectType: 'invite' }, logEndpoints.countAuditEvents],
  ])('on %s, sends the chip "%s" as %j', async (tabName, chipLabel, expectedFilter, endpoint) => {
    await openLogs();
    await pressControl('tab', tabName);

    await pressControl('radio', chipLabel);

    await waitFor(() =>
      expect(api.listRequests(endpoint)).toContainEqual({
        query: { orgId: ORG_ID, ...expectedFilter },
      }),
    );
  });

  it('sends the chosen days', async () => {
    await openLogs();
    await pressButton('Filters');

    await pickWallClock('First day', '2026-03-01');
    await pickWallClock('Last day', '2026-03-07');
    await pressButton('Apply');

    await screen.findByText('Nothing matches');
    expect(getLastQuery(logEndpoints.listAccessEvents)).toMatchObject({
      from: '2026-03-01',
      to: '2026-03-07',
    });
  });

  it('refuses a last day before the first day', async () => {
    await openLogs();
    await pressButton('Filters');

    await pickWallClock('First day', '2026-03-07');
    await pickWallClock('Last day', '2026-03-01');

    expect(screen.getByText('Choose a date on or after the first day')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Apply' })).toBeDisabled();
  });

  it('keeps the entrance when the tab changes', async () => {
    await openLogs();
    await applyEntranceFilter();

    await pressControl('tab', 'Camera captures');

    await waitFor(() =>
      expect(getLastQuery(logEndpoints.listCaptures)).toMatchObject({ entranceId: frontDoor.id }),
    );
  });

  it('clears the sheet and the chips from the empty state', async () => {
    await openLogs();
    await pressControl('radio', 'Granted');
    await applyEntranceFilter();

    await pressButton('Clear filters');

    expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
  });
});

it.each([
  ['updated', 'Resident', 'Operator', 'Resident → Operator'],
  ['updated', 'Resident', null, 'Resident → None'],
  ['created', null, 'Operator', 'Operator'],
])(
  'shows an audit row %s from %s to %s as "%s"',
  async (action, oldValue, newValue, expectedText) => {
    setLogs({
      auditEvents: [buildAuditEvent({ action, changes: [{ field: 'Role', oldValue, newValue }] })],
    });
    await openLogs();

    await pressControl('tab', 'Audit');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText('Person · by Ada Okafor')).toBeOnTheScreen();
  },
);
