export const callsSql = `
-- A call copies the names and the timezone, so that it stays readable after a deletion.
CREATE TABLE calls (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  site_id uuid REFERENCES sites ON DELETE SET NULL,
  site_name text NOT NULL,
  timezone text NOT NULL,
  entrance_id uuid REFERENCES entrances ON DELETE SET NULL,
  entrance_name text NOT NULL,
  entrance_type text NOT NULL,
  unit_id uuid REFERENCES units ON DELETE SET NULL,
  unit_name text,
  controller_id uuid NOT NULL REFERENCES controllers,
  session_id uuid NOT NULL,
  connection_id text,
  snapshot_id uuid REFERENCES images ON DELETE SET NULL,
  outcome text NOT NULL CHECK (outcome IN ('ringing', 'answered', 'missed', 'unlocked', 'declined')),
  started_at timestamptz(3) NOT NULL DEFAULT now(),
  ring_deadline timestamptz(3) NOT NULL,
  call_deadline timestamptz(3),
  reconnect_deadline timestamptz(3),
  answered_at timestamptz(3),
  answered_by uuid REFERENCES users ON DELETE SET NULL,
  answered_by_name text,
  answerer_session_id uuid,
  ended_at timestamptz(3),
  UNIQUE (controller_id, session_id),
  CHECK (outcome IN ('answered', 'unlocked') OR (outcome = 'ringing') = (ended_at IS NULL)),
  CHECK ((outcome IN ('answered', 'unlocked')) = (answered_at IS NOT NULL))
);
CREATE INDEX live_calls ON calls (started_at, id) WHERE ended_at IS NULL;
CREATE INDEX ON calls (org_id, outcome, started_at, id);
CREATE INDEX ON calls (site_id, outcome, started_at, id);
CREATE INDEX ON calls (entrance_id);
CREATE INDEX ON calls (unit_id) WHERE unit_id IS NOT NULL;
CREATE INDEX ON calls (snapshot_id) WHERE snapshot_id IS NOT NULL;
CREATE INDEX ON calls (answered_by) WHERE answered_by IS NOT NULL;

-- membership_id and user_id are not foreign keys: a concurrent removal of one member must not fail
-- the ring, and the row must outlive the membership so that the worker can stop that member's ring.
-- Nor is call_id, because a check for each row would delay the ring. One statement inserts a call
-- and its recipients, and a call is never deleted.
CREATE TABLE call_recipients (
  call_id uuid,
  membership_id uuid,
  user_id uuid NOT NULL,
  started_at timestamptz(3) NOT NULL,
  is_monitor boolean NOT NULL DEFAULT false,
  is_declined boolean NOT NULL DEFAULT false,
  PRIMARY KEY (call_id, membership_id)
);
CREATE INDEX ON call_recipients (membership_id, started_at, call_id) WHERE NOT is_monitor;

CREATE TABLE call_unlocks (
  call_id uuid REFERENCES calls ON DELETE CASCADE,
  request_id uuid,
  has_won_answer boolean NOT NULL,
  is_confirmed boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (call_id, request_id)
);
CREATE INDEX ON call_unlocks (created_at) WHERE NOT is_confirmed;

CREATE FUNCTION is_call_monitor(m memberships, site_id uuid) RETURNS boolean IMMUTABLE PARALLEL SAFE
  RETURN m.role = 'admin' OR (m.role = 'operator' AND site_id = ANY (m.scope_site_ids));

-- The members that a call from this entrance rings now. A NULL target_unit_id names no unit.
CREATE FUNCTION list_call_recipients(target_entrance_id uuid, target_unit_id uuid)
RETURNS TABLE (membership_id uuid, user_id uuid, is_monitor boolean) LANGUAGE plpgsql STABLE ROWS 10 AS $body$
BEGIN
  IF target_unit_id IS NOT NULL THEN
    RETURN QUERY
      SELECT m.id, m.user_id, false
      FROM unit_occupants o JOIN memberships m ON m.id = o.membership_id
      WHERE o.unit_id = target_unit_id AND m.role <> 'guest' AND can_unlock(o.membership_id, target_entrance_id);
  ELSE
    RETURN QUERY
      SELECT DISTINCT a.membership_id, a.user_id, a.is_by_role
      FROM entrance_access a
      WHERE a.entrance_id = target_entrance_id AND a.next_access_at = now()
        AND (a.is_by_role OR (a.role = 'resident' AND a.membership_id NOT IN (
          SELECT o.membership_id
          FROM entrances e JOIN units u USING (site_id) JOIN unit_occupants o ON o.unit_id = u.id
          WHERE e.id = target_entrance_id
        )));
  END IF;
END
$body$;

-- Whether a signed-in phone has the access that answering, media and unlocking require.
CREATE FUNCTION can_answer_call(c calls, phone_session_id uuid)
RETURNS boolean LANGUAGE plpgsql STABLE AS $body$
BEGIN
  RETURN EXISTS (
    SELECT FROM sessions s JOIN memberships m ON m.user_id = s.user_id AND m.org_id = c.org_id
    WHERE s.id = phone_session_id AND c.entrance_id IS NOT NULL AND (
      is_call_monitor(m, c.site_id) OR (
        EXISTS (SELECT FROM call_recipients r WHERE r.call_id = c.id AND r.membership_id = m.id)
        AND s.user_id IN (SELECT user_id FROM list_call_recipients(c.entrance_id, c.unit_id))
      )
    )
  );
END
$body$;

CREATE TABLE media_sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- NULL once the phone is signed out. A worker then closes the stream.
  session_id uuid REFERENCES sessions ON DELETE SET NULL,
  controller_id uuid NOT NULL REFERENCES controllers,
  call_id uuid REFERENCES calls ON DELETE CASCADE,
  camera_id uuid REFERENCES cameras ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON media_sessions (session_id);
CREATE INDEX ON media_sessions (call_id);

CREATE TABLE push_tokens (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  platform text NOT NULL CHECK (platform IN ('android', 'ios')),
  token text NOT NULL UNIQUE
);
`;
