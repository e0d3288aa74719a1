import { defineConfig } from '@playwright/test';
import acceptanceConfig from '../acceptance/playwright.config';

export default defineConfig(acceptanceConfig, { workers: 1, use: { deviceScaleFactor: 1.5 } });
