import { expect, type Page } from '@playwright/test';
import type { SimulatedController } from '../../dev/hardware/SimulatedController';
import {
  createEntrance,
  createMember,
  createUnit,
  createWiredEntrance,
  type TestMember,
} from '../support/factories';
import { getMediaStatistics } from '../support/previewStack';
import { test as baseTest } from './fixtures';

export const FLAT_DIAL_CODE = '4';

/** Two residents of one flat. "Front door" is on relay 1, and "Side gate" on relay 2. */
interface Flat {
  hardware: SimulatedController;
  resident: TestMember;
  flatmate: TestMember;
}

export const test = baseTest.extend<{ flat: Flat }>({
  async flat({ startHardware }, use) {
    const { property, controller, entrance } = await createWiredEntrance();
    const sideGate = await createEntrance(property, {
      name: 'Side gate',
      controllerId: controller.id,
      relay: 2,
    });
    const entranceIds = [entrance.id, sideGate.id];
    const resident = await createMember(property, 'resident', { entranceIds });
    const flatmate = await createMember(property, 'resident', { entranceIds, name: 'Alex Reid' });
    await createUnit(property, FLAT_DIAL_CODE, [resident, flatmate]);
    await use({ hardware: await startHardware(controller), resident, flatmate });
  },
});

async function expectStatisticToIncrease(phone: Page, name: 'decodedFrameCount' | 'audioEnergy') {
  const initialValue = (await getMediaStatistics(phone))[name];
  await expect
    .poll(async () => (await getMediaStatistics(phone))[name])
    .toBeGreaterThan(initialValue);
}

export function expectLiveVideo(phone: Page) {
  return expectStatisticToIncrease(phone, 'decodedFrameCount');
}

/** Waits until the phone and the panel on relay 1 each receive further non-silent audio. */
export async function expectTwoWayAudio(phone: Page, hardware: SimulatedController) {
  const initialCount = hardware.getRelayState(1).nonSilentPacketCount;
  await expectStatisticToIncrease(phone, 'audioEnergy');
  await expect
    .poll(() => hardware.getRelayState(1).nonSilentPacketCount)
    .toBeGreaterThan(initialCount);
}
