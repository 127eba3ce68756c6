-- A keg's trail is its events and corrections by applied_order. Their times can't give that
-- order, since they come from the clocks of phones.
CREATE SEQUENCE keg_trail_order;

CREATE TABLE keg_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  applied_order bigint NOT NULL DEFAULT nextval('keg_trail_order'),
  keg_id uuid NOT NULL REFERENCES kegs,
  run_id uuid NOT NULL REFERENCES runs,
  stop_id uuid REFERENCES stops,
  driver_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('load', 'deliver', 'collect', 'unload')),
  at timestamptz(3) NOT NULL,
  lat double precision,
  lng double precision,
  -- The keg's own columns as they stood before, which is what Undo puts back.
  from_state keg_state NOT NULL,
  from_venue_id uuid REFERENCES venues,
  from_move_id uuid,
  from_move_at timestamptz(3),
  from_move_driver_id uuid,
  undone_at timestamptz(3)
);
CREATE INDEX ON keg_events (keg_id, run_id);
CREATE INDEX ON keg_events (run_id);

CREATE TABLE keg_corrections (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  applied_order bigint NOT NULL,
  keg_id uuid NOT NULL REFERENCES kegs,
  from_state keg_state NOT NULL,
  from_venue_id uuid REFERENCES venues,
  to_state keg_state NOT NULL,
  to_venue_id uuid REFERENCES venues,
  reason text NOT NULL CHECK (reason <> ''),
  at timestamptz(3) NOT NULL
);
CREATE INDEX ON keg_corrections (keg_id);
ALTER TABLE keg_corrections ENABLE ROW LEVEL SECURITY;

-- A trigger, so that it holds whichever of the platform's apps corrects a keg. The correction
-- becomes the keg's last move, which neither Undo nor an older scan can overwrite.
CREATE FUNCTION apply_correction() RETURNS trigger
LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  SELECT state, current_venue_id INTO NEW.from_state, NEW.from_venue_id
  FROM kegs WHERE id = NEW.keg_id FOR NO KEY UPDATE;
  -- Only once the keg is locked, or a scan that it waited for would seem to come after it.
  NEW.applied_order := nextval('keg_trail_order');
  NEW.at := clock_timestamp();
  UPDATE kegs SET state = NEW.to_state, current_venue_id = NEW.to_venue_id,
    last_move_id = NEW.id, last_move_at = NEW.at, last_move_driver_id = NULL
  WHERE id = NEW.keg_id;
  RETURN NEW;
END $$;

CREATE TRIGGER apply_correction BEFORE INSERT ON keg_corrections
FOR EACH ROW EXECUTE FUNCTION apply_correction();

-- A driver leaves a keg at a venue of their own, or by Undo at one that they took it from.
CREATE FUNCTION may_leave_keg_at(keg uuid, venue uuid) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
  IF EXISTS (SELECT FROM stops WHERE venue_id = venue) THEN
    RETURN true;
  END IF;
  RETURN EXISTS (SELECT FROM keg_events WHERE keg_id = keg AND from_venue_id = venue);
END $$;

CREATE POLICY known_venue ON kegs AS RESTRICTIVE FOR UPDATE USING (true)
  WITH CHECK (current_venue_id IS NULL OR may_leave_keg_at(id, current_venue_id));

-- Foreign keys ignore row rules, so a new row must show that the driver can see its parents.
ALTER TABLE keg_events ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_events ON keg_events USING (
  driver_id = (SELECT current_driver_id())
  AND EXISTS (SELECT FROM runs WHERE runs.id = keg_events.run_id)
);
CREATE POLICY own_parents ON keg_events AS RESTRICTIVE FOR INSERT WITH CHECK (
  (stop_id IS NULL OR run_id = (SELECT run_id FROM stops WHERE stops.id = keg_events.stop_id))
  AND (
    SELECT from_venue_id IS NULL OR from_venue_id = current_venue_id
      OR may_leave_keg_at(keg_id, from_venue_id)
    FROM kegs WHERE kegs.id = keg_events.keg_id
  )
);
CALL grant_to_drivers('SELECT, INSERT, UPDATE (undone_at) ON keg_events');
CALL grant_to_drivers('USAGE ON SEQUENCE keg_trail_order');
