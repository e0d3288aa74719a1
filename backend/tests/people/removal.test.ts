import { expect, it } from 'vitest';
import { createTestPasskey } from '../../../dev/server/softwareAuthenticator';
import { createMember } from '../../../test/support/factories';
import { Membership, User } from '../../src/models/accounts';
import { Passkey } from '../../src/models/credentials';
import { AccessEvent } from '../../src/models/logs';
import { removeMemberships } from '../../src/services/people/removal';
import { listAuditEventsOfSubject } from '../support/audit';
import { createAnsweredCall, createRingingCall, getCallState } from '../support/calls';
import { createManagedSite, deletePerson, postPerson } from '../support/people';
import { backend, connectPhone, requestAs, setUpBackend } from '../support/testBackend';
import { postUnlock } from '../support/unlock';

setUpBackend();

it('ends the sessions of a user who loses their last membership', async () => {
  const site = await createManagedSite();

  await deletePerson(site.admin, site.resident);

  expect((await requestAs(site.resident).get('/me')).status).toBe(401);
});

it('deletes the passkeys of a user who loses their last membership', async () => {
  const { admin, resident } = await createManagedSite();
  await createTestPasskey({ id: resident.userId, email: resident.email });

  await deletePerson(admin, resident);

  expect(await Passkey.count({ where: { userId: resident.userId } })).toBe(0);
});

it('disconnects the phone of a user who loses their last membership', async () => {
  const site = await createManagedSite();
  const phone = await connectPhone(site.resident);

  await deletePerson(site.admin, site.resident);

  await expect.poll(() => phone.socket.connected).toBe(false);
});

it('treats a reused email as a new user', async () => {
  const site = await createManagedSite();
  await deletePerson(site.admin, site.resident);

  const response = await postPerson(site.admin, site, { email: site.resident.email }).expect(201);

  expect(response.body.userId).not.toBe(site.resident.userId);
});

it('ends access only in the organisation that removes the person', async () => {
  const site = await createManagedSite();
  const otherSite = await createManagedSite();
  await postPerson(otherSite.admin, otherSite, {
    email: site.resident.email,
    grants: [{ entranceId: otherSite.entrance.id }],
  });

  await deletePerson(site.admin, site.resident);

  expect((await postUnlock(site.resident, site.entrance)).status).toBe(404);
  expect((await postUnlock(site.resident, otherSite.entrance)).body.result).toBe('granted');
});

it("keeps the person's name in the access log", async () => {
  const site = await createManagedSite();
  const { body } = await postUnlock(site.resident, site.entrance);

  await deletePerson(site.admin, site.resident);

  expect(await AccessEvent.findByPk(body.accessEventId)).toMatchObject({
    userId: null,
    userName: 'Sam Taylor',
  });
});

it('records the removal in the audit log', async () => {
  const site = await createManagedSite();

  await deletePerson(site.admin, site.resident);

  expect(await listAuditEventsOfSubject(site.resident.membershipId)).toMatchObject([
    { action: 'deleted', subjectName: 'Sam Taylor' },
  ]);
});

it('leaves one admin when two remove themselves concurrently', async () => {
  const { admin, property, orgId } = await createManagedSite();
  const otherAdmin = await createMember(property, 'admin');

  await Promise.all([deletePerson(admin, admin), deletePerson(otherAdmin, otherAdmin)]);

  expect(await Membership.count({ where: { orgId, role: 'admin' } })).toBe(1);
});

it('deletes a user who removes their own last membership', async () => {
  const { resident } = await createManagedSite();

  await removeMemberships(backend.context, [resident.membershipId]);

  expect(await User.findByPk(resident.userId)).toBeNull();
});

it('removes no membership of a list that includes a last admin', async () => {
  const site = await createManagedSite();
  const otherSite = await createManagedSite();
  const { body: person } = await postPerson(otherSite.admin, otherSite, {
    email: site.admin.email,
  });

  const removal = removeMemberships(backend.context, [person.id, site.admin.membershipId]);

  await expect(removal).rejects.toMatchObject({ code: 'last_admin' });
  expect(await Membership.count({ where: { userId: site.admin.userId } })).toBe(2);
});

it('stops the ring of a removed resident before disconnecting their phone', async () => {
  const { property, resident, phone, call } = await createRingingCall();

  await deletePerson(await createMember(property, 'admin'), resident);

  expect(await phone.waitForEvent('call:ended')).toMatchObject({ callId: call.id });
});

it('ends the call that a removed resident has answered', async () => {
  const { property, resident, call } = await createAnsweredCall();

  await deletePerson(await createMember(property, 'admin'), resident);

  expect(await getCallState(call)).toMatchObject({ isEnded: true });
});
