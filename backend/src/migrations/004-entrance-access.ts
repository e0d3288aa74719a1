export const entranceAccessSql = `
-- Returns the first instant in [from_time, to_time) that schedule allows, or NULL if there is none.
-- A NULL to_time or schedule does not restrict. schedule is a JSON array of
-- {"weekday": 1 (Monday) to 7, "start": "HH:MM", "end": "HH:MM"} in site_timezone. A range whose
-- end is not after its start ends on the next day.
CREATE FUNCTION get_next_access_time(from_time timestamptz, to_time timestamptz, schedule jsonb, site_timezone text)
RETURNS timestamptz LANGUAGE plpgsql STABLE PARALLEL SAFE AS $body$
DECLARE
  next_time timestamptz := from_time;
BEGIN
  IF schedule IS NOT NULL THEN
    SELECT min(greatest(starts_at, from_time)) INTO next_time
    FROM jsonb_to_recordset(schedule) AS weekly(weekday integer, start time, "end" time),
      -- Two weeks, because a clock change can skip the next occurrence of a short range.
      generate_series(-1, 14) AS day_offset,
      LATERAL (SELECT (from_time AT TIME ZONE site_timezone)::date + day_offset AS local_date) AS dates,
      LATERAL (SELECT
        (local_date + weekly.start) AT TIME ZONE site_timezone AS starts_at,
        (local_date + (weekly."end" <= weekly.start)::integer + weekly."end") AT TIME ZONE site_timezone AS ends_at
      ) AS occurrence
    WHERE extract(isodow FROM local_date) = weekly.weekday AND ends_at > greatest(starts_at, from_time);
  END IF;
  RETURN CASE WHEN to_time IS NULL OR next_time < to_time THEN next_time END;
END
$body$;

CREATE FUNCTION get_tenancy_start(move_in_date date, site_timezone text) RETURNS timestamptz
  IMMUTABLE PARALLEL SAFE RETURN move_in_date::timestamp AT TIME ZONE site_timezone;

CREATE FUNCTION get_tenancy_end(move_out_date date, site_timezone text) RETURNS timestamptz
  IMMUTABLE PARALLEL SAFE RETURN (move_out_date + 1)::timestamp AT TIME ZONE site_timezone;

-- Who may open which entrance, and when: one row for each role or grant that gives access.
-- Access is current where next_access_at = now().
CREATE VIEW entrance_access AS
  SELECT m.id AS membership_id, m.user_id, e.id AS entrance_id, e.site_id,
    now() AS next_access_at, NULL::timestamptz AS ends_at
  FROM memberships m
  JOIN sites s ON s.org_id = m.org_id AND (m.role = 'admin' OR s.id = ANY (m.scope_site_ids))
  JOIN entrances e ON e.site_id = s.id
  WHERE m.role IN ('admin', 'operator')
UNION ALL
  SELECT m.id, m.user_id, e.id, e.site_id,
    get_next_access_time(period.starts_at, period.ends_at, g.schedule, s.timezone), period.ends_at
  FROM (
    SELECT membership_id, entrance_id, invite_id, valid_from, valid_to, schedule
    FROM access_grants WHERE entrance_id IS NOT NULL
    UNION ALL
    SELECT membership_id, member.entrance_id, invite_id, valid_from, valid_to, schedule
    FROM access_grants JOIN entrance_group_members member USING (entrance_group_id)
  ) g
  JOIN memberships m ON m.id = g.membership_id
  JOIN entrances e ON e.id = g.entrance_id
  JOIN sites s ON s.id = e.site_id AND s.org_id = m.org_id
  LEFT JOIN guest_invites i ON i.id = g.invite_id
  CROSS JOIN LATERAL (SELECT
    greatest(now(), g.valid_from, get_tenancy_start(m.move_in_date, s.timezone)) AS starts_at,
    least(g.valid_to, get_tenancy_end(m.move_out_date, s.timezone)) AS ends_at
  ) period
  WHERE g.invite_id IS NULL OR (i.accepted_at IS NOT NULL AND i.revoked_at IS NULL);

-- PL/pgSQL caches the query plan. Planning the view takes several times longer than running it.
CREATE FUNCTION can_unlock(target_membership_id uuid, target_entrance_id uuid)
RETURNS boolean LANGUAGE plpgsql STABLE AS $body$
BEGIN
  RETURN EXISTS (
    SELECT FROM entrance_access
    WHERE membership_id = target_membership_id AND entrance_id = target_entrance_id AND next_access_at = now()
  );
END
$body$;
`;
