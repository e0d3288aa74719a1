import { DataTypes, type CreationOptional, type Sequelize } from 'sequelize';
import { BaseModel, createIdColumn } from './base';

/** One phone's WebRTC connection to a call or a camera. */
export class MediaSession extends BaseModel<MediaSession> {
  declare id: CreationOptional<string>;
  declare sessionId: CreationOptional<string | null>;
  declare controllerId: string;
  declare callId: CreationOptional<string | null>;
  declare cameraId: CreationOptional<string | null>;
  declare createdAt: CreationOptional<Date>;
}

export function initCallModels(sequelize: Sequelize): void {
  MediaSession.init(
    {
      id: createIdColumn(),
      sessionId: DataTypes.UUID,
      controllerId: DataTypes.UUID,
      callId: DataTypes.UUID,
      cameraId: DataTypes.UUID,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'media_sessions' },
  );
}
