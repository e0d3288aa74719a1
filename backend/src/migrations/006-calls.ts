export const callsSql = `
CREATE TABLE media_sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- NULL once the phone is signed out. A worker then closes the stream.
  session_id uuid REFERENCES sessions ON DELETE SET NULL,
  controller_id uuid NOT NULL REFERENCES controllers,
  call_id uuid,
  camera_id uuid REFERENCES cameras ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON media_sessions (session_id);
`;
