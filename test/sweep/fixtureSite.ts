import { Op } from 'sequelize';
import { Membership, User } from '../../backend/src/models/accounts';
import { AccessGrant } from '../../backend/src/models/grants';
import { BuildingGroup, Site } from '../../backend/src/models/properties';
import { Fixtures } from '../../backend/tests/authorization/support/fixtures';
import { backend } from '../../backend/tests/support/testBackend';
import { createOrganisation } from '../support/factories';
import { RecordingClient } from '../support/socketClients';

/**
 * Adds the authorisation suite's site to the organisation. Its operator and engineer also have the
 * first `scopeSiteCount` existing sites in scope, and its resident has a grant at the first.
 */
export async function createFixtureSite(orgId: string, scopeSiteCount: number) {
  const startTime = new Date();
  const siteIds = (await Site.findAll({ where: { orgId }, order: ['name'] })).map(({ id }) => id);
  const fixtures = new Fixtures(orgId);
  const { members, values } = await fixtures.getSite('target');
  await Membership.update(
    { scopeSiteIds: [values.siteId, ...siteIds.slice(0, scopeSiteCount)] },
    { where: { id: [members.operator.membershipId, members.engineer.membershipId] } },
  );
  // In the data set, an entrance group has the id of its site.
  await AccessGrant.create({
    membershipId: members.resident.membershipId,
    entranceGroupId: siteIds[0],
  });
  const phone = await new RecordingClient(backend.url, { token: members.resident.token }).connect();

  return {
    fixtures,
    values,
    phone,
    controller: fixtures.controllers[0],
    /** Restores the organisation's size. Child records block a site's deletion, so it is moved. */
    async dispose() {
      phone.close();
      fixtures.closeControllers();
      await User.destroy({ where: { createdAt: { [Op.gte]: startTime } } });
      await Site.update(
        { orgId: (await createOrganisation()).id, groupId: null },
        { where: { orgId, id: { [Op.notIn]: siteIds } } },
      );
      await BuildingGroup.destroy({ where: { orgId } });
    },
  };
}
