import { MAX_NAME_LENGTH } from '@foyer/contract/common';
import type { TestItem } from '@foyer/contract/controllerProtocol';
import type { Heartbeat } from './client/Heartbeat';
import type { ServerClock } from './client/ServerClock';
import type { CameraDriver, CheckResult, Drivers, RelayDriver } from './drivers/types';
import { describeError, sanitizeDetail } from './errors';
import { assertImageSize } from './media/images';

const CHECK_TIMEOUT_MS = 8_000;
const SLOW_ROUND_TRIP_MS = 1_000;
const MAX_CLOCK_OFFSET_SECONDS = 5;

interface SelfTestOptions {
  clock: ServerClock;
  drivers: Drivers;
  heartbeat: Heartbeat;
}

/** Converts a rejection or a timeout of `check` to a failed item. */
async function runCheck(
  name: string,
  check: Promise<CheckResult | TestItem[]>,
): Promise<TestItem[]> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<CheckResult>((resolve) => {
    const detail = `No response within ${CHECK_TIMEOUT_MS / 1000} seconds`;
    timer = setTimeout(() => resolve({ status: 'failed', detail }), CHECK_TIMEOUT_MS);
  });
  try {
    const result = await Promise.race([check, timeout]);
    return Array.isArray(result) ? result : [{ name, ...result }];
  } catch (error) {
    return [{ name, status: 'failed', detail: describeError(error) }];
  } finally {
    clearTimeout(timer);
  }
}

function evaluateLink(roundTripMs: number): CheckResult {
  const status = roundTripMs > SLOW_ROUND_TRIP_MS ? 'warning' : 'passed';
  return { status, detail: `Round trip ${Math.ceil(roundTripMs)} ms` };
}

function evaluateClock(clock: ServerClock): CheckResult {
  const offsetSeconds = Math.round((Date.now() - clock.getTime()) / 1000);
  if (offsetSeconds === 0) return { status: 'passed', detail: 'Matches the server' };
  const direction = offsetSeconds > 0 ? 'ahead of' : 'behind';
  return {
    status: Math.abs(offsetSeconds) > MAX_CLOCK_OFFSET_SECONDS ? 'warning' : 'passed',
    detail: `${Math.abs(offsetSeconds)} s ${direction} the server`,
  };
}

async function checkPanels({ panel }: Drivers): Promise<CheckResult | TestItem[]> {
  return panel ? panel.testPanels() : { status: 'skipped', detail: 'No panel is configured' };
}

async function checkCamera(camera: CameraDriver): Promise<CheckResult> {
  const [jpeg] = await Promise.all([camera.captureSnapshot(), camera.checkConnection()]);
  assertImageSize(jpeg);
  return { status: 'passed', detail: `Sent a ${Math.ceil(jpeg.length / 1000)} kB picture` };
}

async function checkRelay(relay: RelayDriver): Promise<CheckResult> {
  await relay.checkConnection();
  return { status: 'passed', detail: 'Reachable' };
}

/** Checks everything concurrently. It never pulses a relay. */
export async function runSelfTest({
  clock,
  drivers,
  heartbeat,
}: SelfTestOptions): Promise<TestItem[]> {
  const roundTrip = heartbeat.measureRoundTripMs();
  const linkCheck = roundTrip.then(evaluateLink);
  const clockCheck = roundTrip.then(() => evaluateClock(clock));
  const results = await Promise.all([
    runCheck('Server link', linkCheck),
    runCheck('Clock', clockCheck),
    runCheck('Door panel', checkPanels(drivers)),
    ...drivers.cameras.map((camera) => runCheck(`Camera: ${camera.name}`, checkCamera(camera))),
    ...[...drivers.relays].map(([relay, driver]) => runCheck(`Relay ${relay}`, checkRelay(driver))),
  ]);
  return results.flat().map(({ name, status, detail }) => ({
    name: name.slice(0, MAX_NAME_LENGTH),
    status,
    detail: sanitizeDetail(detail),
  }));
}
