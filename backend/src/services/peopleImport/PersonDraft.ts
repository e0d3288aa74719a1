import { randomUUID } from 'node:crypto';
import { MAX_ID_LIST_LENGTH } from '@foyer/contract/common';
import { ROLE_LABELS, type Role } from '@foyer/contract/roles';
import { formatDate } from './dates';
import { RowError } from './errors';
import { VALUE_FIELDS, VALUE_LABELS, type PersonValues } from './rowValues';
import type { Member, SiteRecord, StoredMember, UnitRecord } from './storedRecords';
import { formatUnit } from './UnitPlanner';

export interface PersonChange {
  member: Member;
  /** Undefined for a new member. */
  storedMember: StoredMember | undefined;
  storedUnits: UnitRecord[];
  addedUnits: UnitRecord[];
  addedGroups: SiteRecord[];
}

function formatValue(field: keyof PersonValues, value: string): string {
  return field === 'name' ? value : formatDate(value);
}

/** Accumulates the rows of one email. Each `add` method returns descriptions of what it changes. */
export class PersonDraft {
  private readonly values: PersonValues = { name: null, moveInDate: null, moveOutDate: null };
  private readonly addedUnits = new Set<UnitRecord>();
  private readonly addedGroups = new Set<SiteRecord>();
  private role: Role;

  constructor(
    private readonly email: string,
    private readonly storedMember: StoredMember | undefined,
    private readonly storedUnits: UnitRecord[],
  ) {
    this.role = storedMember?.role ?? 'resident';
  }

  addValues(values: PersonValues): string[] {
    const roleChanges = this.role === 'guest' ? ['Role: Guest → Resident'] : [];
    if (this.role === 'guest') this.role = 'resident';
    if (this.role !== 'resident' && (values.moveInDate || values.moveOutDate)) {
      throw new RowError(
        `This person’s role is ${ROLE_LABELS[this.role]}, and only residents have move dates. Clear the dates in this row.`,
      );
    }
    return [
      ...roleChanges,
      ...VALUE_FIELDS.flatMap((field) => this.addValue(field, values[field])),
    ];
  }

  addUnit(unit: UnitRecord): string[] {
    if (this.storedUnits.includes(unit) || this.addedUnits.has(unit)) return [];
    this.addedUnits.add(unit);
    if (this.storedUnits.length + this.addedUnits.size > MAX_ID_LIST_LENGTH) {
      throw new RowError(`A person can have at most ${MAX_ID_LIST_LENGTH} units.`);
    }
    const storedNames = this.storedUnits.map(({ name }) => name).join(', ');
    return [`Unit: ${formatUnit(unit)}${storedNames && `, as well as ${storedNames}`}`];
  }

  /** A stored grant of `group` keeps its window and schedule. */
  addGroup(group: SiteRecord): string[] {
    if (this.storedMember?.entranceGroupIds.includes(group.id) || this.addedGroups.has(group)) {
      return [];
    }
    this.addedGroups.add(group);
    return [`Access: ${formatGroup(group)}`];
  }

  /** Throws if the values are incomplete or inconsistent once merged with the stored ones. */
  createChange(): PersonChange {
    const { email, role, storedMember, storedUnits, values } = this;
    const name = values.name ?? storedMember?.name;
    const moveInDate = values.moveInDate ?? storedMember?.moveInDate ?? null;
    const moveOutDate = values.moveOutDate ?? storedMember?.moveOutDate ?? null;
    if (!name) throw new RowError('The name is missing. A new person needs one.');
    if (moveInDate && moveOutDate && moveOutDate < moveInDate) {
      const source =
        values.moveInDate && values.moveOutDate
          ? 'one of them'
          : 'this row, or the date saved in People';
      throw new RowError(
        `The move-out date, ${formatDate(moveOutDate)}, is before the move-in date, ${formatDate(moveInDate)}. Correct ${source}.`,
      );
    }
    return {
      member: { id: storedMember?.id ?? randomUUID(), email, name, role, moveInDate, moveOutDate },
      storedMember,
      storedUnits,
      addedUnits: [...this.addedUnits],
      addedGroups: [...this.addedGroups],
    };
  }

  private addValue(field: keyof PersonValues, value: string | null): string[] {
    const earlierValue = this.values[field];
    if (value === null || value === earlierValue) return [];
    const label = VALUE_LABELS[field];
    if (earlierValue !== null) {
      const advice =
        field === 'name' ? 'Each person needs their own email.' : 'A person has only one.';
      throw new RowError(
        `An earlier row with this email has another ${label.toLowerCase()}, ${formatValue(field, earlierValue)}. ${advice}`,
      );
    }
    this.values[field] = value;

    const storedValue = this.storedMember?.[field];
    if (value === storedValue) return [];
    if (storedValue) {
      return [`${label}: ${formatValue(field, storedValue)} → ${formatValue(field, value)}`];
    }
    return field === 'name' ? [] : [`${label}: ${formatDate(value)}`];
  }
}

export function formatGroup(group: SiteRecord): string {
  return `${group.name} (${group.siteName})`;
}
