CREATE TABLE runs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  dairy_id uuid NOT NULL REFERENCES dairies,
  driver_id uuid NOT NULL REFERENCES drivers,
  date date NOT NULL,
  name text NOT NULL CHECK (name <> ''),
  status text NOT NULL DEFAULT 'planned'
    CHECK (status IN ('planned', 'active', 'paused', 'completed', 'cancelled')),
  started_at timestamptz(3),
  finished_at timestamptz(3),
  UNIQUE (id, driver_id, dairy_id),
  -- Deferred, since one statement may end one run and begin another in either order. For each
  -- dairy, since a driver who is moved can neither see nor finish a run that they left behind.
  CONSTRAINT one_active_run EXCLUDE (driver_id WITH =, dairy_id WITH =) WHERE (status = 'active')
    DEFERRABLE INITIALLY DEFERRED
);
-- A cancelled run gives up its name to the run that replaces it.
CREATE UNIQUE INDEX runs_name_key ON runs (dairy_id, date, lower(name)) WHERE status <> 'cancelled';
CREATE INDEX ON runs (date, dairy_id);
CREATE INDEX ON runs (driver_id, date);
CREATE INDEX ON runs (driver_id, finished_at);
CREATE INDEX runs_under_way_idx ON runs (driver_id) WHERE status IN ('active', 'paused');

CREATE TABLE stops (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  run_id uuid NOT NULL,
  venue_id uuid NOT NULL,
  -- Copied from the run by a trigger, so that "is this venue on one of my runs?" is one look-up.
  driver_id uuid NOT NULL,
  dairy_id uuid NOT NULL,
  sequence integer NOT NULL,
  window_start timestamptz(3) NOT NULL,
  window_end timestamptz(3) NOT NULL,
  planned_deliver integer NOT NULL DEFAULT 0 CHECK (planned_deliver >= 0),
  planned_collect integer NOT NULL DEFAULT 0 CHECK (planned_collect >= 0),
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'arrived', 'completed', 'problem', 'skipped')),
  arrived_at timestamptz(3),
  completed_at timestamptz(3),
  silent boolean NOT NULL DEFAULT false,
  CONSTRAINT stops_window_check
    CHECK (window_start <= window_end AND isfinite(window_start) AND isfinite(window_end)),
  UNIQUE (run_id, sequence),
  FOREIGN KEY (run_id, driver_id, dairy_id) REFERENCES runs (id, driver_id, dairy_id),
  FOREIGN KEY (venue_id, dairy_id) REFERENCES venues (id, dairy_id)
);
CREATE INDEX ON stops (driver_id, venue_id);

CREATE FUNCTION copy_run_owner() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT driver_id, dairy_id INTO NEW.driver_id, NEW.dairy_id FROM public.runs WHERE id = NEW.run_id;
  RETURN NEW;
END $$;

CREATE TRIGGER copy_run_owner BEFORE INSERT ON stops
FOR EACH ROW EXECUTE FUNCTION copy_run_owner();

ALTER TABLE runs ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_runs ON runs
  USING (driver_id = (SELECT current_driver_id()) AND dairy_id = (SELECT current_dairy_id()));
CALL grant_to_drivers('SELECT, UPDATE (status, started_at, finished_at) ON runs');

ALTER TABLE stops ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_stops ON stops
  USING (driver_id = (SELECT current_driver_id()) AND dairy_id = (SELECT current_dairy_id()));
CALL grant_to_drivers('SELECT, UPDATE (status, arrived_at, completed_at, silent) ON stops');

CREATE POLICY on_own_runs ON venues USING (
  dairy_id = (SELECT current_dairy_id())
  AND EXISTS (SELECT FROM stops WHERE stops.venue_id = venues.id)
);

CREATE POLICY dairy_team_or_on_own_runs ON contacts USING (
  dairy_id = (SELECT current_dairy_id())
  AND (role = 'dairy' OR EXISTS (SELECT FROM stops WHERE stops.venue_id = contacts.venue_id))
);
