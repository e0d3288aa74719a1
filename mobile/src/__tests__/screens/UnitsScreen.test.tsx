import { unitEndpoints } from '@foyer/contract/units';
import { screen } from '@testing-library/react-native';
import { BUILDING_ID, buildPage } from '../support/fixtures';
import { buildUnit } from '../support/siteFixtures';
import { deleteFormRecord, openSitesTab, saveForm } from '../support/sitesTab';
import { fillField, pressButton } from '../support/testApp';
import { api } from '../support/testServers';

const unit = buildUnit();

async function openUnits(units = [unit], role = 'admin') {
  api.setResponse(unitEndpoints.listUnits, buildPage(units));
  await openSitesTab({}, role);
  await pressButton(/units/);
}

describe('the list', () => {
  it('explains units while the building has none', async () => {
    await openUnits([]);

    expect(await screen.findByText('No units in this building')).toBeOnTheScreen();
  });

  it('finds one of 200 units by its dial code', async () => {
    await openUnits(
      Array.from({ length: 200 }, (_, index) =>
        buildUnit({ name: `Flat ${index}`, dialCode: `9${index}` }),
      ),
    );

    await fillField('Search units', '9199');

    expect(await screen.findByText('Flat 199')).toBeOnTheScreen();
  });

  it('is read-only for an operator', async () => {
    await openUnits([unit], 'operator');

    await screen.findByText('Dial 101');
    expect(screen.queryByRole('button', { name: /Flat 1|Add unit/ })).toBeNull();
  });
});

describe('the form', () => {
  beforeEach(() => openUnits());

  it('creates a unit', async () => {
    await pressButton('Add unit');

    await fillField('Name', 'Flat 2');
    await fillField('Dial code', '102');

    expect(await saveForm(unitEndpoints.createUnit, unit)).toEqual([
      { body: { buildingId: BUILDING_ID, name: 'Flat 2', dialCode: '102' } },
    ]);
  });

  it('returns to a list that shows the change', async () => {
    const updatedUnit = { ...unit, dialCode: '7' };
    await pressButton(/Flat 1/);
    await fillField('Dial code', '7');
    api.setResponse(unitEndpoints.listUnits, buildPage([updatedUnit]));

    await saveForm(unitEndpoints.updateUnit, updatedUnit);

    expect(await screen.findByText('Dial 7')).toBeOnTheScreen();
  });

  it('keeps a dial code that the backend rejects', async () => {
    const message = 'Flat 7 in Block A already has the dial code 7';
    api.setError(unitEndpoints.updateUnit, 422, 'invalid_input', message, [
      { field: 'dialCode', message },
    ]);
    await pressButton(/Flat 1/);
    await fillField('Dial code', '7');

    await pressButton('Save');

    await screen.findAllByText(message);
    expect(screen.getByLabelText('Dial code')).toHaveDisplayValue('7');
  });

  it('deletes the unit', async () => {
    await pressButton(/Flat 1/);

    expect(await deleteFormRecord(unitEndpoints.deleteUnit)).toEqual([
      { params: { unitId: unit.id } },
    ]);
  });
});
