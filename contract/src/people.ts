import { z } from 'zod';
import { isWindowOrdered, WINDOW_ORDER_ISSUE } from './accessWindow';
import {
  createPageSchema,
  dateTimeSchema,
  emailSchema,
  idListSchema,
  idSchema,
  nameSchema,
  orgPageQuerySchema,
  textLineSchema,
} from './common';
import type { EndpointTable } from './endpoint';
import { roleSchema } from './roles';
import { scheduleSchema } from './schedules';

const MAX_GRANTS_PER_PERSON = 100;

/** A calendar date, which applies at each site in that site's timezone. */
export const moveDateSchema = z.iso
  .date('Enter a date')
  .refine((value) => value >= '1900' && value < '3000', 'Enter a year from 1900 to 2999');

export const grantSchema = z
  .object({
    entranceId: idSchema.nullable().default(null),
    entranceGroupId: idSchema.nullable().default(null),
    validFrom: dateTimeSchema.nullable().default(null),
    validTo: dateTimeSchema.nullable().default(null),
    schedule: scheduleSchema.nullable().default(null),
  })
  .refine((grant) => (grant.entranceId === null) !== (grant.entranceGroupId === null), {
    path: ['entranceId'],
    error: 'Choose either an entrance or an entrance group',
  })
  .refine(isWindowOrdered, WINDOW_ORDER_ISSUE);
export type Grant = z.output<typeof grantSchema>;

/** A user as one organisation knows them. `id` is the membership's id. */
export const personSummarySchema = z.object({
  id: idSchema,
  userId: idSchema,
  name: z.string(),
  email: z.string(),
  role: roleSchema,
  unitNames: z.array(z.string()),
  moveInDate: moveDateSchema.nullable(),
  moveOutDate: moveDateSchema.nullable(),
});
export type PersonSummary = z.output<typeof personSummarySchema>;

/** An operator receives only the units and grants at the sites in their scope. */
export const personSchema = personSummarySchema.extend({
  orgId: idSchema,
  scopeSiteIds: z.array(idSchema),
  /** In the order of `unitNames`. */
  unitIds: z.array(idSchema),
  /** Excludes the grants of guest invites. */
  grants: z.array(grantSchema),
  /** Whether the requester may remove the person and change their move dates. */
  isFullyInScope: z.boolean(),
});
export type Person = z.output<typeof personSchema>;

/** An omitted field keeps its value. A list replaces the items in the requester's scope. */
export const personChangesSchema = z
  .object({
    name: nameSchema,
    email: emailSchema,
    role: roleSchema,
    scopeSiteIds: idListSchema,
    unitIds: idListSchema,
    grants: z
      .array(grantSchema)
      .max(
        MAX_GRANTS_PER_PERSON,
        `Choose at most ${MAX_GRANTS_PER_PERSON}, or use entrance groups`,
      ),
    moveInDate: moveDateSchema.nullable(),
    moveOutDate: moveDateSchema.nullable(),
  })
  .partial();
export type PersonChanges = z.output<typeof personChangesSchema>;

export const newPersonSchema = personChangesSchema
  .required({ name: true, email: true, role: true })
  .extend({ orgId: idSchema, sendWelcomeEmail: z.boolean().default(true) });
export type NewPerson = z.output<typeof newPersonSchema>;

/** Every word of `search` must occur in the person's name or email. */
export const peopleSearchQuerySchema = orgPageQuerySchema.extend({
  search: textLineSchema.default(''),
});
export type PeopleSearchQuery = z.output<typeof peopleSearchQuerySchema>;

const personParamsSchema = z.object({ personId: idSchema });

export const peopleEndpoints = {
  listPeople: {
    method: 'get',
    path: '/people',
    summary: 'List or search people, ordered by name',
    query: peopleSearchQuerySchema,
    response: createPageSchema(personSummarySchema),
  },
  createPerson: {
    method: 'post',
    path: '/people',
    summary: 'Add a person to an organisation',
    status: 201,
    body: newPersonSchema,
    response: personSchema,
  },
  getPerson: {
    method: 'get',
    path: '/people/:personId',
    summary: 'Get a person with their units and grants',
    params: personParamsSchema,
    response: personSchema,
  },
  updatePerson: {
    method: 'patch',
    path: '/people/:personId',
    summary: "Change a person's name, role, scope, units, grants or move dates",
    params: personParamsSchema,
    body: personChangesSchema,
    response: personSchema,
  },
  removePerson: {
    method: 'delete',
    path: '/people/:personId',
    summary: 'Remove a person from an organisation',
    params: personParamsSchema,
  },
} as const satisfies EndpointTable;
