import type { AuditAction, AuditChange, AuditSubjectType } from '@foyer/contract/audit';
import type { CaptureTrigger } from '@foyer/contract/logs';
import type { AccessMethod, AccessResult } from '@foyer/contract/unlock';
import { DataTypes, type CreationOptional, type Sequelize } from 'sequelize';
import { BaseModel, createIdColumn } from './base';

/** `id` is also the `commandId` of the relay command. */
export class AccessEvent extends BaseModel<AccessEvent> {
  declare id: CreationOptional<string>;
  declare orgId: string;
  declare siteId: string;
  declare siteName: string;
  declare timezone: string;
  declare entranceId: string;
  declare entranceName: string;
  declare userId: CreationOptional<string | null>;
  declare userName: CreationOptional<string | null>;
  declare controllerId: CreationOptional<string | null>;
  declare pinId: CreationOptional<string | null>;
  declare requestId: string;
  declare method: AccessMethod;
  declare result: AccessResult;
  declare at: CreationOptional<Date>;
}

export class Image extends BaseModel<Image> {
  declare id: CreationOptional<string>;
  declare orgId: string;
  declare content: Buffer;
  declare thumbnail: Buffer;
  declare createdAt: CreationOptional<Date>;
}

export class CameraCapture extends BaseModel<CameraCapture> {
  declare id: CreationOptional<string>;
  declare orgId: string;
  declare siteId: string;
  declare siteName: string;
  declare timezone: string;
  declare entranceId: string;
  declare entranceName: string;
  declare cameraId: CreationOptional<string | null>;
  declare cameraName: string;
  declare imageId: CreationOptional<string | null>;
  declare trigger: CaptureTrigger;
  declare at: CreationOptional<Date>;
}

export class AuditEvent extends BaseModel<AuditEvent> {
  declare id: CreationOptional<string>;
  declare orgId: string;
  declare actorId: CreationOptional<string | null>;
  declare actorName: string;
  declare action: AuditAction;
  declare subjectType: AuditSubjectType;
  declare subjectId: string;
  declare subjectName: string;
  declare changes: AuditChange[];
  declare at: CreationOptional<Date>;
}

export function initLogModels(sequelize: Sequelize): void {
  AccessEvent.init(
    {
      id: createIdColumn(),
      orgId: DataTypes.UUID,
      siteId: DataTypes.UUID,
      siteName: DataTypes.TEXT,
      timezone: DataTypes.TEXT,
      entranceId: DataTypes.UUID,
      entranceName: DataTypes.TEXT,
      userId: DataTypes.UUID,
      userName: DataTypes.TEXT,
      controllerId: DataTypes.UUID,
      pinId: DataTypes.UUID,
      requestId: DataTypes.UUID,
      method: DataTypes.TEXT,
      result: DataTypes.TEXT,
      at: DataTypes.DATE,
    },
    { sequelize, tableName: 'access_events' },
  );
  Image.init(
    {
      id: createIdColumn(),
      orgId: DataTypes.UUID,
      content: DataTypes.BLOB,
      thumbnail: DataTypes.BLOB,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'images' },
  );
  CameraCapture.init(
    {
      id: createIdColumn(),
      orgId: DataTypes.UUID,
      siteId: DataTypes.UUID,
      siteName: DataTypes.TEXT,
      timezone: DataTypes.TEXT,
      entranceId: DataTypes.UUID,
      entranceName: DataTypes.TEXT,
      cameraId: DataTypes.UUID,
      cameraName: DataTypes.TEXT,
      imageId: DataTypes.UUID,
      trigger: DataTypes.TEXT,
      at: DataTypes.DATE,
    },
    { sequelize, tableName: 'camera_captures' },
  );
  AuditEvent.init(
    {
      id: createIdColumn(),
      orgId: DataTypes.UUID,
      actorId: DataTypes.UUID,
      actorName: DataTypes.TEXT,
      action: DataTypes.TEXT,
      subjectType: DataTypes.TEXT,
      subjectId: DataTypes.UUID,
      subjectName: DataTypes.TEXT,
      changes: DataTypes.JSONB,
      at: DataTypes.DATE,
    },
    { sequelize, tableName: 'audit_events' },
  );
}
