import { randomUUID } from 'node:crypto';
import { peopleEndpoints } from '@foyer/contract/people';
import { pinEndpoints } from '@foyer/contract/pins';
import { siteEndpoints } from '@foyer/contract/sites';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildEntrance, buildPage } from '../support/fixtures';
import {
  buildPerson,
  buildPin,
  frontDoor,
  selectOption,
  setPeopleResponses,
  toggleOption,
  waitForRequest,
} from '../support/peopleFixtures';
import { buildSite, buildSiteTree } from '../support/siteFixtures';
import {
  fillField,
  launchSignedIn,
  navigateTo,
  pickWallClock,
  pressButton,
  pressControl,
  services,
} from '../support/testApp';
import { api } from '../support/testServers';

const person = buildPerson({ name: 'Nina Novak' });

beforeEach(() => {
  setPeopleResponses();
  api.setResponse(peopleEndpoints.listPeople, buildPage([person]));
  api.setResponse(pinEndpoints.createPin, ({ body }) => ({
    ...buildPin({ usesLeft: body.usesLeft }),
    code: body.code,
  }));
});

async function openForm() {
  await launchSignedIn('operator');
  navigateTo('PinForm');
}

async function fillRequiredFields() {
  await openForm();
  await fillField('Code', '0482 9135');
  await selectOption('Person', /Nina Novak/);
  await toggleOption('Entrances', /Front door/);
}

async function submitForm() {
  await pressButton('Create PIN');
  return (await waitForRequest(pinEndpoints.createPin)).body;
}

async function enableScheduleWithout(...weekdayNames) {
  fireEvent(screen.getByLabelText('Weekly schedule'), 'valueChange', true);
  for (const name of weekdayNames) await pressControl('checkbox', name);
}

it('sends the code, person, entrances and use limit', async () => {
  await fillRequiredFields();

  await fillField('Use limit', '3');

  expect(await submitForm()).toMatchObject({
    code: '04829135',
    userId: person.userId,
    entranceIds: [frontDoor.id],
    usesLeft: 3,
  });
});

it.each(['Enter 4 to 8 digits', 'Choose a person', 'Choose at least one entrance'])(
  'shows "%s" for an empty form',
  async (message) => {
    await openForm();

    await pressButton('Create PIN');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  },
);

it('fills in the code that the backend suggests', async () => {
  api.setResponse(pinEndpoints.suggestPinCode, { code: '73920415' });
  await openForm();

  await pressButton('Suggest a code');

  expect(await screen.findByDisplayValue('73920415')).toBeOnTheScreen();
});

it("replaces the entrances and the timezone with the chosen site's", async () => {
  const tokyoSite = buildSite({ id: randomUUID(), name: 'Tokyo office', timezone: 'Asia/Tokyo' });
  const lobby = buildEntrance({ name: 'Lobby', siteId: tokyoSite.id });
  api.setResponse(
    siteEndpoints.getSiteTree,
    buildSiteTree({ sites: [buildSite(), tokyoSite], entrances: [frontDoor, lobby] }),
  );
  await fillRequiredFields();

  await selectOption('Site', 'Tokyo office');
  await toggleOption('Entrances', /Lobby/);
  await pickWallClock('Valid from date', '2030-07-01');
  await pickWallClock('Valid from time', '09:00');

  expect(await submitForm()).toMatchObject({
    entranceIds: [lobby.id],
    validFrom: '2030-07-01T00:00:00.000Z',
  });
});

describe('the weekly schedule', () => {
  it('sends the chosen days and an overnight range', async () => {
    await fillRequiredFields();
    await enableScheduleWithout('Monday', 'Wednesday', 'Thursday', 'Friday');

    await pickWallClock('Start time', '22:00');
    await pickWallClock('End time', '06:00');

    await screen.findByText('Ends at 06:00 the next day.');
    expect((await submitForm()).schedule).toEqual([{ weekday: 2, start: '22:00', end: '06:00' }]);
  });

  it('sends the days of a second set of hours', async () => {
    await fillRequiredFields();
    await enableScheduleWithout('Tuesday', 'Wednesday', 'Thursday', 'Friday');

    await pressButton('Add other hours');
    fireEvent.press(screen.getAllByLabelText('Sunday')[1]);

    expect((await submitForm()).schedule).toMatchObject([{ weekday: 1 }, { weekday: 7 }]);
  });

  it('requires at least one day', async () => {
    await fillRequiredFields();
    await enableScheduleWithout('Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday');

    await pressButton('Create PIN');

    expect(await screen.findByText('Choose at least one day')).toBeOnTheScreen();
  });
});

describe('the created PIN', () => {
  it('is copied to the clipboard', async () => {
    const copyText = jest.spyOn(services.sharing, 'copyText');
    await fillRequiredFields();
    await submitForm();

    await pressButton('Copy');

    expect(copyText).toHaveBeenCalledWith('04829135');
  });

  it('is shared with its entrances and limit', async () => {
    const shareText = jest.spyOn(services.sharing, 'shareText');
    await fillRequiredFields();
    await fillField('Use limit', '1');
    await submitForm();

    await pressButton('Share');

    expect(shareText).toHaveBeenCalledWith(
      'Your PIN for Riverside is 04829135\nType it at: Front door\nLimit: 1 use',
    );
  });

  it('has Copy and Share, not Done, in the footer that held "Create PIN"', async () => {
    await fillRequiredFields();
    await submitForm();

    await screen.findByText('PIN created');

    expect(screen.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual([
      'Back',
      'Done',
      'Copy',
      'Share',
    ]);
  });

  it("is not written to the phone's storage", async () => {
    const setItem = jest.spyOn(services.storage, 'setItem');
    await fillRequiredFields();
    await submitForm();

    await pressButton('Done');

    expect(setItem).toHaveBeenCalled();
    expect(JSON.stringify(setItem.mock.calls)).not.toContain('04829135');
  });
});
