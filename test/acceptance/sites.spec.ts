import { expect, type Page } from '@playwright/test';
import {
  createEntrance,
  createMember,
  createOrganisation,
  createProperty,
} from '../support/factories';
import { fillField, getText, openTab, pressButton } from './actions';
import { test } from './fixtures';

async function addRecord(phone: Page, buttonName: string, name: string) {
  await pressButton(phone, buttonName);
  await fillField(phone, 'Name', name);
  await pressButton(phone, 'Save');
}

test.describe('check 1: empty start', () => {
  test('shows the entrance of a new site and building on Home', async ({ openPhone }) => {
    const organisation = await createOrganisation();
    const phone = await openPhone(await createMember({ orgId: organisation.id }, 'admin'));
    await openTab(phone, 'Sites');

    await addRecord(phone, 'Add your first site', 'Maple Court');
    await addRecord(phone, 'Add building', 'East Wing');
    await addRecord(phone, 'Add entrance', 'Garden gate');
    await openTab(phone, 'Home');

    await expect(phone.getByRole('button', { name: 'Unlock Garden gate' })).toBeVisible();
  });
});

test('returns to the tree after deleting an entrance', async ({ openPhone }) => {
  const property = await createProperty();
  await createEntrance(property);
  const phone = await openPhone(await createMember(property, 'admin'));
  await openTab(phone, 'Sites');
  await pressButton(phone, /^Front door/);
  await pressButton(phone, 'Edit');

  await pressButton(phone, 'Delete entrance');
  await pressButton(phone, 'Delete');

  await expect(getText(phone, '1 building, 0 entrances')).toBeVisible();
});
