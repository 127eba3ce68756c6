CREATE TABLE photos (
  id uuid PRIMARY KEY,
  driver_id uuid NOT NULL DEFAULT current_driver_id() REFERENCES drivers,
  dairy_id uuid NOT NULL DEFAULT current_dairy_id() REFERENCES dairies,
  stop_id uuid REFERENCES stops,
  issue_id uuid REFERENCES issues,
  conversation_id uuid REFERENCES conversations,
  -- Relative to PHOTO_DIR.
  storage_path text UNIQUE,
  sha256 text,
  taken_at timestamptz(3),
  -- A removed photo keeps its row, so that a late upload cannot bring it back.
  removed_at timestamptz(3)
);
CREATE INDEX ON photos (stop_id);

ALTER TABLE photos ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_photos ON photos
  USING (driver_id = (SELECT current_driver_id()) AND dairy_id = (SELECT current_dairy_id()));
CREATE POLICY own_parents ON photos AS RESTRICTIVE FOR INSERT WITH CHECK (
  (stop_id IS NULL OR EXISTS (SELECT FROM stops WHERE stops.id = photos.stop_id))
  AND (issue_id IS NULL OR stop_id = (SELECT stop_id FROM issues WHERE issues.id = photos.issue_id))
  AND (
    conversation_id IS NULL
    OR EXISTS (SELECT FROM conversations WHERE conversations.id = photos.conversation_id)
  )
);
CALL grant_to_drivers('SELECT, INSERT, UPDATE (storage_path, removed_at) ON photos');
