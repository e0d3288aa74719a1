import { newPinSchema, newVisitorPinSchema } from '@foyer/contract/pins';
import dayjs from 'dayjs';
import type { AppContext } from '../../backend/src/context';
import { Membership } from '../../backend/src/models/accounts';
import type { Auth } from '../../backend/src/services/auth/sessions';
import { createPin } from '../../backend/src/services/pins/creation';
import { revokePin } from '../../backend/src/services/pins/revocation';
import { createVisitorPin } from '../../backend/src/services/pins/visitorPins';
import { SAMPLE_PIN_CODE, TEST_LOGINS } from './people';
import { getEntranceByName } from './seedPeople';

async function createAuth(name: string): Promise<Auth> {
  const membership = await Membership.findOne({ where: { name }, rejectOnEmpty: true });
  return { sessionId: 'seed', userId: membership.userId, memberships: [membership.get()] };
}

/** Uses the services, so that the audit log has entries too. */
export async function seedPins(context: AppContext): Promise<void> {
  const admin = await createAuth(TEST_LOGINS.admin.name);
  const entranceIds = [(await getEntranceByName('Main lobby')).id];
  const tomorrow = dayjs().add(1, 'day').startOf('hour').toISOString();

  async function seedPin(name: string, fields: object): Promise<string> {
    const { userId } = await createAuth(name);
    return (await createPin(context, admin, newPinSchema.parse({ userId, entranceIds, ...fields })))
      .id;
  }

  await revokePin(context, admin, await seedPin('Jakub Nowak', { code: '50917364' }));
  await seedPin('Aisha Rahman', { code: '73025198', validFrom: tomorrow, usesLeft: 5 });
  await seedPin(TEST_LOGINS.resident.name, { code: SAMPLE_PIN_CODE });

  const delivery = newVisitorPinSchema.parse({
    kind: 'delivery',
    label: 'Grocery delivery',
    entranceIds,
    validTo: tomorrow,
  });
  await createVisitorPin(context, await createAuth(TEST_LOGINS.resident.name), delivery);
}
