import { guestInviteEndpoints } from '@foyer/contract/guestInvites';
import { screen } from '@testing-library/react-native';
import {
  buildInvite,
  frontDoor,
  setPeopleResponses,
  toggleOption,
  waitForRequest,
} from '../support/peopleFixtures';
import {
  fillField,
  launchSignedIn,
  navigateTo,
  pickWallClock,
  pressButton,
} from '../support/testApp';
import { api } from '../support/testServers';

beforeEach(setPeopleResponses);

async function fillInvite(email) {
  api.setResponse(guestInviteEndpoints.createGuestInvite, buildInvite());
  await launchSignedIn('admin');
  navigateTo('GuestInviteForm');
  await fillField('Email', email);
  await toggleOption('Entrances', /Front door/);
}

it("sends the email, the entrances and a window in the site's timezone", async () => {
  await fillInvite('Gus@Example.com ');
  await pickWallClock('Valid to date', '2036-07-01');
  await pickWallClock('Valid to time', '11:00');

  await pressButton('Send invite');

  expect((await waitForRequest(guestInviteEndpoints.createGuestInvite)).body).toMatchObject({
    email: 'gus@example.com',
    entranceIds: [frontDoor.id],
    validTo: '2036-07-01T10:00:00.000Z',
  });
});

it('rejects an incomplete email', async () => {
  await fillInvite('gus@example');

  await pressButton('Send invite');

  expect(
    await screen.findByText('Enter an email address, such as name@example.com'),
  ).toBeOnTheScreen();
});

it('rejects an end before the start', async () => {
  await fillInvite('gus@example.com');
  await pickWallClock('Valid to date', '2020-01-01');

  await pressButton('Send invite');

  expect(await screen.findByText('Choose an end after the start')).toBeOnTheScreen();
});

it('changes the end of an existing invite', async () => {
  const invite = buildInvite({ validTo: '2036-01-01T17:00:00.000Z' });
  api.setResponse(guestInviteEndpoints.getGuestInvite, invite);
  api.setResponse(guestInviteEndpoints.updateGuestInvite, invite);
  await launchSignedIn('admin');
  navigateTo('GuestInviteForm', { inviteId: invite.id });
  await pickWallClock('Valid to date', '2036-01-05');

  await pressButton('Save');

  expect(await waitForRequest(guestInviteEndpoints.updateGuestInvite)).toMatchObject({
    params: { inviteId: invite.id },
    body: { validTo: '2036-01-05T17:00:00.000Z' },
  });
});
