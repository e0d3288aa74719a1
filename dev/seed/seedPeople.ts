import dayjs from 'dayjs';
import { Membership, User } from '../../backend/src/models/accounts';
import { AccessGrant, Favourite, GuestInvite } from '../../backend/src/models/grants';
import {
  Entrance,
  EntranceGroup,
  Site,
  Unit,
  UnitOccupant,
} from '../../backend/src/models/properties';
import { isScopedRole } from '@foyer/contract/roles';
import { createTestPasskey } from '../server/softwareAuthenticator';
import { OTHER_RESIDENTS, TEST_LOGINS, type SamplePerson } from './people';

export function getEntranceByName(name: string): Promise<Entrance> {
  return Entrance.findOne({ where: { name }, rejectOnEmpty: true });
}

async function seedOccupancy(membershipId: string, unitName: string): Promise<void> {
  const unit = await Unit.findOne({ where: { name: unitName }, rejectOnEmpty: true });
  const group = await EntranceGroup.findOne({
    where: { siteId: unit.siteId },
    rejectOnEmpty: true,
  });
  await UnitOccupant.create({ unitId: unit.id, membershipId });
  await AccessGrant.create({ membershipId, entranceGroupId: group.id });
}

async function seedInvite({ id: membershipId, orgId }: Membership): Promise<void> {
  const window = {
    validFrom: dayjs().startOf('day').toDate(),
    validTo: dayjs().startOf('day').add(1, 'year').toDate(),
  };
  const invite = await GuestInvite.create({
    ...window,
    orgId,
    membershipId,
    acceptDeadline: window.validTo,
    acceptedAt: new Date(),
    deliveryStatus: 'sent',
  });
  const entrance = await getEntranceByName('Main lobby');
  await AccessGrant.create({
    ...window,
    membershipId,
    inviteId: invite.id,
    entranceId: entrance.id,
  });
}

async function seedMember(
  orgId: string,
  { name, email, role, unitName }: SamplePerson,
): Promise<Membership> {
  const user = await User.create({ name, email });
  const scopeSites = isScopedRole(role)
    ? await Site.findAll({ where: { timezone: 'Europe/London' } })
    : [];
  const membership = await Membership.create({
    userId: user.id,
    orgId,
    name,
    role,
    scopeSiteIds: scopeSites.map((site) => site.id),
  });
  if (unitName) await seedOccupancy(membership.id, unitName);
  if (role === 'guest') await seedInvite(membership);
  return membership;
}

export async function seedPeople(orgId: string): Promise<void> {
  const favourites = [await getEntranceByName('Main lobby'), await getEntranceByName('Car park')];
  for (const person of Object.values(TEST_LOGINS)) {
    const membership = await seedMember(orgId, person);
    await createTestPasskey({ id: membership.userId, email: person.email });
    if (person.role === 'resident' || person.role === 'admin') {
      await Favourite.bulkCreate(
        favourites.map((entrance) => ({ membershipId: membership.id, entranceId: entrance.id })),
      );
    }
  }
  for (const person of OTHER_RESIDENTS) await seedMember(orgId, person);
}
