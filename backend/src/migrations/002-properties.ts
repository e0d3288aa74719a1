export const propertiesSql = `
-- Compares digits by numeric value, so that "Flat 2" sorts before "Flat 10".
CREATE COLLATION natural_order (provider = icu, locale = 'und-u-kn');

CREATE TABLE building_groups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  name text COLLATE natural_order NOT NULL,
  UNIQUE (org_id, id)
);

CREATE TABLE sites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  group_id uuid,
  name text COLLATE natural_order NOT NULL,
  timezone text NOT NULL,
  FOREIGN KEY (org_id, group_id) REFERENCES building_groups (org_id, id)
);
CREATE INDEX ON sites (org_id, group_id);

CREATE TABLE buildings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  site_id uuid NOT NULL REFERENCES sites,
  name text COLLATE natural_order NOT NULL,
  UNIQUE (site_id, id)
);

CREATE TABLE controllers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  site_id uuid REFERENCES sites,
  serial text COLLATE natural_order NOT NULL UNIQUE,
  model text NOT NULL,
  secret_hash text NOT NULL,
  claim_code_hash text NOT NULL,
  connection_id text,
  connection_count integer NOT NULL DEFAULT 0,
  last_seen timestamptz(3),
  firmware text,
  relays jsonb NOT NULL DEFAULT '[]',
  reported_cameras jsonb NOT NULL DEFAULT '[]',
  has_reported_alarm boolean NOT NULL DEFAULT false,
  alarm_until timestamptz(3),
  status text NOT NULL GENERATED ALWAYS AS (CASE
    WHEN connection_id IS NULL THEN 'offline'
    WHEN has_reported_alarm OR alarm_until IS NOT NULL THEN 'alarm'
    ELSE 'online'
  END) STORED
);
CREATE INDEX ON controllers (site_id);

CREATE TABLE cameras (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  site_id uuid NOT NULL REFERENCES sites,
  controller_id uuid NOT NULL REFERENCES controllers,
  key text NOT NULL,
  name text COLLATE natural_order NOT NULL,
  is_reachable boolean NOT NULL,
  UNIQUE (controller_id, key)
);
CREATE INDEX ON cameras (site_id);

CREATE TABLE entrances (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  site_id uuid NOT NULL,
  building_id uuid NOT NULL,
  name text COLLATE natural_order NOT NULL,
  type text NOT NULL CHECK (type IN ('door', 'gate', 'barrier', 'lobby', 'backdoor')),
  controller_id uuid REFERENCES controllers,
  relay integer CHECK (relay BETWEEN 1 AND 8),
  pulse_seconds integer NOT NULL DEFAULT 5 CHECK (pulse_seconds BETWEEN 1 AND 30),
  camera_id uuid REFERENCES cameras ON DELETE SET NULL,
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  require_nearby boolean NOT NULL DEFAULT false,
  radius_m integer NOT NULL DEFAULT 100 CHECK (radius_m BETWEEN 20 AND 500),
  FOREIGN KEY (site_id, building_id) REFERENCES buildings (site_id, id),
  UNIQUE (controller_id, relay),
  CHECK ((controller_id IS NULL) = (relay IS NULL)),
  CHECK ((lat IS NULL) = (lng IS NULL)),
  CHECK (NOT require_nearby OR lat IS NOT NULL)
);
CREATE INDEX ON entrances (site_id, building_id);
CREATE INDEX ON entrances (camera_id);

CREATE TABLE entrance_groups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  site_id uuid NOT NULL REFERENCES sites,
  name text COLLATE natural_order NOT NULL
);
CREATE INDEX ON entrance_groups (site_id);

CREATE TABLE entrance_group_members (
  entrance_group_id uuid REFERENCES entrance_groups ON DELETE CASCADE,
  entrance_id uuid REFERENCES entrances ON DELETE CASCADE,
  PRIMARY KEY (entrance_group_id, entrance_id)
);
CREATE INDEX ON entrance_group_members (entrance_id);

CREATE TABLE units (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  site_id uuid NOT NULL,
  building_id uuid NOT NULL,
  name text COLLATE natural_order NOT NULL,
  dial_code text NOT NULL,
  FOREIGN KEY (site_id, building_id) REFERENCES buildings (site_id, id),
  UNIQUE (site_id, dial_code)
);
CREATE INDEX ON units (building_id, name, id);
CREATE INDEX ON units (site_id, name, id);

CREATE TABLE unit_occupants (
  unit_id uuid REFERENCES units,
  membership_id uuid REFERENCES memberships ON DELETE CASCADE,
  PRIMARY KEY (unit_id, membership_id)
);
CREATE INDEX ON unit_occupants (membership_id, unit_id);
`;
