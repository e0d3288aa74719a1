import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { createMember, createUnit } from '../../../test/support/factories';
import { selectRows } from '../../src/core/database';
import { AuditEvent } from '../../src/models/logs';
import { PlanWriter } from '../../src/services/peopleImport/PlanWriter';
import { listAuditEventsOfSubject } from '../support/audit';
import { listPersonNames } from '../support/people';
import {
  createImportSite,
  findPerson,
  HEADER,
  importFile,
  postImport,
  previewFile,
} from '../support/peopleImport';
import { backend, connectPhone, setUpBackend } from '../support/testBackend';

setUpBackend();

let site;
let file;
beforeEach(async () => {
  site = await createImportSite();
  file = [HEADER, `Ann Lee,${site.email},Block A,12,Residents,2027-03-25,`, 'Bob,not-an-email'];
});

function countAuditEvents() {
  return AuditEvent.count({ where: { orgId: site.orgId } });
}

async function waitForJobs() {
  await expect
    .poll(() => selectRows(backend.context, 'SELECT id FROM graphile_worker.jobs', {}))
    .toEqual([]);
}

it('stores nothing for a preview', async () => {
  await previewFile(site, file);

  expect(await listPersonNames(site.admin, site)).toEqual(['Sam Taylor']);
});

it('applies the rows that are not rejected', async () => {
  const summary = await importFile(site, file);

  expect(summary).toEqual({
    rowCounts: { created: 1, updated: 0, unchanged: 0, rejected: 1 },
    createdPersonCount: 1,
    updatedPersonCount: 0,
    createdUnitCount: 1,
  });
  expect(await listPersonNames(site.admin, site)).toEqual(['Ann Lee', 'Sam Taylor']);
});

it('changes nothing when a file is imported again', async () => {
  await importFile(site, file);

  const summary = await importFile(site, file);

  expect(summary.rowCounts).toEqual({ created: 0, updated: 0, unchanged: 1, rejected: 1 });
  expect(await countAuditEvents()).toBe(2);
});

it('applies one of two concurrent confirmations', async () => {
  const { planHash } = await previewFile(site, file);

  const responses = await Promise.all([
    postImport(site, file, { planHash }),
    postImport(site, file, { planHash }),
  ]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  expect((await findPerson(site, site.email)).grants).toHaveLength(1);
});

it('returns import_changed if the plan differs from the preview', async () => {
  const { planHash } = await previewFile(site, file);
  await createUnit(site, '12');

  const response = await postImport(site, file, { planHash }).expect(409);

  expect(response.body.error.code).toBe('import_changed');
  expect(await listPersonNames(site.admin, site)).toEqual(['Sam Taylor']);
});

it('rolls everything back if the last write fails', async () => {
  const { planHash } = await previewFile(site, file);
  vi.spyOn(PlanWriter.prototype, 'enqueueWelcomeMails').mockRejectedValue(
    new Error('Injected failure'),
  );
  vi.spyOn(backend.context.logger, 'error').mockReturnValue();
  onTestFinished(() => void vi.restoreAllMocks());

  await postImport(site, file, { planHash, sendWelcomeEmails: true }).expect(500);

  expect(await listPersonNames(site.admin, site)).toEqual(['Sam Taylor']);
  expect(await countAuditEvents()).toBe(0);
});

it('sends no welcome email by default', async () => {
  await importFile(site, file);
  await waitForJobs();

  expect(backend.mailbox.listMail(site.email)).toEqual([]);
});

it('sends a welcome email only to new people with sendWelcomeEmails', async () => {
  await importFile(site, [...file, `Sam Reid,${site.admin.email}`], { sendWelcomeEmails: true });
  await waitForJobs();

  expect(backend.mailbox.listMail(site.email)).toMatchObject([
    { subject: 'Welcome to Test Estates' },
  ]);
  expect(backend.mailbox.listMail(site.admin.email)).toEqual([]);
});

it("records a new person's values in an audit event", async () => {
  await importFile(site, file);

  const [event] = await listAuditEventsOfSubject((await findPerson(site, site.email)).id);
  expect(event).toMatchObject({
    action: 'imported',
    actorId: site.admin.userId,
    changes: [
      { field: 'Name', oldValue: null, newValue: 'Ann Lee' },
      { field: 'Email', oldValue: null, newValue: site.email },
      { field: 'Role', oldValue: null, newValue: 'Resident' },
      { field: 'Units', oldValue: null, newValue: '12 (Riverside, Block A)' },
      { field: 'Move-in date', oldValue: null, newValue: '2027-03-25' },
      { field: 'Added access', oldValue: null, newValue: 'Residents (Riverside)' },
    ],
  });
});

it("records a member's old and new values in an audit event", async () => {
  const guest = await createMember(site, 'guest');

  await importFile(site, [HEADER, `Sam Reid,${guest.email}`]);

  const [event] = await listAuditEventsOfSubject(guest.membershipId);
  expect(event.changes).toEqual([
    { field: 'Name', oldValue: 'Sam Taylor', newValue: 'Sam Reid' },
    { field: 'Role', oldValue: 'Guest', newValue: 'Resident' },
  ]);
});

it("emits access:changed to a changed member's phone", async () => {
  const resident = await createMember(site, 'resident');
  const phone = await connectPhone(resident);

  await importFile(site, [HEADER, `,${resident.email},,,Residents`]);

  expect(await phone.waitForEvent('access:changed')).toEqual({});
});
