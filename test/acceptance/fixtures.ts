import { expect, test as baseTest, type Page } from '@playwright/test';
import { createLogger } from '../../backend/src/core/logger';
import {
  SimulatedController,
  type SimulatedControllerOptions,
} from '../../dev/hardware/SimulatedController';
import { openPhonePage, startPreviewStack, type PreviewStack } from '../support/previewStack';

interface TestFixtures {
  openPhone(member?: { userId: string; email: string }): Promise<Page>;
  /** Runs the production connector on simulated drivers, with relays 1 and 2 by default. */
  startHardware(
    controller: { serial: string; secret: string },
    options?: Partial<SimulatedControllerOptions>,
  ): Promise<SimulatedController>;
}

export const test = baseTest.extend<TestFixtures, { stack: PreviewStack }>({
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured parameter
    async ({}, use) => {
      const stack = await startPreviewStack();
      await use(stack);
      await stack.stop();
    },
    { scope: 'worker', auto: true, timeout: 180_000 },
  ],

  async openPhone({ stack, context }, use) {
    const uncaughtErrors: Error[] = [];
    context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
    await use((member) => openPhonePage(stack, context, member));
    expect(uncaughtErrors).toEqual([]);
  },

  async startHardware({ stack }, use) {
    const controllers: SimulatedController[] = [];
    await use(async ({ serial, secret }, options) => {
      const controller = new SimulatedController({
        backendUrl: stack.backend.url,
        serial,
        secret,
        relays: [1, 2],
        cameras: [],
        logger: createLogger('error'),
        ...options,
      });
      controllers.push(controller);
      await controller.start();
      return controller;
    });
    await Promise.all(controllers.map((controller) => controller.dispose()));
  },
});
