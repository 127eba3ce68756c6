CREATE TABLE photos (
  id uuid PRIMARY KEY,
  -- Null for a photo that a contact sent in a conversation.
  driver_id uuid DEFAULT current_driver_id() REFERENCES drivers,
  dairy_id uuid NOT NULL DEFAULT current_dairy_id() REFERENCES dairies,
  stop_id uuid REFERENCES stops,
  issue_id uuid REFERENCES issues,
  conversation_id uuid REFERENCES conversations,
  -- Relative to PHOTO_DIR. The file's name begins with the photo's id.
  storage_path text UNIQUE,
  -- Of the file as it was sent, which differs from the stored one if metadata had to be taken out.
  sha256 text,
  taken_at timestamptz(3),
  received_at timestamptz(3) NOT NULL DEFAULT now(),
  -- A removed photo keeps its row, so that a late upload cannot bring it back. If the removal came
  -- first, the row says nothing else.
  removed_at timestamptz(3),
  CHECK ((storage_path IS NULL) = (removed_at IS NOT NULL)),
  CHECK (
    removed_at IS NOT NULL
    OR (num_nonnulls(stop_id, conversation_id) = 1 AND num_nulls(sha256, taken_at) = 0)
  )
);
CREATE INDEX ON photos (stop_id);

ALTER TABLE photos ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_photos ON photos
  USING (driver_id = (SELECT current_driver_id()) AND dairy_id = (SELECT current_dairy_id()));
CREATE POLICY in_own_conversations ON photos FOR SELECT
  USING (EXISTS (SELECT FROM conversations WHERE conversations.id = photos.conversation_id));
CREATE POLICY own_parents ON photos AS RESTRICTIVE FOR INSERT WITH CHECK (
  (stop_id IS NULL OR EXISTS (SELECT FROM stops WHERE stops.id = photos.stop_id))
  AND (issue_id IS NULL OR stop_id = (SELECT stop_id FROM issues WHERE issues.id = photos.issue_id))
  AND (
    conversation_id IS NULL
    OR EXISTS (SELECT FROM conversations WHERE conversations.id = photos.conversation_id)
  )
);
CALL grant_to_drivers('SELECT, INSERT, UPDATE (storage_path, removed_at) ON photos');
