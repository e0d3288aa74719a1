import type { DeliveryStatus } from '@foyer/contract/common';
import type { Schedule } from '@foyer/contract/schedules';
import { DataTypes, type CreationOptional, type Sequelize } from 'sequelize';
import { BaseModel, createIdColumn, createKeyColumn } from './base';

export class AccessGrant extends BaseModel<AccessGrant> {
  declare id: CreationOptional<string>;
  declare membershipId: string;
  declare entranceId: CreationOptional<string | null>;
  declare entranceGroupId: CreationOptional<string | null>;
  declare inviteId: CreationOptional<string | null>;
  declare validFrom: CreationOptional<Date | null>;
  declare validTo: CreationOptional<Date | null>;
  declare schedule: CreationOptional<Schedule | null>;
}

export class Favourite extends BaseModel<Favourite> {
  declare membershipId: string;
  declare entranceId: string;
  declare position: CreationOptional<number>;
}

export class GuestInvite extends BaseModel<GuestInvite> {
  declare id: CreationOptional<string>;
  declare orgId: string;
  declare membershipId: string;
  declare validFrom: Date;
  declare validTo: Date;
  declare acceptDeadline: Date;
  declare acceptedAt: CreationOptional<Date | null>;
  declare revokedAt: CreationOptional<Date | null>;
  declare deliveryStatus: CreationOptional<DeliveryStatus>;
  declare sendCount: CreationOptional<number>;
  declare createdAt: CreationOptional<Date>;
}

export class Pin extends BaseModel<Pin> {
  declare id: CreationOptional<string>;
  declare membershipId: string;
  declare siteId: string;
  declare codeHash: string;
  declare validFrom: Date;
  declare validTo: CreationOptional<Date | null>;
  declare usesLeft: CreationOptional<number | null>;
  declare revoked: CreationOptional<boolean>;
  declare schedule: CreationOptional<Schedule | null>;
  /** Null unless a resident issued the PIN for a visitor. */
  declare visitorLabel: CreationOptional<string | null>;
  declare createdAt: CreationOptional<Date>;
}

export class PinEntrance extends BaseModel<PinEntrance> {
  declare pinId: string;
  declare entranceId: string;
}

/** The lockout state of an entrance's keypad. */
export class Keypad extends BaseModel<Keypad> {
  declare entranceId: string;
  declare failures: CreationOptional<{ requestId: string; at: number }[]>;
  declare lockedUntil: CreationOptional<Date | null>;
  /** Until this time the keypad accepts only codes of `MAX_PIN_DIGITS` digits. */
  declare restrictedUntil: CreationOptional<Date | null>;
}

export function initGrantModels(sequelize: Sequelize): void {
  AccessGrant.init(
    {
      id: createIdColumn(),
      membershipId: DataTypes.UUID,
      entranceId: DataTypes.UUID,
      entranceGroupId: DataTypes.UUID,
      inviteId: DataTypes.UUID,
      validFrom: DataTypes.DATE,
      validTo: DataTypes.DATE,
      schedule: DataTypes.JSONB,
    },
    { sequelize, tableName: 'access_grants' },
  );
  Favourite.init(
    { membershipId: createKeyColumn(), entranceId: createKeyColumn(), position: DataTypes.INTEGER },
    { sequelize, tableName: 'favourites' },
  );
  GuestInvite.init(
    {
      id: createIdColumn(),
      orgId: DataTypes.UUID,
      membershipId: DataTypes.UUID,
      validFrom: DataTypes.DATE,
      validTo: DataTypes.DATE,
      acceptDeadline: DataTypes.DATE,
      acceptedAt: DataTypes.DATE,
      revokedAt: DataTypes.DATE,
      deliveryStatus: DataTypes.TEXT,
      sendCount: DataTypes.INTEGER,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'guest_invites' },
  );
  Pin.init(
    {
      id: createIdColumn(),
      membershipId: DataTypes.UUID,
      siteId: DataTypes.UUID,
      codeHash: DataTypes.TEXT,
      validFrom: DataTypes.DATE,
      validTo: DataTypes.DATE,
      usesLeft: DataTypes.INTEGER,
      revoked: DataTypes.BOOLEAN,
      schedule: DataTypes.JSONB,
      visitorLabel: DataTypes.TEXT,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'pins' },
  );
  PinEntrance.init(
    { pinId: createKeyColumn(), entranceId: createKeyColumn() },
    { sequelize, tableName: 'pin_entrances' },
  );
  Keypad.init(
    {
      entranceId: createKeyColumn(),
      failures: DataTypes.JSONB,
      lockedUntil: DataTypes.DATE,
      restrictedUntil: DataTypes.DATE,
    },
    { sequelize, tableName: 'keypads' },
  );
}
