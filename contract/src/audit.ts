import { z } from 'zod';

export const auditActionSchema = z.enum([
  'created',
  'updated',
  'deleted',
  'revoked',
  'resent',
  'claimed',
  'released',
  'imported',
]);
export type AuditAction = z.output<typeof auditActionSchema>;

export const AUDIT_ACTION_LABELS: Record<AuditAction, string> = {
  created: 'Created',
  updated: 'Changed',
  deleted: 'Deleted',
  revoked: 'Revoked',
  resent: 'Resent',
  claimed: 'Added',
  released: 'Released',
  imported: 'Imported',
};

export const auditSubjectTypeSchema = z.enum([
  'organisation',
  'buildingGroup',
  'site',
  'building',
  'entrance',
  'entranceGroup',
  'unit',
  'person',
  'pin',
  'invite',
  'device',
  'camera',
]);
export type AuditSubjectType = z.output<typeof auditSubjectTypeSchema>;

export const AUDIT_SUBJECT_LABELS: Record<AuditSubjectType, string> = {
  person: 'Person',
  pin: 'PIN',
  invite: 'Guest invite',
  entrance: 'Entrance',
  device: 'Device',
  camera: 'Camera',
  unit: 'Unit',
  entranceGroup: 'Entrance group',
  building: 'Building',
  site: 'Site',
  buildingGroup: 'Building group',
  organisation: 'Organisation',
};

/** All three are text for admins to read, so that a row stays meaningful after a deletion. */
export const auditChangeSchema = z.object({
  field: z.string(),
  oldValue: z.string().nullable(),
  newValue: z.string().nullable(),
});
export type AuditChange = z.output<typeof auditChangeSchema>;
