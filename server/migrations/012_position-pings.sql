CREATE TABLE position_pings (
  driver_id uuid NOT NULL DEFAULT current_driver_id() REFERENCES drivers,
  run_id uuid NOT NULL REFERENCES runs,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  speed double precision,
  heading double precision,
  at timestamptz(3) NOT NULL,
  PRIMARY KEY (run_id, at)
);

ALTER TABLE position_pings ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_pings ON position_pings USING (
  driver_id = (SELECT current_driver_id())
  AND EXISTS (SELECT FROM runs WHERE runs.id = position_pings.run_id)
);
CALL grant_to_drivers('SELECT, INSERT ON position_pings');
