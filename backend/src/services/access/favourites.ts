import { Op } from 'sequelize';
import type { AppContext } from '../../context';
import { selectRows } from '../../core/database';
import { HttpError, NotFoundError } from '../../core/errors';
import { Favourite } from '../../models/grants';
import type { Auth } from '../auth/sessions';

const MAX_FAVOURITES = 50;

function listMembershipIds(auth: Auth): string[] {
  return auth.memberships.map((membership) => membership.id);
}

export async function addFavourite(
  context: AppContext,
  auth: Auth,
  entranceId: string,
): Promise<void> {
  const [access] = await selectRows<{ membershipId: string }>(
    context,
    'SELECT membership_id AS "membershipId" FROM entrance_access WHERE user_id = $userId AND entrance_id = $entranceId',
    { userId: auth.userId, entranceId },
  );
  if (!access) throw new NotFoundError('Entrance');

  const otherCount = await Favourite.count({
    where: { membershipId: listMembershipIds(auth), entranceId: { [Op.ne]: entranceId } },
  });
  if (otherCount >= MAX_FAVOURITES) {
    throw new HttpError(
      409,
      'too_many_favourites',
      `You can have up to ${MAX_FAVOURITES} favourites.`,
    );
  }
  await Favourite.bulkCreate([{ membershipId: access.membershipId, entranceId }], {
    ignoreDuplicates: true,
  });
}

export async function removeFavourite(auth: Auth, entranceId: string): Promise<void> {
  await Favourite.destroy({ where: { membershipId: listMembershipIds(auth), entranceId } });
}
