import type { Role } from '@foyer/contract/roles';
import { DataTypes, type CreationOptional, type Sequelize } from 'sequelize';
import { BaseModel, createIdColumn } from './base';

export class Organisation extends BaseModel<Organisation> {
  declare id: CreationOptional<string>;
  declare name: string;
  declare reportEmail: string;
  declare visitorPinsEnabled: CreationOptional<boolean>;
  declare imageRetentionDays: CreationOptional<number | null>;
}

export class User extends BaseModel<User> {
  declare id: CreationOptional<string>;
  declare name: string;
  declare email: string;
  declare createdAt: CreationOptional<Date>;
}

/** `name` is per organisation, so that one cannot read or change another's name for the user. */
export class Membership extends BaseModel<Membership> {
  declare id: CreationOptional<string>;
  declare userId: string;
  declare orgId: string;
  declare name: string;
  declare role: Role;
  declare scopeSiteIds: CreationOptional<string[]>;
  declare moveInDate: CreationOptional<string | null>;
  declare moveOutDate: CreationOptional<string | null>;
}

export function initAccountModels(sequelize: Sequelize): void {
  Organisation.init(
    {
      id: createIdColumn(),
      name: DataTypes.TEXT,
      reportEmail: DataTypes.TEXT,
      visitorPinsEnabled: DataTypes.BOOLEAN,
      imageRetentionDays: DataTypes.INTEGER,
    },
    { sequelize, tableName: 'organisations' },
  );
  User.init(
    {
      id: createIdColumn(),
      name: DataTypes.TEXT,
      email: DataTypes.TEXT,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'users' },
  );
  Membership.init(
    {
      id: createIdColumn(),
      userId: DataTypes.UUID,
      orgId: DataTypes.UUID,
      name: DataTypes.TEXT,
      role: DataTypes.TEXT,
      scopeSiteIds: DataTypes.ARRAY(DataTypes.UUID),
      moveInDate: DataTypes.DATEONLY,
      moveOutDate: DataTypes.DATEONLY,
    },
    { sequelize, tableName: 'memberships' },
  );
}
