import { chromium, type Browser } from '@playwright/test';
import { onTestFinished } from 'vitest';
import { getText, pressButton } from '../../acceptance/actions';
import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from '../../support/chromium';
import { openPhonePage, startPreviewStack, type PreviewStack } from '../../support/previewStack';
import { startBaresip, type BaresipOptions } from './baresip';
import { startSite } from './site';

export const POLL_OPTIONS = { timeout: 30_000 };

export interface AppStack extends PreviewStack {
  browser: Browser;
}

export async function startAppStack(backendSettings?: Record<string, string>): Promise<AppStack> {
  const stack = await startPreviewStack(backendSettings);
  const browser = await chromium.launch(getLaunchOptions());
  return { ...stack, browser, stop: () => browser.close().finally(stack.stop) };
}

export async function createPhoneContext({ browser }: AppStack) {
  const context = await browser.newContext(PHONE_CONTEXT_OPTIONS);
  onTestFinished(() => context.close());
  return context;
}

/** Dials unit 12 from baresip, and resolves when its resident's app rings. */
export async function startRingingCall(stack: AppStack, options: BaresipOptions, initScript = '') {
  const site = await startSite(stack.backend.url);
  const context = await createPhoneContext(stack);
  await context.addInitScript(initScript);
  const [phone, panel] = await Promise.all([
    openPhonePage(stack, context, site.resident),
    startBaresip(site.sip, options),
  ]);
  panel.dialNumber('12');
  await phone.getByRole('button', { name: 'Answer' }).waitFor();
  return { ...site, phone, panel };
}

export async function startAnsweredCall(
  stack: AppStack,
  options: BaresipOptions,
  initScript?: string,
) {
  const call = await startRingingCall(stack, options, initScript);
  await pressButton(call.phone, 'Answer');
  await call.panel.program.waitForOutput(/Call established/);
  await getText(call.phone, 'Live').waitFor();
  return call;
}
