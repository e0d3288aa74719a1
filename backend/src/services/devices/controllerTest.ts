import { randomUUID } from 'node:crypto';
import type { TestItem } from '@foyer/contract/controllerProtocol';
import type { TestOptions } from '@foyer/contract/deviceHistory';
import { RELAY_COMMAND_TTL_MS, REQUEST_TIMEOUT_MS } from '@foyer/contract/timing';
import type { AppContext } from '../../context';
import { enqueueJob } from '../../core/jobs';
import { TestReport, type Controller } from '../../models/devices';
import { Entrance } from '../../models/properties';
import { unlockEntrance } from '../access/unlock';
import { assertRequestIsRecent, UnlockError } from '../access/unlockChecks';
import type { Auth } from '../auth/sessions';
import type { SiteRecord } from '../sites/scope';
import { requireController } from './controllers';
import { getReportEmail, testReportMailJob } from './reportMail';

const RESPONSE_MARGIN_MS = 1_000;

// The checks and then the pulses must both end before the app's request times out.
const CHECKS_TIMEOUT_MS = REQUEST_TIMEOUT_MS - RELAY_COMMAND_TTL_MS - RESPONSE_MARGIN_MS;

type TestOutcome = Omit<TestItem, 'name'>;

function createLinkFailure(detail: string): TestItem[] {
  return [{ name: 'Server link', status: 'failed', detail }];
}

async function pulseRelay(
  context: AppContext,
  userId: string,
  { id: entranceId, name }: Entrance,
): Promise<TestOutcome> {
  try {
    await unlockEntrance(context, {
      entranceId,
      userId,
      method: 'app',
      requestId: randomUUID(),
      isControllerTest: true,
    });
    return { status: 'passed', detail: `Unlocked ${name}` };
  } catch (error) {
    if (!(error instanceof UnlockError)) throw error;
    const failure =
      error.result === 'unconfirmed' ? 'did not confirm that it unlocked' : 'did not unlock';
    return { status: 'failed', detail: `${name} ${failure}` };
  }
}

async function collectTestItems(
  context: AppContext,
  { row: controller, site, membership }: SiteRecord<Controller>,
  { pulseRelays }: TestOptions,
): Promise<TestItem[]> {
  if (!controller.connectionId) return createLinkFailure('The controller is offline');
  const response = await context.realtime.controllers.sendCommand(
    controller.connectionId,
    'test:run',
    {},
    CHECKS_TIMEOUT_MS,
  );
  if (!response.ok || response.data.items.length === 0) {
    return createLinkFailure('The controller did not return its test results');
  }

  const entrances = await Entrance.findAll({
    where: { controllerId: controller.id, siteId: site.id },
    order: ['relay'],
  });
  const pulseItems = entrances.map(async (entrance): Promise<TestItem> => {
    const outcome: TestOutcome = pulseRelays
      ? await pulseRelay(context, membership.userId, entrance)
      : { status: 'skipped', detail: `${entrance.name} was left locked` };
    return { name: `Relay ${entrance.relay} pulse`, ...outcome };
  });
  return [...response.data.items, ...(await Promise.all(pulseItems))];
}

export async function runControllerTest(
  context: AppContext,
  auth: Auth,
  controllerId: string,
  options: TestOptions,
): Promise<TestReport> {
  const record = await requireController(auth, controllerId, 'devices:manage');
  if (options.pulseRelays) assertRequestIsRecent(options.sentAt);
  const { site, membership } = record;
  const items = await collectTestItems(context, record, options);
  const fields = {
    controllerId,
    orgId: site.orgId,
    siteId: site.id,
    siteName: site.name,
    timezone: site.timezone,
    runBy: membership.userId,
    runByName: membership.name,
    passed: items.every((item) => item.status !== 'failed'),
    items,
    emailedTo: await getReportEmail(site.orgId),
  };
  return context.sequelize.transaction(async (transaction) => {
    const report = await TestReport.create(fields, { transaction });
    await enqueueJob(context, testReportMailJob, { reportId: report.id }, transaction);
    return report;
  });
}
