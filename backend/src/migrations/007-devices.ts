// org_id and site_id are the controller's at the time, so that a release transfers no history.
export const devicesSql = `
CREATE TABLE controller_releases (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  controller_id uuid NOT NULL REFERENCES controllers,
  org_id uuid NOT NULL REFERENCES organisations,
  site_id uuid REFERENCES sites ON DELETE SET NULL,
  released_at timestamptz(3) NOT NULL
);
CREATE INDEX ON controller_releases (controller_id, released_at);

CREATE TABLE device_events (
  id uuid NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  controller_id uuid NOT NULL REFERENCES controllers,
  org_id uuid NOT NULL REFERENCES organisations,
  site_id uuid REFERENCES sites ON DELETE SET NULL,
  entrance_name text,
  kind text NOT NULL CHECK (kind IN ('event', 'alarm', 'io')),
  code text NOT NULL,
  detail text NOT NULL,
  at timestamptz(3) NOT NULL,
  PRIMARY KEY (controller_id, id)
);
CREATE INDEX ON device_events (controller_id, org_id, kind, at, sequence_number);
CREATE INDEX ON device_events (site_id);

CREATE TABLE test_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  controller_id uuid NOT NULL REFERENCES controllers,
  org_id uuid NOT NULL REFERENCES organisations,
  site_id uuid REFERENCES sites ON DELETE SET NULL,
  site_name text NOT NULL,
  timezone text NOT NULL,
  run_by uuid REFERENCES users ON DELETE SET NULL,
  run_by_name text NOT NULL,
  at timestamptz(3) NOT NULL DEFAULT now(),
  passed boolean NOT NULL,
  items jsonb NOT NULL,
  emailed_to text NOT NULL,
  delivery_status text NOT NULL DEFAULT 'pending' CHECK (delivery_status IN ('pending', 'sent', 'failed'))
);
CREATE INDEX ON test_reports (controller_id, org_id, at, id);
CREATE INDEX ON test_reports (run_by);
`;
