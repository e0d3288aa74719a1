import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
  type ModelAttributeColumnOptions,
} from 'sequelize';

/** Models declare column types only. Defaults and constraints are defined once, in the migrations. */
export class BaseModel<Self extends Model> extends Model<
  InferAttributes<Self>,
  InferCreationAttributes<Self>
> {}

export function createIdColumn(): ModelAttributeColumnOptions {
  return { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 };
}

/** A foreign key that is also the primary key, or part of it. */
export function createKeyColumn(): ModelAttributeColumnOptions {
  return { type: DataTypes.UUID, primaryKey: true };
}
