import type { ControllerStatus, RelayInfo } from '@foyer/contract/devices';
import { DataTypes, type CreationOptional, type Sequelize } from 'sequelize';
import { BaseModel, createIdColumn } from './base';

/** `siteId` is null until it is claimed. `connectionId` is the id of its newest socket. */
export class Controller extends BaseModel<Controller> {
  declare id: CreationOptional<string>;
  declare siteId: CreationOptional<string | null>;
  declare serial: string;
  declare model: string;
  declare secretHash: string;
  declare claimCodeHash: string;
  declare status: CreationOptional<ControllerStatus>;
  declare connectionId: CreationOptional<string | null>;
  declare connectionCount: CreationOptional<number>;
  declare lastSeen: CreationOptional<Date | null>;
  declare firmware: CreationOptional<string | null>;
  declare relays: CreationOptional<RelayInfo[]>;
}

/** A camera is online if `isReachable` is true and its controller is connected. */
export class Camera extends BaseModel<Camera> {
  declare id: CreationOptional<string>;
  declare siteId: string;
  declare controllerId: string;
  declare key: string;
  declare name: string;
  declare isReachable: boolean;
}

export function initDeviceModels(sequelize: Sequelize): void {
  Controller.init(
    {
      id: createIdColumn(),
      siteId: DataTypes.UUID,
      serial: DataTypes.TEXT,
      model: DataTypes.TEXT,
      secretHash: DataTypes.TEXT,
      claimCodeHash: DataTypes.TEXT,
      status: DataTypes.TEXT,
      connectionId: DataTypes.TEXT,
      connectionCount: DataTypes.INTEGER,
      lastSeen: DataTypes.DATE,
      firmware: DataTypes.TEXT,
      relays: DataTypes.JSONB,
    },
    { sequelize, tableName: 'controllers' },
  );
  Camera.init(
    {
      id: createIdColumn(),
      siteId: DataTypes.UUID,
      controllerId: DataTypes.UUID,
      key: DataTypes.TEXT,
      name: DataTypes.TEXT,
      isReachable: DataTypes.BOOLEAN,
    },
    { sequelize, tableName: 'cameras' },
  );
}
