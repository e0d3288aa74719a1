import type { Sequelize } from 'sequelize';
import { createSequelize } from '../core/database';
import { migrateDatabase } from '../migrations';
import { initAccountModels } from './accounts';
import { initCallModels } from './calls';
import { initCredentialModels } from './credentials';
import { initDeviceModels } from './devices';
import { initGrantModels } from './grants';
import { initLogModels } from './logs';
import { initPropertyModels } from './properties';

/** Connects, migrates and binds the models. Models are static, so a process has one database. */
export async function openDatabase(databaseUrl: string): Promise<Sequelize> {
  const sequelize = createSequelize(databaseUrl);
  await migrateDatabase(sequelize);
  initAccountModels(sequelize);
  initCredentialModels(sequelize);
  initPropertyModels(sequelize);
  initDeviceModels(sequelize);
  initGrantModels(sequelize);
  initLogModels(sequelize);
  initCallModels(sequelize);
  return sequelize;
}
