import { IMPORT_TEMPLATE } from '@foyer/contract/peopleImport';
import type { Page } from '@playwright/test';
import { pressButton } from './actions';

/** Chooses the template, completed with `lines`, on the import screen. */
export async function chooseImportFile(phone: Page, lines: string[]) {
  const fileChooser = phone.waitForEvent('filechooser');
  await pressButton(phone, 'Choose file');
  const buffer = Buffer.from(IMPORT_TEMPLATE + lines.join('\r\n'));
  await (await fileChooser).setFiles({ name: 'Residents.csv', mimeType: 'text/csv', buffer });
}
