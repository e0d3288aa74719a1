import { ROLE_LABELS } from '@foyer/contract/roles';
import type { AuditEntry, AuditValues } from '../audit';
import { formatGroup, type PersonChange } from './PersonDraft';
import type { Member, UnitRecord } from './storedRecords';
import { formatUnit } from './UnitPlanner';

function getMemberValues(member: Member, units: UnitRecord[]): AuditValues {
  return {
    Name: member.name,
    Email: member.email,
    Role: ROLE_LABELS[member.role],
    Units: units.map(formatUnit).join('; ') || null,
    'Move-in date': member.moveInDate,
    'Move-out date': member.moveOutDate,
  };
}

export function createPersonEntry(change: PersonChange): AuditEntry {
  const { member, storedMember, storedUnits, addedUnits, addedGroups } = change;
  return {
    action: 'imported',
    subjectType: 'person',
    subjectId: member.id,
    subjectName: member.name,
    oldValues: storedMember && getMemberValues(storedMember, storedUnits),
    newValues: {
      ...getMemberValues(member, [...storedUnits, ...addedUnits]),
      'Added access': addedGroups.map(formatGroup).join('; ') || null,
    },
  };
}

export function createUnitEntry(unit: UnitRecord): AuditEntry {
  return {
    action: 'imported',
    subjectType: 'unit',
    subjectId: unit.id,
    subjectName: unit.name,
    newValues: { Name: unit.name, Building: unit.location, 'Dial code': unit.dialCode },
  };
}
