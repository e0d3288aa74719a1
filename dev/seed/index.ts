import type { AppContext } from '../../backend/src/context';
import { Organisation } from '../../backend/src/models/accounts';
import { Site } from '../../backend/src/models/properties';
import { ORGANISATION_NAME, SAMPLE_SITES, UNCLAIMED_SERIAL } from './properties';
import { seedAccessLog } from './seedAccessLog';
import { seedCalls } from './seedCalls';
import { seedDeviceEvents } from './seedDeviceEvents';
import { seedPeople } from './seedPeople';
import { seedPins } from './seedPins';
import { seedController, seedSite } from './seedSites';

/** Does nothing unless the database has no organisation, so that changes survive a restart. */
export async function seedDatabase(context: AppContext): Promise<void> {
  if ((await Organisation.count()) > 0) return;
  const { id: orgId } = await Organisation.create({
    name: ORGANISATION_NAME,
    reportEmail: 'reports@example.com',
    visitorPinsEnabled: true,
  });
  for (const sample of SAMPLE_SITES) await seedSite(orgId, sample);
  await seedController(UNCLAIMED_SERIAL, null);
  await seedPeople(orgId);
  await seedPins(context);
  for (const site of await Site.findAll()) {
    await seedAccessLog(site);
    await seedCalls(site);
    await seedDeviceEvents(site);
  }
}
