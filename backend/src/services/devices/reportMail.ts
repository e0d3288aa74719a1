import type { TestItem } from '@foyer/contract/controllerProtocol';
import { TEST_STATUS_LABELS, type TestReportParams } from '@foyer/contract/deviceHistory';
import type { AppContext } from '../../context';
import { enqueueJob, type Job } from '../../core/jobs';
import { attemptDelivery, MAIL_MAX_ATTEMPTS, type Mail } from '../../core/mail';
import { formatSiteTime, formatTimezone } from '../../core/siteTime';
import { Organisation } from '../../models/accounts';
import { Controller, TestReport } from '../../models/devices';
import type { Auth } from '../auth/sessions';
import { emitToDeviceStaff } from '../controllers/status';
import { requireTestReport } from './history';

function formatTestItem({ name, status, detail }: TestItem): string {
  return `${TEST_STATUS_LABELS[status]}: ${name}${detail && ` — ${detail}`}`;
}

function createReportMail(report: TestReport, { serial, model }: Controller): Mail {
  const time = `${formatSiteTime(report.at, report.timezone)} (${formatTimezone(report.timezone)})`;
  return {
    to: report.emailedTo,
    subject: `Test ${report.passed ? 'passed' : 'failed'}: controller ${serial} at ${report.siteName}`,
    blocks: [
      { type: 'paragraph', text: `${report.runByName} tested ${serial} (${model}) on ${time}.` },
      { type: 'list', items: report.items.map(formatTestItem) },
    ],
  };
}

export const testReportMailJob: Job<{ reportId: string }> = {
  name: 'sendTestReport',
  maxAttempts: MAIL_MAX_ATTEMPTS,
  async run(context, { reportId }, attempt) {
    const report = await TestReport.findByPk(reportId, { rejectOnEmpty: true });
    if (report.deliveryStatus !== 'pending') return;
    const controller = await Controller.findByPk(report.controllerId, { rejectOnEmpty: true });
    const mail = createReportMail(report, controller);
    await report.update({ deliveryStatus: await attemptDelivery(context, mail, attempt) });
    await emitToDeviceStaff(context, report.siteId, 'device:event', {
      controllerId: controller.id,
    });
  },
};

export async function getReportEmail(orgId: string): Promise<string> {
  const organisation = await Organisation.findByPk(orgId, { rejectOnEmpty: true });
  return organisation.reportEmail;
}

/** Sends a failed report to the organisation's current `reportEmail`. Others are not sent again. */
export async function resendTestReport(
  context: AppContext,
  auth: Auth,
  params: TestReportParams,
): Promise<TestReport> {
  const report = await requireTestReport(auth, params);
  const emailedTo = await getReportEmail(report.orgId);
  await context.sequelize.transaction(async (transaction) => {
    await report.reload({ lock: true, transaction });
    if (report.deliveryStatus !== 'failed') return;
    await report.update({ emailedTo, deliveryStatus: 'pending' }, { transaction });
    await enqueueJob(context, testReportMailJob, { reportId: report.id }, transaction);
  });
  return report;
}
