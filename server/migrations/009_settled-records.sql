-- Every well-formed record that a phone has sent, with its answer, so that a repeat gets the same
-- answer and the dairy can see what was rejected.
CREATE TABLE settled_records (
  id uuid PRIMARY KEY,
  driver_id uuid NOT NULL DEFAULT current_driver_id(),
  dairy_id uuid NOT NULL DEFAULT current_dairy_id(),
  action text NOT NULL,
  -- What it was about, as far as these were the driver's to name. This is a log of what was
  -- said, so it has no foreign keys.
  run_id uuid,
  stop_id uuid,
  keg_id uuid,
  -- The record's own time, or the time of its arrival if that was earlier.
  at timestamptz(3) NOT NULL,
  content jsonb NOT NULL,
  -- Both are null if it was accepted.
  error text,
  message text,
  settled_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK ((error IS NULL) = (message IS NULL))
);
CREATE INDEX ON settled_records (run_id);
CREATE INDEX rejected_records_idx ON settled_records (dairy_id, at) WHERE error IS NOT NULL;

ALTER TABLE settled_records ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_records ON settled_records
  USING (driver_id = (SELECT current_driver_id()) AND dairy_id = (SELECT current_dairy_id()));
CREATE POLICY own_parents ON settled_records AS RESTRICTIVE FOR INSERT WITH CHECK (
  (run_id IS NULL OR EXISTS (SELECT FROM runs WHERE runs.id = settled_records.run_id))
  AND (stop_id IS NULL OR EXISTS (SELECT FROM stops WHERE stops.id = settled_records.stop_id))
  AND (keg_id IS NULL OR EXISTS (SELECT FROM kegs WHERE kegs.id = settled_records.keg_id))
);
CALL grant_to_drivers('SELECT, INSERT ON settled_records');

-- Row rules hide a row that somebody else has saved under the same id, but its key still refuses
-- a second. This tells no more than the key does.
CREATE FUNCTION record_ids_in_use(ids uuid[]) RETURNS SETOF uuid
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT id FROM settled_records WHERE id = ANY (ids)
  UNION SELECT id FROM keg_events WHERE id = ANY (ids)
  UNION SELECT id FROM issues WHERE id = ANY (ids)
$$;
CALL grant_to_drivers('EXECUTE ON FUNCTION record_ids_in_use');
