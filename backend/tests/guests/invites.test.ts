import { describe, expect, it } from 'vitest';
import { createEntrance } from '../../../test/support/factories';
import { getRelativeTime, HOUR_MS } from '../../../test/support/time';
import { User } from '../../src/models/accounts';
import { GuestInvite } from '../../src/models/grants';
import { createSession } from '../../src/services/auth/sessions';
import { listAuditEventsOfSubject } from '../support/audit';
import {
  createManagedSite,
  createSecondSite,
  createUniqueEmail,
  getPerson,
  patchPerson,
  postInvite,
} from '../support/people';
import { backend, connectPhone, requestAs, setUpBackend } from '../support/testBackend';
import { postUnlock } from '../support/unlock';

setUpBackend();

async function signInGuest({ email }) {
  const user = await User.findOne({ where: { email } });
  const guest = {
    token: await createSession({ userId: user.id, passkeyId: null, phoneName: 'Phone' }),
  };
  await requestAs(guest).get('/me');
  return guest;
}

async function getInvite({ admin }, { id }) {
  return (await requestAs(admin).get(`/guest-invites/${id}`)).body;
}

function patchInvite({ admin }, { id }, changes) {
  return requestAs(admin).patch(`/guest-invites/${id}`).send(changes);
}

function postAction({ admin }, { id }, action: 'resend' | 'revoke') {
  return requestAs(admin).post(`/guest-invites/${id}/${action}`);
}

function expireAcceptDeadline({ id }) {
  return GuestInvite.update({ acceptDeadline: new Date(Date.now() - 1000) }, { where: { id } });
}

describe('the invite email', () => {
  it("gives the window in each site's timezone", async () => {
    const site = await createManagedSite();
    const { entrance } = await createSecondSite(site, 'America/New_York');

    const { body: invite } = await postInvite(site, {
      entranceIds: [site.entrance.id, entrance.id],
      validFrom: '2040-07-01T14:00:00Z',
      validTo: '2040-07-02T02:30:00Z',
    });

    expect((await backend.mailbox.waitForMail(invite.email)).text).toContain(
      [
        'Your access is from Sun 1 Jul 2040, 15:00 until Mon 2 Jul 2040, 03:30 (Europe/London time):',
        '- Front door (Riverside, Block A)',
        'Your access is from Sun 1 Jul 2040, 10:00 until Sun 1 Jul 2040, 22:30 (America/New York time):',
        '- Mill gate (Old Mill, Block A)',
        'To sign in:',
      ].join('\n\n'),
    );
  });

  it('escapes names in its HTML part', async () => {
    const site = await createManagedSite();
    await site.entrance.update({ name: '<b>Gate</b>' });

    const { body: invite } = await postInvite(site);

    expect((await backend.mailbox.waitForMail(invite.email)).html).toContain(
      '&lt;b&gt;Gate&lt;/b&gt;',
    );
  });

  it('is marked failed when refused, and sent after a retry', async () => {
    const site = await createManagedSite();
    const email = createUniqueEmail();
    backend.mailbox.refusedRecipients.add(email);
    const { body: invite } = await postInvite(site, { email });
    await expect.poll(() => getInvite(site, invite)).toMatchObject({ deliveryStatus: 'failed' });
    backend.mailbox.refusedRecipients.delete(email);

    await postAction(site, invite, 'resend');

    await expect.poll(() => getInvite(site, invite)).toMatchObject({ deliveryStatus: 'sent' });
  });
});

describe('accepting an invite', () => {
  it('lets the guest unlock', async () => {
    const site = await createManagedSite();
    const { body: invite } = await postInvite(site);

    const guest = await signInGuest(invite);

    expect((await postUnlock(guest, site.entrance)).body.result).toBe('granted');
  });

  it('gives no access before validFrom', async () => {
    const site = await createManagedSite();
    const { body: invite } = await postInvite(site, { validFrom: getRelativeTime(HOUR_MS) });

    const guest = await signInGuest(invite);

    expect((await postUnlock(guest, site.entrance)).body.error.code).toBe('denied_scope');
  });

  it('is impossible after the accept deadline', async () => {
    const site = await createManagedSite();
    const { body: invite } = await postInvite(site);
    await expireAcceptDeadline(invite);

    await signInGuest(invite);

    expect((await getInvite(site, invite)).state).toBe('expired');
  });

  it('is possible again after a resend', async () => {
    const site = await createManagedSite();
    const { body: invite } = await postInvite(site);
    await expireAcceptDeadline(invite);
    await postAction(site, invite, 'resend');

    await signInGuest(invite);

    expect((await getInvite(site, invite)).state).toBe('accepted');
  });
});

describe('inviting a member', () => {
  it('changes neither their role nor their name', async () => {
    const site = await createManagedSite();

    await postInvite(site, { email: site.operator.email, name: 'Other' }).expect(201);

    expect(await getPerson(site.admin, site.operator)).toMatchObject({
      role: 'operator',
      name: 'Olu Operator',
    });
  });

  it('keeps their own grant after the invite is revoked', async () => {
    const site = await createManagedSite();
    const { body: invite } = await postInvite(site, { email: site.resident.email });

    await postAction(site, invite, 'revoke');

    expect((await postUnlock(site.resident, site.entrance)).body.result).toBe('granted');
  });

  it("keeps the invite's grant after their own grants are replaced", async () => {
    const site = await createManagedSite();
    await signInGuest((await postInvite(site, { email: site.resident.email })).body);

    await patchPerson(site.admin, site.resident, { grants: [] });

    expect((await postUnlock(site.resident, site.entrance)).body.result).toBe('granted');
  });
});

describe('changing an invite', () => {
  it.each([
    ['it is revoked', (site, invite) => postAction(site, invite, 'revoke')],
    [
      'its window is ended',
      (site, invite) => patchInvite(site, invite, { validTo: getRelativeTime(-1000) }),
    ],
    [
      'its entrance is replaced',
      async (site, invite) =>
        patchInvite(site, invite, {
          entranceIds: [(await createEntrance(site.property, { name: 'Gate' })).id],
        }),
    ],
  ])('denies the unlock once %s', async (_title, changeInvite) => {
    const site = await createManagedSite();
    const { body: invite } = await postInvite(site);
    const guest = await signInGuest(invite);

    await changeInvite(site, invite);

    expect((await postUnlock(guest, site.entrance)).body.error.code).toBe('denied_scope');
  });

  it('emails the new window', async () => {
    const site = await createManagedSite();
    const { body: invite } = await postInvite(site);
    await backend.mailbox.waitForMail(invite.email);

    await patchInvite(site, invite, { validTo: '2040-01-01T12:00:00Z' });

    expect((await backend.mailbox.waitForMail(invite.email, 1)).text).toContain(
      'until Sun 1 Jan 2040, 12:00',
    );
  });

  it("sends access:changed to the guest's phone", async () => {
    const site = await createManagedSite();
    const { body: invite } = await postInvite(site);
    const phone = await connectPhone(await signInGuest(invite));

    await postAction(site, invite, 'revoke');

    expect(await phone.waitForEvent('access:changed')).toEqual({});
  });

  it('rejects a validFrom after the stored validTo', async () => {
    const site = await createManagedSite();
    const { body: invite } = await postInvite(site);

    const response = await patchInvite(site, invite, { validFrom: '2090-01-01T00:00:00Z' });

    expect(response.body.error.details).toMatchObject([{ field: 'validTo' }]);
  });

  it('rejects an entrance of another organisation', async () => {
    const site = await createManagedSite();
    const otherSite = await createManagedSite();
    const { body: invite } = await postInvite(site);

    expect((await patchInvite(site, invite, { entranceIds: [otherSite.entrance.id] })).status).toBe(
      404,
    );
  });

  it('refuses to resend a revoked invite', async () => {
    const site = await createManagedSite();
    const { body: invite } = await postInvite(site);
    await postAction(site, invite, 'revoke');

    expect((await postAction(site, invite, 'resend')).body.error.code).toBe('invite_revoked');
  });

  it('audits each step', async () => {
    const site = await createManagedSite();
    const { body: invite } = await postInvite(site);

    await patchInvite(site, invite, { validTo: '2040-01-01T12:00:00Z' });
    await postAction(site, invite, 'resend');
    await postAction(site, invite, 'revoke');

    expect((await listAuditEventsOfSubject(invite.id)).map((event) => event.action)).toEqual([
      'created',
      'updated',
      'resent',
      'revoked',
    ]);
  });
});

it('lists the newest invite first, with its state', async () => {
  const site = await createManagedSite();
  await signInGuest((await postInvite(site, { name: 'Ada' })).body);
  await postInvite(site, { email: 'bea.lund@example.com' });

  const response = await requestAs(site.admin).get('/guest-invites').query({ orgId: site.orgId });

  expect(response.body.items).toMatchObject([
    { name: 'bea.lund', state: 'pending' },
    { name: 'Ada', state: 'accepted' },
  ]);
});
