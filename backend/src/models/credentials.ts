import { DataTypes, type CreationOptional, type Sequelize } from 'sequelize';
import { BaseModel, createIdColumn, createKeyColumn } from './base';

export class Passkey extends BaseModel<Passkey> {
  declare id: CreationOptional<string>;
  declare userId: string;
  declare credentialId: string;
  declare publicKey: Buffer;
  declare signCount: string;
  declare phoneName: string;
  declare createdAt: CreationOptional<Date>;
  declare lastUsedAt: CreationOptional<Date>;
}

export class PasskeyChallenge extends BaseModel<PasskeyChallenge> {
  declare challenge: string;
  declare userId: string;
  declare expiresAt: Date;
}

/** `challenge` is set once the correct code has been entered. */
export class EnrolmentCode extends BaseModel<EnrolmentCode> {
  declare userId: string;
  declare codeHash: string;
  declare failedAttemptCount: number;
  declare challenge: CreationOptional<string | null>;
  declare expiresAt: Date;
}

/** One signed-in phone. */
export class Session extends BaseModel<Session> {
  declare id: CreationOptional<string>;
  declare userId: string;
  declare tokenHash: string;
  declare passkeyId: CreationOptional<string | null>;
  declare phoneName: string;
  declare createdAt: CreationOptional<Date>;
  declare lastUsedAt: CreationOptional<Date>;
}

export function initCredentialModels(sequelize: Sequelize): void {
  Passkey.init(
    {
      id: createIdColumn(),
      userId: DataTypes.UUID,
      credentialId: DataTypes.TEXT,
      publicKey: DataTypes.BLOB,
      signCount: DataTypes.BIGINT,
      phoneName: DataTypes.TEXT,
      createdAt: DataTypes.DATE,
      lastUsedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'passkeys' },
  );
  PasskeyChallenge.init(
    {
      challenge: { type: DataTypes.TEXT, primaryKey: true },
      userId: DataTypes.UUID,
      expiresAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'passkey_challenges' },
  );
  EnrolmentCode.init(
    {
      userId: createKeyColumn(),
      codeHash: DataTypes.TEXT,
      failedAttemptCount: DataTypes.INTEGER,
      challenge: DataTypes.TEXT,
      expiresAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'enrolment_codes' },
  );
  Session.init(
    {
      id: createIdColumn(),
      userId: DataTypes.UUID,
      tokenHash: DataTypes.TEXT,
      passkeyId: DataTypes.UUID,
      phoneName: DataTypes.TEXT,
      createdAt: DataTypes.DATE,
      lastUsedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'sessions' },
  );
}
