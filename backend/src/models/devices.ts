import type { DeliveryStatus } from '@foyer/contract/common';
import type { DeviceEventKind, ReportPayload, TestItem } from '@foyer/contract/controllerProtocol';
import type { ControllerStatus, RelayInfo } from '@foyer/contract/devices';
import { DataTypes, type CreationOptional, type Sequelize } from 'sequelize';
import { BaseModel, createIdColumn, createKeyColumn } from './base';

/** `siteId` is null until it is claimed. `connectionId` is the id of its newest socket. */
export class Controller extends BaseModel<Controller> {
  declare id: CreationOptional<string>;
  declare siteId: CreationOptional<string | null>;
  declare serial: string;
  declare model: string;
  declare secretHash: string;
  declare claimCodeHash: string;
  /** A generated column: PostgreSQL derives it from `connectionId` and the two alarm fields. */
  declare readonly status: CreationOptional<ControllerStatus>;
  declare connectionId: CreationOptional<string | null>;
  declare connectionCount: CreationOptional<number>;
  declare lastSeen: CreationOptional<Date | null>;
  declare firmware: CreationOptional<string | null>;
  declare relays: CreationOptional<RelayInfo[]>;
  declare reportedCameras: CreationOptional<ReportPayload<'controller:heartbeat'>['cameras']>;
  declare hasReportedAlarm: CreationOptional<boolean>;
  /** The end of an alarm that the backend raised. A worker resets it to null at that time. */
  declare alarmUntil: CreationOptional<Date | null>;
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

/** The end of one organisation's ownership of a controller. */
export class ControllerRelease extends BaseModel<ControllerRelease> {
  declare id: CreationOptional<string>;
  declare controllerId: string;
  declare orgId: string;
  declare siteId: string | null;
  declare releasedAt: Date;
}

/** The controller generates `id`. `sequenceNumber` orders events that have the same `at`. */
export class DeviceEvent extends BaseModel<DeviceEvent> {
  declare id: CreationOptional<string>;
  declare sequenceNumber: CreationOptional<string>;
  declare controllerId: string;
  declare orgId: string;
  declare siteId: string | null;
  declare entranceName: CreationOptional<string | null>;
  declare kind: DeviceEventKind;
  declare code: string;
  declare detail: string;
  declare at: Date;
}

export class TestReport extends BaseModel<TestReport> {
  declare id: CreationOptional<string>;
  declare controllerId: string;
  declare orgId: string;
  declare siteId: string | null;
  declare siteName: string;
  declare timezone: string;
  declare runBy: string | null;
  declare runByName: string;
  declare at: CreationOptional<Date>;
  declare passed: boolean;
  declare items: TestItem[];
  declare emailedTo: string;
  declare deliveryStatus: CreationOptional<DeliveryStatus>;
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
      reportedCameras: DataTypes.JSONB,
      hasReportedAlarm: DataTypes.BOOLEAN,
      alarmUntil: DataTypes.DATE,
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
  ControllerRelease.init(
    {
      id: createIdColumn(),
      controllerId: DataTypes.UUID,
      orgId: DataTypes.UUID,
      siteId: DataTypes.UUID,
      releasedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'controller_releases' },
  );
  DeviceEvent.init(
    {
      id: createIdColumn(),
      sequenceNumber: DataTypes.BIGINT,
      controllerId: createKeyColumn(),
      orgId: DataTypes.UUID,
      siteId: DataTypes.UUID,
      entranceName: DataTypes.TEXT,
      kind: DataTypes.TEXT,
      code: DataTypes.TEXT,
      detail: DataTypes.TEXT,
      at: DataTypes.DATE,
    },
    { sequelize, tableName: 'device_events' },
  );
  TestReport.init(
    {
      id: createIdColumn(),
      controllerId: DataTypes.UUID,
      orgId: DataTypes.UUID,
      siteId: DataTypes.UUID,
      siteName: DataTypes.TEXT,
      timezone: DataTypes.TEXT,
      runBy: DataTypes.UUID,
      runByName: DataTypes.TEXT,
      at: DataTypes.DATE,
      passed: DataTypes.BOOLEAN,
      items: DataTypes.JSONB,
      emailedTo: DataTypes.TEXT,
      deliveryStatus: DataTypes.TEXT,
    },
    { sequelize, tableName: 'test_reports' },
  );
}
