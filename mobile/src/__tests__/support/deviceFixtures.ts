import { randomUUID } from 'node:crypto';
import type { DeviceEvent, TestReport } from '@foyer/contract/deviceHistory';
import type { Controller } from '@foyer/contract/devices';
import { ORG_ID, SITE_ID, USER_ID } from './fixtures';

export const CONTROLLER_ID = randomUUID();

export function buildController(fields: Partial<Controller> = {}): Controller {
  return {
    id: CONTROLLER_ID,
    orgId: ORG_ID,
    siteId: SITE_ID,
    siteName: 'Riverside',
    timezone: 'Asia/Kolkata',
    serial: 'FC-1001',
    model: 'Foyer Connector',
    status: 'online',
    lastSeen: '2020-03-02T09:00:00.000Z',
    firmware: '1.0.0',
    relays: [],
    entrances: [],
    ...fields,
  };
}

export function buildDeviceEvent(fields: Partial<DeviceEvent> = {}): DeviceEvent {
  return {
    id: randomUUID(),
    controllerId: CONTROLLER_ID,
    kind: 'event',
    code: 'controller_started',
    detail: '',
    entranceName: null,
    at: '2020-03-02T09:00:00.000Z',
    ...fields,
  };
}

export function buildTestReport(fields: Partial<TestReport> = {}): TestReport {
  return {
    id: randomUUID(),
    controllerId: CONTROLLER_ID,
    siteName: 'Riverside',
    timezone: 'Europe/London',
    runBy: USER_ID,
    runByName: 'Sam Taylor',
    at: '2020-03-02T09:00:00.000Z',
    passed: true,
    items: [],
    emailedTo: 'reports@example.com',
    deliveryStatus: 'sent',
    ...fields,
  };
}
