import type { Sequelize } from 'sequelize';
import { Membership, Organisation, User } from '../models/accounts';

interface NewOrganisation {
  name: string;
  adminName: string;
  adminEmail: string;
}

export function createOrganisation(
  sequelize: Sequelize,
  { name, adminName, adminEmail }: NewOrganisation,
): Promise<Organisation> {
  return sequelize.transaction(async (transaction) => {
    const organisation = await Organisation.create(
      { name, reportEmail: adminEmail },
      { transaction },
    );
    const [user] = await User.findCreateFind({
      where: { email: adminEmail },
      defaults: { name: adminName, email: adminEmail },
      transaction,
    });
    await Membership.create(
      { userId: user.id, orgId: organisation.id, name: adminName, role: 'admin' },
      { transaction },
    );
    return organisation;
  });
}
