import { describe, expect, it } from 'vitest';
import { createMember, createUnit } from '../../../test/support/factories';
import { Membership, User } from '../../src/models/accounts';
import { EntranceGroup } from '../../src/models/properties';
import { listAuditEventsOfSubject } from '../support/audit';
import {
  createManagedSite,
  createUniqueEmail,
  getPerson,
  patchPerson,
  postPerson,
} from '../support/people';
import { backend, connectPhone, setUpBackend } from '../support/testBackend';
import { postUnlock } from '../support/unlock';

setUpBackend();

const TUESDAY_MORNING = [{ weekday: 2, start: '09:00', end: '12:00' }];

describe('adding a person', () => {
  it('stores their units, grants and move dates', async () => {
    const site = await createManagedSite();
    const unit = await createUnit(site.property, '12');
    const group = await EntranceGroup.create({ siteId: site.property.siteId, name: 'Gates' });
    const fields = {
      unitIds: [unit.id],
      grants: [
        { entranceId: site.entrance.id, schedule: TUESDAY_MORNING },
        { entranceGroupId: group.id, validTo: '2040-01-01T00:00:00.000Z' },
      ],
      moveInDate: '2030-02-01',
      moveOutDate: '2031-01-31',
    };

    const response = await postPerson(site.admin, site, fields);

    expect(await getPerson(site.admin, { membershipId: response.body.id })).toMatchObject(fields);
  });

  it('emails them how to sign in', async () => {
    const site = await createManagedSite();
    const email = createUniqueEmail();

    await postPerson(site.admin, site, { email });

    expect(await backend.mailbox.waitForMail(email)).toMatchObject({
      subject: 'Welcome to Test Estates',
      text: expect.stringContaining('Tap “Email me a code”'),
    });
  });

  it('sends no email without sendWelcomeEmail', async () => {
    const site = await createManagedSite();

    const { body: person } = await postPerson(site.admin, site, { sendWelcomeEmail: false });

    const { body: laterPerson } = await postPerson(site.admin, site);
    await backend.mailbox.waitForMail(laterPerson.email);
    expect(backend.mailbox.listMail(person.email)).toEqual([]);
  });

  it("rejects a member's email in another case, and keeps their role", async () => {
    const site = await createManagedSite();

    const response = await postPerson(site.admin, site, {
      email: ` ${site.operator.email.toUpperCase()} `,
    });

    expect(response.body.error).toMatchObject({
      code: 'already_member',
      details: [{ field: 'email' }],
    });
    expect(await getPerson(site.admin, site.operator)).toMatchObject({ role: 'operator' });
  });

  it('creates no user when a grant names an entrance of another organisation', async () => {
    const site = await createManagedSite();
    const otherSite = await createManagedSite();
    const email = createUniqueEmail();

    const response = await postPerson(site.admin, site, {
      email,
      grants: [{ entranceId: otherSite.entrance.id }],
    });

    expect(response.status).toBe(404);
    expect(await User.count({ where: { email } })).toBe(0);
  });

  it('rejects a scope with a site of another organisation', async () => {
    const site = await createManagedSite();
    const otherSite = await createManagedSite();

    const response = await postPerson(site.admin, site, {
      role: 'operator',
      scopeSiteIds: [otherSite.property.siteId],
    });

    expect(response.status).toBe(404);
  });

  const id = '6f1b1c1e-0000-4000-8000-000000000000';
  it.each([
    ['name', { name: '  ' }],
    ['email', { email: 'nina@' }],
    ['scopeSiteIds', { scopeSiteIds: [id] }],
    ['moveInDate', { moveInDate: '2030-02-30' }],
    ['moveInDate', { role: 'engineer', moveInDate: '2030-02-01' }],
    ['moveOutDate', { moveInDate: '2030-02-02', moveOutDate: '2030-02-01' }],
    ['grants.0.entranceId', { grants: [{}] }],
    ['grants.0.schedule', { grants: [{ entranceId: id, schedule: [] }] }],
    [
      'grants.0.validTo',
      {
        grants: [
          {
            entranceId: id,
            validFrom: '2030-01-01T10:00:00Z',
            validTo: '2030-01-01T11:00:00+01:00',
          },
        ],
      },
    ],
  ])('names %s as the invalid field of %j', async (field, fields) => {
    const site = await createManagedSite();

    const response = await postPerson(site.admin, site, fields);

    expect(response).toMatchObject({ status: 422, body: { error: { details: [{ field }] } } });
  });
});

describe('changing a person', () => {
  it('keeps the fields that the request omits', async () => {
    const site = await createManagedSite();

    const response = await patchPerson(site.admin, site.resident, { name: 'Sam Reed' });

    expect(response.body).toMatchObject({
      name: 'Sam Reed',
      role: 'resident',
      grants: [{ entranceId: site.entrance.id }],
    });
  });

  it('denies an unlock once the grant is removed', async () => {
    const site = await createManagedSite();

    await patchPerson(site.admin, site.resident, { grants: [] });

    expect((await postUnlock(site.resident, site.entrance)).body.error.code).toBe('denied_scope');
  });

  it("sends access:changed to the person's phone", async () => {
    const site = await createManagedSite();
    const phone = await connectPhone(site.resident);

    await patchPerson(site.admin, site.resident, { grants: [] });

    expect(await phone.waitForEvent('access:changed')).toEqual({});
  });

  it('refuses a new email', async () => {
    const site = await createManagedSite();

    const response = await patchPerson(site.admin, site.resident, { email: 'other@example.com' });

    expect(response.body.error.details).toMatchObject([{ field: 'email' }]);
  });

  it('clears the scope of an operator who becomes a resident', async () => {
    const site = await createManagedSite();

    const response = await patchPerson(site.admin, site.operator, { role: 'resident' });

    expect(response.body.scopeSiteIds).toEqual([]);
  });

  it('records the old and new values in the audit log', async () => {
    const site = await createManagedSite();

    await patchPerson(site.admin, site.resident, {
      role: 'engineer',
      grants: [
        {
          entranceId: site.entrance.id,
          validTo: '2040-07-01T16:00:00Z',
          schedule: TUESDAY_MORNING,
        },
      ],
    });

    expect(await listAuditEventsOfSubject(site.resident.membershipId)).toMatchObject([
      {
        actorName: 'Alex Admin',
        changes: [
          { field: 'Role', oldValue: 'Resident', newValue: 'Engineer' },
          {
            field: 'Access',
            oldValue: 'Front door (Riverside, Block A)',
            newValue:
              'Front door (Riverside, Block A) until Sun 1 Jul 2040, 17:00 (Europe/London time) Tue 09:00–12:00',
          },
        ],
      },
    ]);
  });
});

describe("a person's name", () => {
  it('also renames a user who has one membership', async () => {
    const site = await createManagedSite();

    await patchPerson(site.admin, site.resident, { name: 'Sam Reed' });

    expect(await User.findByPk(site.resident.userId)).toMatchObject({ name: 'Sam Reed' });
  });

  it('is not disclosed to a second organisation', async () => {
    const site = await createManagedSite();
    const otherSite = await createManagedSite();

    const response = await postPerson(otherSite.admin, otherSite, {
      name: 'S. T.',
      email: site.resident.email,
    });

    expect(response.body).toMatchObject({ userId: site.resident.userId, name: 'S. T.' });
  });

  it('is not changed by a second organisation', async () => {
    const site = await createManagedSite();
    const otherSite = await createManagedSite();
    const { body: person } = await postPerson(otherSite.admin, otherSite, {
      email: site.resident.email,
    });

    await patchPerson(otherSite.admin, { membershipId: person.id }, { name: 'Renamed' });

    expect(await getPerson(site.admin, site.resident)).toMatchObject({ name: 'Sam Taylor' });
    expect(await User.findByPk(site.resident.userId)).toMatchObject({ name: 'Sam Taylor' });
  });
});

describe('the last admin', () => {
  it('cannot be demoted', async () => {
    const { admin } = await createManagedSite();

    const response = await patchPerson(admin, admin, { role: 'resident' });

    expect(response.body.error.code).toBe('last_admin');
  });

  it('remains when two admins demote each other concurrently', async () => {
    const { admin, property, orgId } = await createManagedSite();
    const otherAdmin = await createMember(property, 'admin');

    await Promise.all([
      patchPerson(admin, otherAdmin, { role: 'resident' }),
      patchPerson(otherAdmin, admin, { role: 'resident' }),
    ]);

    expect(await Membership.count({ where: { orgId, role: 'admin' } })).toBe(1);
  });
});
