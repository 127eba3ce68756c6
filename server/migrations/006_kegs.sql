CREATE DOMAIN keg_state AS text
  CHECK (VALUE IN ('at_dairy', 'in_transit', 'at_venue', 'returning', 'retired'));

CREATE TABLE kegs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  code text NOT NULL UNIQUE CHECK (code <> '' AND code = upper(btrim(code))),
  dairy_id uuid NOT NULL REFERENCES dairies,
  capacity_litres integer NOT NULL CHECK (capacity_litres > 0),
  state keg_state NOT NULL DEFAULT 'at_dairy',
  current_venue_id uuid,
  -- The keg event or correction that put it where it is. A correction has no driver.
  last_move_id uuid,
  last_move_at timestamptz(3),
  last_move_driver_id uuid,
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  -- The transaction that last wrote the row. Phones ask for changes by this and not by time,
  -- which would miss a transaction that commits late.
  changed_in xid8 NOT NULL DEFAULT pg_current_xact_id(),
  CONSTRAINT kegs_venue_check CHECK ((state = 'at_venue') = (current_venue_id IS NOT NULL)),
  CONSTRAINT kegs_last_move_check CHECK ((last_move_id IS NULL) = (last_move_at IS NULL)),
  FOREIGN KEY (current_venue_id, dairy_id) REFERENCES venues (id, dairy_id)
);
CREATE INDEX ON kegs (dairy_id, changed_in);
CREATE INDEX ON kegs (current_venue_id) WHERE current_venue_id IS NOT NULL;

CREATE FUNCTION stamp_keg() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.updated_at := now();
  NEW.changed_in := pg_current_xact_id();
  RETURN NEW;
END $$;

CREATE TRIGGER stamp_keg BEFORE UPDATE ON kegs FOR EACH ROW EXECUTE FUNCTION stamp_keg();

ALTER TABLE kegs ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_dairy ON kegs USING (dairy_id = (SELECT current_dairy_id()));
CALL grant_to_drivers(
  'SELECT, UPDATE (state, current_venue_id, last_move_id, last_move_at, last_move_driver_id) ON kegs'
);
