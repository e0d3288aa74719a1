import { AuditEvent } from '../../src/models/logs';

export function listAuditEventsOfSubject(subjectId: string) {
  return AuditEvent.findAll({ where: { subjectId }, order: ['at'], raw: true });
}
