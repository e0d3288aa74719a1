import type { EntranceType } from '@foyer/contract/entrances';
import { DataTypes, type CreationOptional, type Sequelize } from 'sequelize';
import { BaseModel, createIdColumn, createKeyColumn } from './base';

export class BuildingGroup extends BaseModel<BuildingGroup> {
  declare id: CreationOptional<string>;
  declare orgId: string;
  declare name: string;
}

export class Site extends BaseModel<Site> {
  declare id: CreationOptional<string>;
  declare orgId: string;
  declare groupId: CreationOptional<string | null>;
  declare name: string;
  declare timezone: string;
}

export class Building extends BaseModel<Building> {
  declare id: CreationOptional<string>;
  declare siteId: string;
  declare name: string;
}

export class Entrance extends BaseModel<Entrance> {
  declare id: CreationOptional<string>;
  declare siteId: string;
  declare buildingId: string;
  declare name: string;
  declare type: EntranceType;
  declare controllerId: CreationOptional<string | null>;
  declare relay: CreationOptional<number | null>;
  declare pulseSeconds: CreationOptional<number>;
  declare cameraId: CreationOptional<string | null>;
  declare lat: CreationOptional<number | null>;
  declare lng: CreationOptional<number | null>;
  declare requireNearby: CreationOptional<boolean>;
  declare radiusM: CreationOptional<number>;
}

export class EntranceGroup extends BaseModel<EntranceGroup> {
  declare id: CreationOptional<string>;
  declare siteId: string;
  declare name: string;
}

export class EntranceGroupMember extends BaseModel<EntranceGroupMember> {
  declare entranceGroupId: string;
  declare entranceId: string;
}

/** A flat or an office that a panel can dial. */
export class Unit extends BaseModel<Unit> {
  declare id: CreationOptional<string>;
  declare siteId: string;
  declare buildingId: string;
  declare name: string;
  declare dialCode: string;
}

export class UnitOccupant extends BaseModel<UnitOccupant> {
  declare unitId: string;
  declare membershipId: string;
}

export function initPropertyModels(sequelize: Sequelize): void {
  BuildingGroup.init(
    { id: createIdColumn(), orgId: DataTypes.UUID, name: DataTypes.TEXT },
    { sequelize, tableName: 'building_groups' },
  );
  Site.init(
    {
      id: createIdColumn(),
      orgId: DataTypes.UUID,
      groupId: DataTypes.UUID,
      name: DataTypes.TEXT,
      timezone: DataTypes.TEXT,
    },
    { sequelize, tableName: 'sites' },
  );
  Building.init(
    { id: createIdColumn(), siteId: DataTypes.UUID, name: DataTypes.TEXT },
    { sequelize, tableName: 'buildings' },
  );
  Entrance.init(
    {
      id: createIdColumn(),
      siteId: DataTypes.UUID,
      buildingId: DataTypes.UUID,
      name: DataTypes.TEXT,
      type: DataTypes.TEXT,
      controllerId: DataTypes.UUID,
      relay: DataTypes.INTEGER,
      pulseSeconds: DataTypes.INTEGER,
      cameraId: DataTypes.UUID,
      lat: DataTypes.DOUBLE,
      lng: DataTypes.DOUBLE,
      requireNearby: DataTypes.BOOLEAN,
      radiusM: DataTypes.INTEGER,
    },
    { sequelize, tableName: 'entrances' },
  );
  EntranceGroup.init(
    { id: createIdColumn(), siteId: DataTypes.UUID, name: DataTypes.TEXT },
    { sequelize, tableName: 'entrance_groups' },
  );
  EntranceGroupMember.init(
    { entranceGroupId: createKeyColumn(), entranceId: createKeyColumn() },
    { sequelize, tableName: 'entrance_group_members' },
  );
  Unit.init(
    {
      id: createIdColumn(),
      siteId: DataTypes.UUID,
      buildingId: DataTypes.UUID,
      name: DataTypes.TEXT,
      dialCode: DataTypes.TEXT,
    },
    { sequelize, tableName: 'units' },
  );
  UnitOccupant.init(
    { unitId: createKeyColumn(), membershipId: createKeyColumn() },
    { sequelize, tableName: 'unit_occupants' },
  );
}
