import { expect } from '@playwright/test';
import { getText, openTab, pressButton } from '../acceptance/actions';
import { chooseImportFile } from '../acceptance/importActions';
import { captureScreen, test } from './fixtures';

test('Import people', async ({ openPhoneAs }) => {
  const phone = await openPhoneAs('admin');
  await openTab(phone, 'People');
  await pressButton(phone, 'Import people');
  await captureScreen(phone, 'import');

  await chooseImportFile(phone, [
    'Zoë Vandenberghe-Achterberg,zoe.vandenberghe@example.com,North Block,Flat 41,Alder Wharf doors,01/03/2030,',
    'Yusuf Demir,yusuf@example.com,Nort Block,Flat 42,Alder Wharf doors,,',
    'Tom Okafor,tom@example.com,,,,,31/08/2035',
    'Yara Haddad,yara@example.com,North Block,Flat 43,Alder Wharf doors,15/03/2030,',
    'Maya Okafor,maya@example.com,,,,,',
  ]);
  await expect(getText(phone, '1 February')).toBeVisible();
  await captureScreen(phone, 'import-date-order');

  await getText(phone, '1 February').click();
  await expect(getText(phone, 'Rejected (1)')).toBeVisible();
  await phone.getByLabel('Search rows').evaluate((element) => element.scrollIntoView());
  await captureScreen(phone, 'import-preview');

  await pressButton(phone, 'Import 3 rows, skip 1');
  await expect(getText(phone, 'Import complete')).toBeVisible();
  await captureScreen(phone, 'import-result');
});
