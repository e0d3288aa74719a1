import { dateTimeSchema, type Page, type PageQuery } from '@foyer/contract/common';
import type {
  DeviceEvent as DeviceEventBody,
  DeviceEventQuery,
  TestReport as TestReportBody,
  TestReportParams,
} from '@foyer/contract/deviceHistory';
import { Op, type FindOptions, type WhereOptions } from 'sequelize';
import { z } from 'zod';
import { NotFoundError } from '../../core/errors';
import { createPage, decodeCursor, mapPage } from '../../core/pagination';
import { timeSortKeySchema } from '../../core/timeSortKey';
import { DeviceEvent, TestReport } from '../../models/devices';
import type { Auth } from '../auth/sessions';
import { requireController } from './controllers';

const eventSortKeySchema = z.tuple([
  dateTimeSchema.transform((value) => new Date(value)),
  z.string().regex(/^\d{1,18}$/),
]);

/** Matches the controller's rows from the user's organisation and, for an engineer, their scope. */
async function createHistoryFilter(auth: Auth, controllerId: string): Promise<WhereOptions> {
  const { membership } = await requireController(auth, controllerId, 'devices:manage');
  const scopeFilter = membership.role === 'admin' ? {} : { siteId: membership.scopeSiteIds };
  return { controllerId, orgId: membership.orgId, ...scopeFilter };
}

/** Selects the page that follows `sortKey`, in descending order of `at` and `uniqueAttribute`. */
function createPageOptions(
  filter: WhereOptions,
  uniqueAttribute: string,
  sortKey: [Date, string] | null,
  limit: number,
): FindOptions {
  const [at, uniqueValue] = sortKey ?? [];
  const cursorFilter = at
    ? { at: { [Op.lte]: at }, [Op.not]: { at, [uniqueAttribute]: { [Op.gte]: uniqueValue } } }
    : {};
  return {
    where: { [Op.and]: [filter, cursorFilter] },
    order: [
      ['at', 'DESC'],
      [uniqueAttribute, 'DESC'],
    ],
    limit: limit + 1,
  };
}

function serializeDeviceEvent(event: DeviceEvent): DeviceEventBody {
  const { orgId, siteId, sequenceNumber, at, ...fields } = event.get();
  return { ...fields, at: at.toISOString() };
}

export function serializeTestReport(report: TestReport): TestReportBody {
  const { orgId, siteId, at, ...fields } = report.get();
  return { ...fields, at: at.toISOString() };
}

export async function listDeviceEvents(
  auth: Auth,
  controllerId: string,
  { kind, cursor, limit }: DeviceEventQuery,
): Promise<Page<DeviceEventBody>> {
  const filter = { ...(await createHistoryFilter(auth, controllerId)), ...(kind && { kind }) };
  const sortKey = decodeCursor(eventSortKeySchema, cursor);
  const events = await DeviceEvent.findAll(
    createPageOptions(filter, 'sequenceNumber', sortKey, limit),
  );
  const page = createPage(events, limit, (event) => [event.at.toISOString(), event.sequenceNumber]);
  return mapPage(page, serializeDeviceEvent);
}

export async function listTestReports(
  auth: Auth,
  controllerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<TestReportBody>> {
  const filter = await createHistoryFilter(auth, controllerId);
  const sortKey = decodeCursor(timeSortKeySchema, cursor);
  const reports = await TestReport.findAll(createPageOptions(filter, 'id', sortKey, limit));
  const page = createPage(reports, limit, (report) => [report.at.toISOString(), report.id]);
  return mapPage(page, serializeTestReport);
}

export async function requireTestReport(
  auth: Auth,
  { controllerId, reportId }: TestReportParams,
): Promise<TestReport> {
  const filter = await createHistoryFilter(auth, controllerId);
  const report = await TestReport.findOne({ where: { ...filter, id: reportId } });
  if (!report) throw new NotFoundError('Test report');
  return report;
}
