import { Organisation } from '../../backend/src/models/accounts';
import { Site } from '../../backend/src/models/properties';
import { ORGANISATION_NAME, SAMPLE_SITES, UNCLAIMED_SERIAL } from './properties';
import { seedAccessLog } from './seedAccessLog';
import { seedPeople } from './seedPeople';
import { seedController, seedSite } from './seedSites';

/** Does nothing unless the database has no organisation, so that changes survive a restart. */
export async function seedDatabase(): Promise<void> {
  if ((await Organisation.count()) > 0) return;
  const { id: orgId } = await Organisation.create({
    name: ORGANISATION_NAME,
    reportEmail: 'reports@example.com',
    visitorPinsEnabled: true,
  });
  for (const sample of SAMPLE_SITES) await seedSite(orgId, sample);
  await seedController(UNCLAIMED_SERIAL, null);
  await seedPeople(orgId);
  for (const site of await Site.findAll()) {
    await seedAccessLog(site);
  }
}
