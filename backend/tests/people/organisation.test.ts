import { expect, it } from 'vitest';
import { listAuditEventsOfSubject } from '../support/audit';
import { createManagedSite, patchOrganisation } from '../support/people';
import { connectPhone, requestAs, setUpBackend } from '../support/testBackend';

setUpBackend();

it('starts with visitor PINs off and no image retention limit', async () => {
  const { admin, orgId } = await createManagedSite();

  const response = await requestAs(admin).get(`/organisations/${orgId}`);

  expect(response.body).toMatchObject({ visitorPinsEnabled: false, imageRetentionDays: null });
});

it('changes only the fields in the request', async () => {
  const response = await patchOrganisation(await createManagedSite(), {
    reportEmail: ' Reports@Example.com',
  });

  expect(response.body).toMatchObject({ name: 'Test Estates', reportEmail: 'reports@example.com' });
});

it.each([0, 1.5, 3651])('rejects %d as imageRetentionDays', async (imageRetentionDays) => {
  const response = await patchOrganisation(await createManagedSite(), { imageRetentionDays });

  expect(response.body.error.details).toEqual([
    { field: 'imageRetentionDays', message: 'Enter 1 to 3650 days' },
  ]);
});

it('records the change in the audit log', async () => {
  const site = await createManagedSite();

  await patchOrganisation(site, { imageRetentionDays: 30 });

  expect(await listAuditEventsOfSubject(site.orgId)).toMatchObject([
    { changes: [{ field: 'Days to keep images', oldValue: 'No limit', newValue: '30' }] },
  ]);
});

it('sends access:changed to residents when visitor PINs are enabled', async () => {
  const site = await createManagedSite();
  const phone = await connectPhone(site.resident);

  await patchOrganisation(site, { visitorPinsEnabled: true });

  expect(await phone.waitForEvent('access:changed')).toEqual({});
});
