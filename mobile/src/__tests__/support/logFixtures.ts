import { randomUUID } from 'node:crypto';
import {
  logEndpoints,
  type AccessEvent,
  type AuditEvent,
  type CameraCapture,
} from '@foyer/contract/logs';
import type { Role } from '@foyer/contract/roles';
import { siteEndpoints } from '@foyer/contract/sites';
import { buildEntrance, buildPage, USER_ID } from './fixtures';
import { buildSiteTree } from './siteFixtures';
import { launchSignedIn, pressButton } from './testApp';
import { api } from './testServers';

export const frontDoor = buildEntrance({ name: 'Front door' });

const TIME_FIELDS = { at: '2025-07-01T11:00:05.000Z', timezone: 'Europe/London' };
const LOCATION_FIELDS = {
  siteName: 'Riverside',
  entranceId: frontDoor.id,
  entranceName: 'Front door',
};

export function buildAccessEvent(fields: Partial<AccessEvent> = {}): AccessEvent {
  return {
    id: randomUUID(),
    ...TIME_FIELDS,
    ...LOCATION_FIELDS,
    userId: USER_ID,
    userName: 'Priya Shah',
    method: 'app',
    result: 'granted',
    ...fields,
  };
}

export function buildCapture(fields: Partial<CameraCapture> = {}): CameraCapture {
  const id = randomUUID();
  const imageUrl = `/api/v1/logs/captures/${id}/image`;
  return {
    id,
    ...TIME_FIELDS,
    ...LOCATION_FIELDS,
    cameraId: null,
    cameraName: 'Porch',
    trigger: 'call',
    imageUrl,
    thumbnailUrl: `${imageUrl}?size=thumbnail`,
    ...fields,
  };
}

export function buildAuditEvent(fields: Partial<AuditEvent> = {}): AuditEvent {
  return {
    id: randomUUID(),
    ...TIME_FIELDS,
    actorName: 'Ada Okafor',
    action: 'updated',
    subjectType: 'person',
    subjectName: 'Priya Shah',
    changes: [],
    ...fields,
  };
}

interface LogFixtures {
  accessEvents?: AccessEvent[];
  captures?: CameraCapture[];
  auditEvents?: AuditEvent[];
}

export function setLogs({ accessEvents = [], captures = [], auditEvents = [] }: LogFixtures) {
  api.setResponse(siteEndpoints.getSiteTree, buildSiteTree({ entrances: [frontDoor] }));
  api.setResponse(logEndpoints.listAccessEvents, buildPage(accessEvents));
  api.setResponse(logEndpoints.countAccessEvents, { rowCount: accessEvents.length });
  api.setResponse(logEndpoints.listCaptures, buildPage(captures));
  api.setResponse(logEndpoints.countCaptures, { rowCount: captures.length });
  api.setResponse(logEndpoints.getCaptureImage, () => Buffer.from('jpeg'));
  api.setResponse(logEndpoints.listAuditEvents, buildPage(auditEvents));
  api.setResponse(logEndpoints.countAuditEvents, { rowCount: auditEvents.length });
}

export async function openLogs(role: Role = 'admin') {
  await launchSignedIn(role);
  await pressButton('Logs');
}
