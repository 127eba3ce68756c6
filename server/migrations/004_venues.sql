-- A driver sees a venue only through a stop, so the rules that allow it come with the stops.

CREATE TABLE venues (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  dairy_id uuid NOT NULL REFERENCES dairies,
  name text NOT NULL CHECK (name <> ''),
  address text NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  avatar_url text,
  contact_id uuid,
  UNIQUE (id, dairy_id)
);
CREATE UNIQUE INDEX venues_name_key ON venues (dairy_id, lower(name));

CREATE TABLE contacts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  dairy_id uuid NOT NULL REFERENCES dairies,
  venue_id uuid,
  name text NOT NULL CHECK (name <> ''),
  role text NOT NULL CHECK (role IN ('dairy', 'venue')),
  avatar_url text,
  CHECK ((role = 'venue') = (venue_id IS NOT NULL)),
  UNIQUE (id, venue_id),
  FOREIGN KEY (venue_id, dairy_id) REFERENCES venues (id, dairy_id)
);
CREATE UNIQUE INDEX venue_contacts_name_key ON contacts (venue_id, lower(name));
CREATE UNIQUE INDEX dairy_contacts_name_key ON contacts (dairy_id, lower(name)) WHERE role = 'dairy';
CREATE INDEX ON contacts (dairy_id);

ALTER TABLE venues ADD FOREIGN KEY (contact_id, id) REFERENCES contacts (id, venue_id)
  DEFERRABLE INITIALLY DEFERRED;

ALTER TABLE venues ENABLE ROW LEVEL SECURITY;
ALTER TABLE contacts ENABLE ROW LEVEL SECURITY;
CALL grant_to_drivers('SELECT ON venues, contacts');
