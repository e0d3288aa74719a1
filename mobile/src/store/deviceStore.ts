import {
  deviceEventSchema,
  testReportSchema,
  type TestReport,
  type TestReportParams,
} from '@foyer/contract/deviceHistory';
import { controllerSchema, type Controller } from '@foyer/contract/devices';
import { z } from 'zod';
import {
  getController,
  getTestReport,
  listControllers,
  listDeviceEvents,
  listTestReports,
} from '../api/devices';
import { createPagedStore } from './query/pagedStore';
import type { QueryStore } from './query/queryStore';

/** Keyed by `orgId`. */
export const controllerListStore: QueryStore<string, Controller[]> = {
  name: 'controllers',
  schema: z.array(controllerSchema),
  fetchData: listControllers,
};

export const controllerStore: QueryStore<string, Controller> = {
  name: 'controller',
  schema: controllerSchema,
  fetchData: getController,
};

export const deviceEventListStore = createPagedStore({
  name: 'deviceEvents',
  itemSchema: deviceEventSchema,
  fetchPage: listDeviceEvents,
});

export const testReportListStore = createPagedStore({
  name: 'testReports',
  itemSchema: testReportSchema,
  fetchPage: listTestReports,
});

export const testReportStore: QueryStore<TestReportParams, TestReport> = {
  name: 'testReport',
  schema: testReportSchema,
  fetchData: getTestReport,
};
