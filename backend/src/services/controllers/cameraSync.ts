import { Op, type Transaction } from 'sequelize';
import { Camera, type Controller } from '../../models/devices';

/**
 * Stores `reportedCameras` at the controller's site. `transaction` must hold the controller's row
 * lock, so that a concurrent release cannot leave a camera with the previous organisation.
 */
export async function syncCameras(
  { id: controllerId, siteId, reportedCameras }: Controller,
  transaction: Transaction,
): Promise<void> {
  if (!siteId) return;
  // ON CONFLICT DO UPDATE fails if one statement has the same key twice.
  const camerasByKey = new Map(reportedCameras.map((camera) => [camera.key, camera]));
  await Camera.bulkCreate(
    [...camerasByKey.values()].map(({ key, name, isOnline }) => ({
      controllerId,
      siteId,
      key,
      name,
      isReachable: isOnline,
    })),
    // The reported name applies only to a new camera, so that an admin's name for it persists.
    {
      conflictAttributes: ['controllerId', 'key'],
      updateOnDuplicate: ['isReachable'],
      transaction,
    },
  );
  await Camera.update(
    { isReachable: false },
    {
      where: { controllerId, isReachable: true, key: { [Op.notIn]: [...camerasByKey.keys()] } },
      transaction,
    },
  );
}
