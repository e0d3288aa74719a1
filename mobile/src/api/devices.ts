import type { Page } from '@foyer/contract/common';
import type { DeviceEventKind } from '@foyer/contract/controllerProtocol';
import {
  deviceHistoryEndpoints,
  type DeviceEvent,
  type TestReport,
  type TestReportParams,
} from '@foyer/contract/deviceHistory';
import { deviceEndpoints, type Controller, type ControllerClaim } from '@foyer/contract/devices';
import { getServerTime } from '../utils/serverClock';
import { callApi, fetchAllPages } from './client';

export function listControllers(orgId: string): Promise<Controller[]> {
  return fetchAllPages((query) =>
    callApi(deviceEndpoints.listControllers, { query: { ...query, orgId } }),
  );
}

export function getController(controllerId: string): Promise<Controller> {
  return callApi(deviceEndpoints.getController, { params: { controllerId } });
}

export function claimController(claim: ControllerClaim): Promise<Controller> {
  return callApi(deviceEndpoints.claimController, { body: claim });
}

export function releaseController(controllerId: string): Promise<void> {
  return callApi(deviceEndpoints.releaseController, { params: { controllerId } });
}

export function listDeviceEvents(
  { controllerId, kind }: { controllerId: string; kind: DeviceEventKind },
  cursor: string | undefined,
): Promise<Page<DeviceEvent>> {
  return callApi(deviceHistoryEndpoints.listDeviceEvents, {
    params: { controllerId },
    query: { kind, cursor },
  });
}

export function runControllerTest(controllerId: string, pulseRelays: boolean): Promise<TestReport> {
  return callApi(deviceHistoryEndpoints.runControllerTest, {
    params: { controllerId },
    body: { pulseRelays, sentAt: new Date(getServerTime()).toISOString() },
  });
}

export function listTestReports(
  controllerId: string,
  cursor: string | undefined,
): Promise<Page<TestReport>> {
  return callApi(deviceHistoryEndpoints.listTestReports, {
    params: { controllerId },
    query: { cursor },
  });
}

export function getTestReport(params: TestReportParams): Promise<TestReport> {
  return callApi(deviceHistoryEndpoints.getTestReport, { params });
}

export function resendTestReport(params: TestReportParams): Promise<TestReport> {
  return callApi(deviceHistoryEndpoints.resendTestReport, { params });
}
