import type { Page } from '@playwright/test';

// Screens beneath the current one stay in the DOM, so these locators match only what is visible.

export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function fillField(page: Page, name: string, value: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(value);
}

export async function selectOption(page: Page, fieldLabel: string, optionName: string) {
  await pressButton(page, fieldLabel);
  await page.getByRole('dialog').getByRole('radio', { name: optionName }).click();
}

export async function selectOptions(page: Page, fieldLabel: string, optionNames: string[]) {
  await pressButton(page, fieldLabel);
  for (const name of optionNames) await page.getByRole('checkbox', { name }).click();
  await pressButton(page, 'Done');
}

/** `value` is `YYYY-MM-DD` or `HH:mm`. */
export async function pickWallClock(page: Page, fieldLabel: string, value: string) {
  await pressButton(page, fieldLabel);
  await page.getByTestId('date-time-picker').fill(value);
  await pressButton(page, 'OK');
}
