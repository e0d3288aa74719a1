import { Camera, Controller } from '../../models/devices';
import { Building, type Entrance } from '../../models/properties';
import type { StructureLevel } from './structureChanges';

export const ENTRANCE_LEVEL: StructureLevel<Entrance> = {
  subjectType: 'entrance',
  async getAuditValues(entrance, transaction) {
    const { buildingId, controllerId, cameraId, relay, lat, lng } = entrance;
    const building = await Building.findByPk(buildingId, { transaction, rejectOnEmpty: true });
    const controller = controllerId
      ? await Controller.findByPk(controllerId, { transaction })
      : null;
    const camera = cameraId ? await Camera.findByPk(cameraId, { transaction }) : null;
    return {
      Name: entrance.name,
      Type: entrance.type,
      Building: building.name,
      Controller: controller && `${controller.serial}, relay ${relay}`,
      'Unlock time': `${entrance.pulseSeconds} s`,
      Camera: camera?.name ?? null,
      'Location check': entrance.requireNearby ? 'On' : 'Off',
      Position: lat === null ? null : `${lat}, ${lng}`,
      Radius: `${entrance.radiusM} m`,
    };
  },
  // PINs and invites cannot be deleted, so only those that can still open the entrance are children.
  childQueries: [
    {
      singular: 'entrance group',
      plural: 'entrance groups',
      sql: `SELECT name FROM entrance_groups
        WHERE id IN (SELECT entrance_group_id FROM entrance_group_members WHERE entrance_id = $id)`,
    },
    {
      singular: 'person with access',
      plural: 'people with access',
      sql: `SELECT name FROM memberships
        WHERE id IN (SELECT membership_id FROM access_grants WHERE entrance_id = $id AND invite_id IS NULL)`,
    },
    {
      singular: 'PIN',
      plural: 'PINs',
      sql: `SELECT m.name FROM pins p JOIN memberships m ON m.id = p.membership_id
        WHERE p.id IN (SELECT pin_id FROM pin_entrances WHERE entrance_id = $id)
          AND NOT p.revoked AND p.uses_left IS DISTINCT FROM 0 AND (p.valid_to IS NULL OR p.valid_to >= now())`,
    },
    {
      singular: 'guest invite',
      plural: 'guest invites',
      sql: `SELECT m.name FROM guest_invites i JOIN memberships m ON m.id = i.membership_id
        WHERE i.id IN (SELECT invite_id FROM access_grants WHERE entrance_id = $id)
          AND i.revoked_at IS NULL AND i.valid_to > now() AND (i.accepted_at IS NOT NULL OR i.accept_deadline > now())`,
    },
  ],
};
