import { guestInviteEndpoints } from '@foyer/contract/guestInvites';
import { peopleEndpoints } from '@foyer/contract/people';
import { pinEndpoints } from '@foyer/contract/pins';
import { screen } from '@testing-library/react-native';
import { buildPage } from '../support/fixtures';
import {
  buildInvite,
  buildPerson,
  buildPin,
  setPeopleResponses,
  waitForRequest,
} from '../support/peopleFixtures';
import { fillField, launchSignedIn, pressButton, pressControl } from '../support/testApp';
import { api } from '../support/testServers';

beforeEach(setPeopleResponses);

async function openPeople(role = 'admin') {
  await launchSignedIn(role);
  await pressControl('tab', 'People');
}

async function openSegment(name) {
  await openPeople();
  await pressControl('tab', name);
}

function setPins(...pins) {
  api.setResponse(pinEndpoints.listPins, buildPage(pins));
  return pins[0];
}

function setInvites(...invites) {
  api.setResponse(guestInviteEndpoints.listGuestInvites, buildPage(invites));
  return invites[0];
}

describe('People', () => {
  it("shows a person's role, unit and move-out date", async () => {
    const person = buildPerson({ unitNames: ['Flat 12'], moveOutDate: '2030-06-30' });
    api.setResponse(peopleEndpoints.listPeople, buildPage([person]));

    await openPeople();

    expect(await screen.findByText(/Resident · Flat 12 · Move-out 30 Jun 2030/)).toBeOnTheScreen();
  });

  it('searches on the backend', async () => {
    api.setResponse(peopleEndpoints.listPeople, ({ query }) =>
      buildPage([buildPerson({ name: `Match for "${query.search}"` })]),
    );
    await openPeople();

    await fillField('Search by name or email', 'zoë ');

    expect(await screen.findByText('Match for "zoë"')).toBeOnTheScreen();
  });

  it('says when a search has no matches', async () => {
    await openPeople();

    await fillField('Search by name or email', 'nobody');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
  });

  it('loads the list on Retry after an error', async () => {
    api.setError(peopleEndpoints.listPeople, 500, 'internal_error', 'Something went wrong.');
    await openPeople();
    await screen.findByText('Something went wrong.');
    api.setResponse(peopleEndpoints.listPeople, buildPage([buildPerson({ name: 'Nina Novak' })]));

    await pressButton('Retry');

    expect(await screen.findByText('Nina Novak')).toBeOnTheScreen();
  });

  it.each(['Guests', 'Organisation'])('hides %s from an operator', async (label) => {
    await openPeople('operator');

    await screen.findByLabelText('PINs');
    expect(screen.queryByLabelText(label)).toBeNull();
  });
});

describe('PINs', () => {
  it.each([
    ['active', 'Active'],
    ['scheduled', 'Scheduled'],
    ['expired', 'Expired'],
  ])('shows the status %s as a badge', async (status, label) => {
    setPins(buildPin({ status }));

    await openSegment('PINs');

    expect(await screen.findByText(label)).toBeOnTheScreen();
  });

  it("names a visitor PIN's issuer", async () => {
    setPins(buildPin({ label: 'Groceries', userName: 'Nina Novak' }));

    await openSegment('PINs');

    expect(await screen.findByText(/Visitor of Nina Novak/)).toBeOnTheScreen();
  });

  it('revokes a PIN after a confirmation', async () => {
    const pin = setPins(buildPin());
    api.setResponse(pinEndpoints.revokePin, () =>
      setPins({ ...pin, revoked: true, status: 'revoked' }),
    );
    await openSegment('PINs');

    await pressButton(/Nina Novak/);
    await pressButton('Revoke PIN');
    await pressButton('Revoke');

    expect(await screen.findByText('Revoked')).toBeOnTheScreen();
  });
});

describe('Guests', () => {
  it.each([
    ['pending', 'Pending'],
    ['accepted', 'Accepted'],
    ['expired', 'Expired'],
  ])('shows the state %s as a badge', async (state, label) => {
    setInvites(buildInvite({ state }));

    await openSegment('Guests');

    expect(await screen.findByText(label)).toBeOnTheScreen();
  });

  it('resends a failed invite on Retry', async () => {
    const invite = setInvites(buildInvite({ deliveryStatus: 'failed' }));
    api.setResponse(guestInviteEndpoints.resendGuestInvite, invite);
    await openSegment('Guests');
    await screen.findByText('Sending to gus@example.com failed');

    await pressButton('Retry');

    expect((await waitForRequest(guestInviteEndpoints.resendGuestInvite)).params).toEqual({
      inviteId: invite.id,
    });
  });

  it('revokes an invite after a confirmation', async () => {
    const invite = setInvites(buildInvite());
    api.setResponse(guestInviteEndpoints.revokeGuestInvite, () =>
      setInvites({ ...invite, state: 'revoked' }),
    );
    await openSegment('Guests');

    await pressButton(/Gus Guest/);
    await pressButton('Revoke invite');
    await pressButton('Revoke');

    expect(await screen.findByText('Revoked')).toBeOnTheScreen();
  });

  it('offers no resend once the window has ended', async () => {
    setInvites(buildInvite({ state: 'expired', validTo: '2025-01-02T09:00:00Z' }));
    await openSegment('Guests');

    await pressButton(/Gus Guest/);

    await screen.findByLabelText('Change times or entrances');
    expect(screen.queryByLabelText('Resend invite')).toBeNull();
  });
});
