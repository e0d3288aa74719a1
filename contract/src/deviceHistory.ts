import { z } from 'zod';
import {
  createPageSchema,
  dateTimeSchema,
  deliveryStatusSchema,
  idSchema,
  pageQuerySchema,
} from './common';
import { deviceEventKindSchema, testItemSchema, type TestItem } from './controllerProtocol';
import { controllerParamsSchema } from './devices';
import type { EndpointTable } from './endpoint';
import { unlockAttemptSchema } from './unlock';

export const deviceEventSchema = z.object({
  id: idSchema,
  controllerId: idSchema,
  kind: deviceEventKindSchema,
  code: z.string(),
  detail: z.string(),
  entranceName: z.string().nullable(),
  at: dateTimeSchema,
});
export type DeviceEvent = z.output<typeof deviceEventSchema>;

export const testReportSchema = z.object({
  id: idSchema,
  controllerId: idSchema,
  siteName: z.string(),
  timezone: z.string(),
  runBy: idSchema.nullable(),
  runByName: z.string(),
  at: dateTimeSchema,
  /** True unless an item failed. */
  passed: z.boolean(),
  items: z.array(testItemSchema),
  emailedTo: z.string(),
  deliveryStatus: deliveryStatusSchema,
});
export type TestReport = z.output<typeof testReportSchema>;

export const TEST_STATUS_LABELS: Record<TestItem['status'], string> = {
  passed: 'Passed',
  warning: 'Warning',
  failed: 'Failed',
  skipped: 'Skipped',
};

const deviceEventQuerySchema = pageQuerySchema.extend({ kind: deviceEventKindSchema.optional() });
export type DeviceEventQuery = z.output<typeof deviceEventQuerySchema>;

const testOptionsSchema = unlockAttemptSchema.pick({ sentAt: true }).extend({
  /** Opens every entrance of the controller. */
  pulseRelays: z.boolean().default(false),
});
export type TestOptions = z.output<typeof testOptionsSchema>;

const testReportParamsSchema = controllerParamsSchema.extend({ reportId: idSchema });
export type TestReportParams = z.output<typeof testReportParamsSchema>;

export const deviceHistoryEndpoints = {
  listDeviceEvents: {
    method: 'get',
    path: '/devices/:controllerId/events',
    summary: "List a controller's events, alarms and I/O changes, newest first",
    params: controllerParamsSchema,
    query: deviceEventQuerySchema,
    response: createPageSchema(deviceEventSchema),
  },
  runControllerTest: {
    method: 'post',
    path: '/devices/:controllerId/tests',
    summary: 'Test a controller, then store and email the report',
    status: 201,
    params: controllerParamsSchema,
    body: testOptionsSchema,
    response: testReportSchema,
  },
  listTestReports: {
    method: 'get',
    path: '/devices/:controllerId/tests',
    summary: "List a controller's test reports, newest first",
    params: controllerParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(testReportSchema),
  },
  getTestReport: {
    method: 'get',
    path: '/devices/:controllerId/tests/:reportId',
    summary: 'Get a test report',
    params: testReportParamsSchema,
    response: testReportSchema,
  },
  resendTestReport: {
    method: 'post',
    path: '/devices/:controllerId/tests/:reportId/resend',
    summary: 'Email a test report again after a failed delivery',
    params: testReportParamsSchema,
    response: testReportSchema,
  },
} as const satisfies EndpointTable;
