CREATE TABLE position_pings (
  driver_id uuid NOT NULL DEFAULT current_driver_id() REFERENCES drivers,
  run_id uuid NOT NULL REFERENCES runs,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  -- Metres a second, and degrees clockwise from north.
  speed double precision,
  heading double precision,
  at timestamptz(3) NOT NULL,
  -- The time that the phone gave, if that was still to come and `at` is the server's instead.
  claimed_at timestamptz(3)
);
-- A ping is known by its run and the time that it was sent with, so a repeat adds nothing.
CREATE UNIQUE INDEX position_pings_key ON position_pings (run_id, coalesce(claimed_at, at));

ALTER TABLE position_pings ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_pings ON position_pings USING (
  driver_id = (SELECT current_driver_id())
  AND EXISTS (SELECT FROM runs WHERE runs.id = position_pings.run_id)
);
CALL grant_to_drivers('SELECT, INSERT ON position_pings');
