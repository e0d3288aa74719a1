// Log rows copy the names and the timezone, so that they stay readable after a deletion.
// site_id and entrance_id are not foreign keys, so that a deletion does not rewrite years of rows.
// The (scope, timezone, category, at, id) indexes serve services/logs/logRanges.ts.
export const logsSql = `
-- Such as 2026-07-01 12:00:05+01:00. Rows store it, because formatting would dominate an export's time.
CREATE FUNCTION format_local_time(at timestamptz, timezone text)
RETURNS text LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $body$
DECLARE
  local_time timestamp := at AT TIME ZONE timezone;
  utc_offset interval := local_time - (at AT TIME ZONE interval '0');
BEGIN
  RETURN to_char(local_time, 'YYYY-MM-DD HH24:MI:SS') || CASE
    WHEN utc_offset < interval '0' THEN to_char(-utc_offset, '-HH24:MI')
    ELSE to_char(utc_offset, '+HH24:MI') END;
END
$body$;

CREATE TABLE access_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  site_id uuid NOT NULL,
  site_name text NOT NULL,
  timezone text COLLATE "C" NOT NULL,
  entrance_id uuid NOT NULL,
  entrance_name text NOT NULL,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  user_name text,
  controller_id uuid REFERENCES controllers,
  pin_id uuid REFERENCES pins ON DELETE SET NULL,
  request_id uuid NOT NULL,
  method text NOT NULL CHECK (method IN ('app', 'pin', 'call', 'watch')),
  result text COLLATE "C" NOT NULL
    CHECK (result IN ('granted', 'denied_scope', 'denied_location', 'denied_offline', 'unconfirmed')),
  at timestamptz(3) NOT NULL DEFAULT now(),
  local_time text GENERATED ALWAYS AS (format_local_time(at, timezone)) STORED,
  UNIQUE (user_id, entrance_id, request_id)
);
-- Each unlock leaves dead 'unconfirmed' index entries, which lists step over until the next vacuum.
ALTER TABLE access_events SET (autovacuum_vacuum_scale_factor = 0.02);
-- An incorrect keypad code has no user_id, so the constraint above does not deduplicate it.
CREATE UNIQUE INDEX ON access_events (entrance_id, request_id) WHERE method = 'pin';
CREATE INDEX ON access_events (pin_id, at) WHERE pin_id IS NOT NULL;
CREATE INDEX ON access_events (org_id, timezone, result, at, id) INCLUDE (site_id);
CREATE INDEX ON access_events (site_id, timezone, result, at, id);
CREATE INDEX ON access_events (entrance_id, timezone, result, at, id);

CREATE TABLE images (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  content bytea NOT NULL,
  thumbnail bytea NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON images (org_id, created_at);

CREATE TABLE camera_captures (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  site_id uuid NOT NULL,
  site_name text NOT NULL,
  timezone text COLLATE "C" NOT NULL,
  entrance_id uuid NOT NULL,
  entrance_name text NOT NULL,
  camera_id uuid REFERENCES cameras ON DELETE SET NULL,
  camera_name text NOT NULL,
  image_id uuid REFERENCES images ON DELETE SET NULL,
  trigger text COLLATE "C" NOT NULL CHECK (trigger IN ('call', 'unlock', 'denial', 'alarm')),
  at timestamptz(3) NOT NULL DEFAULT now(),
  local_time text GENERATED ALWAYS AS (format_local_time(at, timezone)) STORED
);
CREATE INDEX ON camera_captures (org_id, timezone, trigger, at, id) INCLUDE (site_id);
CREATE INDEX ON camera_captures (site_id, timezone, trigger, at, id);
CREATE INDEX ON camera_captures (entrance_id, timezone, trigger, at, id);
CREATE INDEX ON camera_captures (camera_id);
CREATE INDEX ON camera_captures (image_id);

CREATE TABLE audit_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  actor_id uuid REFERENCES users ON DELETE SET NULL,
  actor_name text NOT NULL,
  action text NOT NULL,
  subject_type text NOT NULL,
  subject_id uuid NOT NULL,
  subject_name text NOT NULL,
  changes jsonb NOT NULL,
  at timestamptz(3) NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON audit_events (org_id, at, id);
CREATE INDEX ON audit_events (org_id, subject_type, at, id);
CREATE INDEX ON audit_events (actor_id);
`;
