import { defineConfig } from '@playwright/test';
import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from '../support/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
