CREATE TABLE issues (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  stop_id uuid NOT NULL REFERENCES stops,
  keg_id uuid REFERENCES kegs,
  type text NOT NULL
    CHECK (type IN ('overdue', 'closed', 'refused', 'damaged', 'missing', 'access', 'other')),
  note text NOT NULL,
  -- What the label said, for a keg that the dairy does not know.
  scanned_text text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  resolved boolean NOT NULL DEFAULT false
);
CREATE INDEX ON issues (stop_id);

ALTER TABLE issues ENABLE ROW LEVEL SECURITY;
CREATE POLICY at_own_stops ON issues
  USING (EXISTS (SELECT FROM stops WHERE stops.id = issues.stop_id));
CREATE POLICY own_parents ON issues AS RESTRICTIVE FOR INSERT
  WITH CHECK (keg_id IS NULL OR EXISTS (SELECT FROM kegs WHERE kegs.id = issues.keg_id));
CALL grant_to_drivers('SELECT, INSERT ON issues');

-- What the platform's venue app shows to a venue. A silent delivery has no row.
CREATE TABLE delivery_notices (
  stop_id uuid PRIMARY KEY REFERENCES stops,
  venue_id uuid NOT NULL REFERENCES venues,
  delivered integer NOT NULL,
  collected integer NOT NULL,
  -- When the driver confirmed, which can be long before the phone found signal.
  at timestamptz(3) NOT NULL,
  received_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON delivery_notices (venue_id, at);

ALTER TABLE delivery_notices ENABLE ROW LEVEL SECURITY;
CREATE POLICY at_own_stops ON delivery_notices
  USING (venue_id = (SELECT venue_id FROM stops WHERE stops.id = delivery_notices.stop_id));
CALL grant_to_drivers('SELECT, INSERT ON delivery_notices');
