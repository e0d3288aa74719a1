import type { CallOutcome } from '@foyer/contract/calls';
import type { EntranceType } from '@foyer/contract/entrances';
import type { PushPlatform } from '@foyer/contract/push';
import { DataTypes, type CreationOptional, type Sequelize } from 'sequelize';
import { BaseModel, createIdColumn, createKeyColumn } from './base';

export class Call extends BaseModel<Call> {
  declare id: CreationOptional<string>;
  declare orgId: string;
  declare siteId: string | null;
  declare siteName: string;
  declare timezone: string;
  declare entranceId: string | null;
  declare entranceName: string;
  declare entranceType: EntranceType;
  declare unitId: string | null;
  declare unitName: string | null;
  declare controllerId: string;
  /** The controller's id for the call. */
  declare sessionId: string;
  /** The controller connection that last reported the call. */
  declare connectionId: string | null;
  declare snapshotId: string | null;
  declare outcome: CallOutcome;
  declare startedAt: CreationOptional<Date>;
  declare ringDeadline: Date;
  declare callDeadline: Date | null;
  /** Set while `connectionId` is not the controller's current connection. */
  declare reconnectDeadline: Date | null;
  declare answeredAt: Date | null;
  declare answeredBy: string | null;
  declare answeredByName: string | null;
  /** The `Session` of the phone that holds the answer. */
  declare answererSessionId: string | null;
  declare endedAt: Date | null;
}

export class CallRecipient extends BaseModel<CallRecipient> {
  declare callId: string;
  declare membershipId: string;
  declare userId: string;
  /** A copy of `Call.startedAt`, so that one index serves a member's history. */
  declare startedAt: Date;
  /** Rung as staff. The member's current scope then decides whether the call stays visible. */
  declare isMonitor: CreationOptional<boolean>;
  declare isDeclined: CreationOptional<boolean>;
}

/** Links a call to the answerer's AccessEvent with this `requestId`. */
export class CallUnlock extends BaseModel<CallUnlock> {
  declare callId: string;
  declare requestId: string;
  /** The call was still ringing, so no conversation is in progress. */
  declare hasWonAnswer: boolean;
  declare isConfirmed: CreationOptional<boolean>;
  declare createdAt: CreationOptional<Date>;
}

export class PushToken extends BaseModel<PushToken> {
  declare sessionId: string;
  declare platform: PushPlatform;
  /** The PushKit token on iOS. On Android the token is a credential, so this is its hash. */
  declare token: string;
}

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
  Call.init(
    {
      id: createIdColumn(),
      orgId: DataTypes.UUID,
      siteId: DataTypes.UUID,
      siteName: DataTypes.TEXT,
      timezone: DataTypes.TEXT,
      entranceId: DataTypes.UUID,
      entranceName: DataTypes.TEXT,
      entranceType: DataTypes.TEXT,
      unitId: DataTypes.UUID,
      unitName: DataTypes.TEXT,
      controllerId: DataTypes.UUID,
      sessionId: DataTypes.UUID,
      connectionId: DataTypes.TEXT,
      snapshotId: DataTypes.UUID,
      outcome: DataTypes.TEXT,
      startedAt: DataTypes.DATE,
      ringDeadline: DataTypes.DATE,
      callDeadline: DataTypes.DATE,
      reconnectDeadline: DataTypes.DATE,
      answeredAt: DataTypes.DATE,
      answeredBy: DataTypes.UUID,
      answeredByName: DataTypes.TEXT,
      answererSessionId: DataTypes.UUID,
      endedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'calls' },
  );
  CallRecipient.init(
    {
      callId: createKeyColumn(),
      membershipId: createKeyColumn(),
      userId: DataTypes.UUID,
      startedAt: DataTypes.DATE,
      isMonitor: DataTypes.BOOLEAN,
      isDeclined: DataTypes.BOOLEAN,
    },
    { sequelize, tableName: 'call_recipients' },
  );
  CallUnlock.init(
    {
      callId: createKeyColumn(),
      requestId: createKeyColumn(),
      hasWonAnswer: DataTypes.BOOLEAN,
      isConfirmed: DataTypes.BOOLEAN,
      createdAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'call_unlocks' },
  );
  PushToken.init(
    { sessionId: createKeyColumn(), platform: DataTypes.TEXT, token: DataTypes.TEXT },
    { sequelize, tableName: 'push_tokens' },
  );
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
