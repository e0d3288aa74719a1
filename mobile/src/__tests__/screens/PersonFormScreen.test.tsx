import { randomUUID } from 'node:crypto';
import { peopleEndpoints } from '@foyer/contract/people';
import { siteEndpoints } from '@foyer/contract/sites';
import { unitEndpoints } from '@foyer/contract/units';
import { fireEvent, screen } from '@testing-library/react-native';
import { BUILDING_ID, buildPage, SITE_ID } from '../support/fixtures';
import {
  buildPerson,
  flat,
  frontDoor,
  gateGroup,
  selectOption,
  setPeopleResponses,
  toggleOption,
  waitForRequest,
} from '../support/peopleFixtures';
import { buildSiteTree, buildUnit } from '../support/siteFixtures';
import {
  fillField,
  launchSignedIn,
  navigateTo,
  pickWallClock,
  pressButton,
} from '../support/testApp';
import { api } from '../support/testServers';

beforeEach(() => {
  setPeopleResponses();
  api.setResponse(peopleEndpoints.createPerson, buildPerson());
  api.setResponse(peopleEndpoints.updatePerson, buildPerson());
});

async function fillNewPerson() {
  await launchSignedIn('admin');
  navigateTo('PersonForm');
  await fillField('Name', 'Nina Novak');
  await fillField('Email', ' Nina@Example.com');
}

async function openPerson(fields = {}, role = 'admin') {
  const person = buildPerson(fields);
  api.setResponse(peopleEndpoints.getPerson, person);
  await launchSignedIn(role);
  navigateTo('PersonForm', { personId: person.id });
  await screen.findByLabelText('Name');
  return person;
}

async function submitForm(endpoint) {
  await pressButton('Save');
  return (await waitForRequest(endpoint)).body;
}

describe('adding a person', () => {
  it('sends the unit, grants and move-in date', async () => {
    await fillNewPerson();

    await toggleOption('Unit', /Flat 12/);
    await toggleOption('Access', /Gates/);
    await toggleOption('Access', /Front door/);
    await pickWallClock('Move-in date', '2030-02-01');

    expect(await submitForm(peopleEndpoints.createPerson)).toMatchObject({
      email: 'nina@example.com',
      role: 'resident',
      unitIds: [flat.id],
      grants: [{ entranceGroupId: gateGroup.id }, { entranceId: frontDoor.id }],
      moveInDate: '2030-02-01',
      sendWelcomeEmail: true,
    });
  });

  it("sends an operator's sites, without the hidden move date", async () => {
    await fillNewPerson();
    await pickWallClock('Move-in date', '2030-02-01');

    await selectOption('Role', /Operator/);
    await toggleOption('Sites', 'Riverside');

    expect(await submitForm(peopleEndpoints.createPerson)).toMatchObject({
      role: 'operator',
      scopeSiteIds: [SITE_ID],
      moveInDate: null,
    });
  });

  it('keeps the input after the backend rejects the email', async () => {
    api.setError(peopleEndpoints.createPerson, 409, 'already_member', 'Not saved.', [
      { field: 'email', message: 'Already added.' },
    ]);
    await fillNewPerson();

    await pressButton('Save');

    await screen.findByText('Already added.');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Nina Novak');
  });

  it('saves once on a double tap', async () => {
    await fillNewPerson();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await screen.findByText('Person added');
    expect(api.listRequests(peopleEndpoints.createPerson)).toHaveLength(1);
  });
});

describe('editing a person', () => {
  it('sends only the changed field', async () => {
    await openPerson({ grants: [{ entranceId: frontDoor.id }], unitIds: [flat.id] });

    await fillField('Name', 'Nina Reed');

    expect(await submitForm(peopleEndpoints.updatePerson)).toEqual({ name: 'Nina Reed' });
  });

  it('shows the email as read-only', async () => {
    await openPerson();

    expect(screen.getByLabelText('Email')).toHaveProp('readOnly', true);
  });

  it("enters a grant's window in the site's timezone", async () => {
    await openPerson({ grants: [{ entranceId: frontDoor.id }] });
    await pressButton(/At any time/);

    await pickWallClock('Valid to date', '2030-07-01');
    await pickWallClock('Valid to time', '17:00');

    expect(await submitForm(peopleEndpoints.updatePerson)).toMatchObject({
      grants: [{ validTo: '2030-07-01T16:00:00.000Z' }],
    });
  });

  it('expands a collapsed grant to show its error', async () => {
    await openPerson({ grants: [{ entranceId: frontDoor.id, validTo: '2030-01-01T12:00:00Z' }] });
    await pressButton(/Ends:/);
    await pickWallClock('Valid from date', '2031-01-01');
    await pressButton(/Ends:/);

    await pressButton('Save');

    expect(await screen.findByText('Choose an end after the start')).toBeOnTheScreen();
  });

  it('keeps the limits of one grant when another is removed', async () => {
    const limitedGrant = { entranceId: frontDoor.id, validTo: '2030-01-01T12:00:00Z' };
    await openPerson({ grants: [{ entranceGroupId: gateGroup.id }, limitedGrant] });

    await toggleOption('Access', /Gates/);

    expect(await submitForm(peopleEndpoints.updatePerson)).toMatchObject({
      grants: [limitedGrant],
    });
  });

  it('replaces a unit with one in another building when units load by building', async () => {
    const tower = { id: randomUUID(), siteId: SITE_ID, name: 'Tower', unitCount: 300 };
    const buildings = [{ ...tower, id: BUILDING_ID, name: 'Block A' }, tower];
    const penthouse = buildUnit({ name: 'Penthouse', buildingId: tower.id });
    api.setResponse(siteEndpoints.getSiteTree, buildSiteTree({ buildings }));
    api.setResponse(unitEndpoints.listUnits, ({ query }) =>
      buildPage([flat, penthouse].filter((unit) => unit.buildingId === query.buildingId)),
    );
    await openPerson({ unitIds: [flat.id], unitNames: ['Flat 12'] });

    await selectOption('Show units of', /Tower/);
    await toggleOption('Unit', /Penthouse/);
    await toggleOption('Unit', /Flat 12/);

    expect(await submitForm(peopleEndpoints.updatePerson)).toEqual({ unitIds: [penthouse.id] });
  });

  it('clears a move-out date', async () => {
    await openPerson({ moveOutDate: '2030-06-30' });

    await pressButton('Clear Move-out date');

    expect(await submitForm(peopleEndpoints.updatePerson)).toEqual({ moveOutDate: null });
  });

  it('removes the person after a confirmation', async () => {
    api.setResponse(peopleEndpoints.removePerson);
    const person = await openPerson();

    await pressButton('Remove person');
    await pressButton('Remove');

    expect((await waitForRequest(peopleEndpoints.removePerson)).params).toEqual({
      personId: person.id,
    });
  });

  it.each(['Role', 'Move-out date', 'Remove person'])(
    'hides %s from an operator if the person has access outside the scope',
    async (label) => {
      await openPerson({ isFullyInScope: false }, 'operator');

      expect(screen.queryByLabelText(label)).toBeNull();
    },
  );
});
