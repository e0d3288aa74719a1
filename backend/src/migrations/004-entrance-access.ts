export const entranceAccessSql = `
CREATE FUNCTION get_utc_offset(instant timestamptz, site_timezone text) RETURNS interval
  IMMUTABLE PARALLEL SAFE RETURN (instant AT TIME ZONE site_timezone) - (instant AT TIME ZONE 'UTC');

-- Returns the first wall-clock time, from wall_clock on, that is inside a range of schedule.
CREATE FUNCTION get_next_wall_clock(wall_clock timestamp, schedule jsonb) RETURNS timestamp
  STABLE PARALLEL SAFE RETURN (
    SELECT min(greatest(local_date + weekly.start, wall_clock))
    FROM jsonb_to_recordset(schedule) AS weekly(weekday integer, start time, "end" time),
      (SELECT wall_clock::date + generate_series(-1, 7) AS local_date) AS dates
    WHERE extract(isodow FROM local_date) = weekly.weekday
      AND local_date + (weekly."end" <= weekly.start)::integer + weekly."end" > wall_clock
  );

-- Returns the first instant in [from_time, to_time) that schedule allows, or NULL if there is none.
-- A NULL to_time or schedule does not restrict. schedule is a JSON array of
-- {"weekday": 1 (Monday) to 7, "start": "HH:MM", "end": "HH:MM"} in site_timezone. A range whose
-- end is not after its start ends on the next day. A range applies whenever the site's wall clock
-- is inside it, so a clock change can skip or repeat part of it.
CREATE FUNCTION get_next_access_time(from_time timestamptz, to_time timestamptz, schedule jsonb, site_timezone text)
RETURNS timestamptz LANGUAGE plpgsql STABLE PARALLEL SAFE AS $body$
DECLARE
  next_time timestamptz := from_time;
  utc_offset interval;
BEGIN
  WHILE schedule IS NOT NULL LOOP
    utc_offset := get_utc_offset(from_time, site_timezone);
    next_time := (get_next_wall_clock(from_time AT TIME ZONE site_timezone, schedule) - utc_offset) AT TIME ZONE 'UTC';
    EXIT WHEN next_time IS NULL OR get_utc_offset(next_time, site_timezone) = utc_offset;
    -- The clocks change before next_time, so search again from the change, which is on a quarter hour.
    SELECT min(instant) INTO from_time
    FROM generate_series(date_bin('15 minutes', from_time, 'epoch'), next_time, '15 minutes') AS instant
    WHERE instant > from_time AND get_utc_offset(instant, site_timezone) <> utc_offset;
  END LOOP;
  RETURN CASE WHEN to_time IS NULL OR next_time < to_time THEN next_time END;
END
$body$;

-- PostgreSQL resolves a repeated midnight to its second occurrence. The second operand is its first.
CREATE FUNCTION get_tenancy_start(move_in_date date, site_timezone text) RETURNS timestamptz
  STABLE PARALLEL SAFE RETURN least(
    move_in_date::timestamp AT TIME ZONE site_timezone,
    (move_in_date - interval '1 second') AT TIME ZONE site_timezone + interval '1 second'
  );

CREATE FUNCTION get_tenancy_end(move_out_date date, site_timezone text) RETURNS timestamptz
  STABLE PARALLEL SAFE RETURN get_tenancy_start(move_out_date + 1, site_timezone);

-- The sites where a member has a unit, a grant or an unrevoked PIN. It contains duplicates.
-- LEFT JOIN lets PostgreSQL omit the lookup of the unit when a query does not read site_id.
CREATE VIEW membership_sites AS
  SELECT o.membership_id, u.site_id FROM unit_occupants o LEFT JOIN units u ON u.id = o.unit_id
UNION ALL
  SELECT g.membership_id, e.site_id FROM access_grants g JOIN entrances e ON e.id = g.entrance_id
UNION ALL
  SELECT g.membership_id, eg.site_id FROM access_grants g JOIN entrance_groups eg ON eg.id = g.entrance_group_id
UNION ALL
  SELECT membership_id, site_id FROM pins WHERE NOT revoked;

-- When each grant would apply at each of its organisation's sites, whose timezones can differ.
CREATE VIEW grant_periods AS
  SELECT m.id AS membership_id, m.user_id, m.role, g.entrance_id, g.entrance_group_id, s.id AS site_id,
    get_next_access_time(period.starts_at, period.ends_at, g.schedule, s.timezone) AS next_access_at, period.ends_at
  FROM access_grants g
  JOIN memberships m ON m.id = g.membership_id
  JOIN sites s ON s.org_id = m.org_id
  LEFT JOIN guest_invites i ON i.id = g.invite_id
  CROSS JOIN LATERAL (SELECT
    greatest(now(), g.valid_from, get_tenancy_start(m.move_in_date, s.timezone)) AS starts_at,
    least(g.valid_to, get_tenancy_end(m.move_out_date, s.timezone)) AS ends_at
  ) period
  WHERE g.invite_id IS NULL OR (i.accepted_at IS NOT NULL AND i.revoked_at IS NULL);

-- Who may open which entrance, and when: one row for each role or grant that gives access.
-- Access is current where next_access_at = now(). Filter it with WHERE: PostgreSQL cannot pass a
-- join condition into a UNION of joins, and would compute every row.
CREATE VIEW entrance_access AS
  SELECT m.id AS membership_id, m.user_id, m.role, e.id AS entrance_id, e.site_id,
    now() AS next_access_at, NULL::timestamptz AS ends_at, true AS is_by_role
  FROM memberships m
  JOIN sites s ON s.org_id = m.org_id AND (m.role = 'admin' OR s.id = ANY (m.scope_site_ids))
  JOIN entrances e ON e.site_id = s.id
  WHERE m.role IN ('admin', 'operator')
UNION ALL
  SELECT membership_id, user_id, role, e.id, e.site_id, next_access_at, ends_at, false
  FROM grant_periods g JOIN entrances e ON e.id = g.entrance_id AND e.site_id = g.site_id
UNION ALL
  SELECT membership_id, user_id, role, e.id, e.site_id, next_access_at, ends_at, false
  FROM grant_periods g
  JOIN entrance_group_members member USING (entrance_group_id)
  JOIN entrances e ON e.id = member.entrance_id AND e.site_id = g.site_id;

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

-- Everything that an unlock checks and logs, in one round trip and with a cached query plan.
CREATE FUNCTION find_unlock_target(target_entrance_id uuid, target_user_id uuid)
RETURNS SETOF json LANGUAGE plpgsql STABLE AS $body$
BEGIN
  RETURN QUERY
    SELECT json_build_object('entranceName', e.name, 'orgId', s.org_id, 'siteId', s.id, 'siteName', s.name,
      'timezone', s.timezone, 'cameraId', e.camera_id, 'controllerId', c.id,
      'userName', m.name, 'hasAccess', can_unlock(m.id, e.id),
      'relayAddress', CASE WHEN c.connection_id IS NOT NULL THEN json_build_object('controllerId', c.id,
        'connectionId', c.connection_id, 'relay', e.relay, 'pulseSeconds', e.pulse_seconds) END,
      'geofence', CASE WHEN e.require_nearby THEN json_build_object('lat', e.lat, 'lng', e.lng, 'radiusM', e.radius_m) END)
    FROM entrances e
    JOIN sites s ON s.id = e.site_id
    LEFT JOIN controllers c ON c.id = e.controller_id
    LEFT JOIN memberships m ON m.org_id = s.org_id AND m.user_id = target_user_id
    WHERE e.id = target_entrance_id;
END
$body$;
`;
