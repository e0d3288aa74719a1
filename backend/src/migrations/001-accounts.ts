// Timestamps are timestamptz(3) throughout, so that a JavaScript Date is an exact keyset cursor.
export const accountsSql = `
CREATE TABLE organisations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  report_email text NOT NULL,
  visitor_pins_enabled boolean NOT NULL DEFAULT false,
  image_retention_days integer CHECK (image_retention_days > 0)
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  org_id uuid NOT NULL REFERENCES organisations,
  name text NOT NULL,
  role text NOT NULL CHECK (role IN ('admin', 'operator', 'engineer', 'resident', 'guest')),
  scope_site_ids uuid[] NOT NULL DEFAULT '{}',
  move_in_date date,
  move_out_date date CHECK (move_out_date >= move_in_date),
  UNIQUE (user_id, org_id),
  CHECK (role IN ('operator', 'engineer') OR scope_site_ids = '{}'),
  CHECK (role = 'resident' OR num_nonnulls(move_in_date, move_out_date) = 0)
);
CREATE INDEX memberships_of_staff ON memberships (org_id) WHERE role IN ('admin', 'operator', 'engineer');

CREATE TABLE passkeys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  credential_id text NOT NULL UNIQUE,
  public_key bytea NOT NULL,
  sign_count bigint NOT NULL,
  phone_name text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  last_used_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON passkeys (user_id);

CREATE TABLE passkey_challenges (
  challenge text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE enrolment_codes (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  code_hash text NOT NULL,
  failed_attempt_count integer NOT NULL DEFAULT 0,
  challenge text,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  passkey_id uuid REFERENCES passkeys ON DELETE SET NULL,
  phone_name text NOT NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  last_used_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (passkey_id);

CREATE VIEW active_sessions AS SELECT * FROM sessions WHERE last_used_at > now() - interval '1 year';

-- Every request calls it, and PL/pgSQL caches the query plan.
CREATE FUNCTION find_auth(target_token_hash text) RETURNS SETOF json LANGUAGE plpgsql STABLE AS $body$
BEGIN
  RETURN QUERY
    SELECT json_build_object('sessionId', s.id, 'userId', s.user_id,
      'isLastUseStale', s.last_used_at < now() - interval '1 hour',
      'memberships', ARRAY(
        SELECT json_build_object('id', id, 'userId', user_id, 'orgId', org_id, 'name', name,
          'role', role, 'scopeSiteIds', scope_site_ids)
        FROM memberships WHERE user_id = s.user_id
      ))
    FROM active_sessions s WHERE s.token_hash = target_token_hash;
END
$body$;
`;
