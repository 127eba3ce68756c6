-- Row rules bind neither a table's owner nor a superuser, so requests take a role that is neither.
--
-- Roles belong to the cluster and are left out of a database's backup. So the role is named after
-- its database, which keeps the databases of one cluster apart, and what it may do is kept in a
-- table, from which each `migrate` sets it up again, also after a restore elsewhere.

CREATE FUNCTION request_role() RETURNS text LANGUAGE sql STABLE
  RETURN left(current_database(), 56) || '_driver';

CREATE TABLE request_grants (
  -- What stands between GRANT and TO, such as 'SELECT ON runs'.
  privilege text PRIMARY KEY
);
ALTER TABLE request_grants ENABLE ROW LEVEL SECURITY;
ALTER TABLE migrations ENABLE ROW LEVEL SECURITY;

CREATE PROCEDURE grant_to_drivers(privilege text) LANGUAGE sql
BEGIN ATOMIC
  INSERT INTO request_grants VALUES (privilege);
END;

CREATE PROCEDURE set_up_request_role() LANGUAGE plpgsql AS $$
DECLARE
  item text;
BEGIN
  IF NOT (SELECT rolsuper OR rolcreaterole FROM pg_roles WHERE rolname = current_user) THEN
    RAISE 'The user "%" needs CREATEROLE, to make the role that requests run under.', current_user;
  END IF;
  IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = request_role()) THEN
    EXECUTE format('CREATE ROLE %I NOLOGIN', request_role());
  ELSIF EXISTS (
    SELECT FROM pg_roles
    WHERE rolname = request_role() AND (rolsuper OR rolbypassrls OR rolcanlogin)
  ) THEN
    RAISE 'Kegaroo needs the role name "%" for itself, but a role of that name can sign in or bypass row rules. Rename that role or this database.',
      request_role();
  END IF;
  EXECUTE format('GRANT %I TO CURRENT_USER', request_role());

  FOR item IN
    SELECT oid::regprocedure FROM pg_proc
    WHERE prosecdef AND pronamespace = 'public'::regnamespace
      AND EXISTS (SELECT FROM request_grants WHERE privilege = 'EXECUTE ON FUNCTION ' || proname)
  LOOP
    EXECUTE format('REVOKE ALL ON FUNCTION %s FROM PUBLIC', item);
  END LOOP;
  FOR item IN SELECT privilege FROM request_grants LOOP
    EXECUTE format('GRANT %s TO %I', item, request_role());
  END LOOP;
END $$;

CALL grant_to_drivers('USAGE ON SCHEMA public');

-- Who the transaction acts for: null, and so matching no row, until act_as_driver says. Row rules
-- call these as (SELECT current_driver_id()), which is worked out once and not for every row.
CREATE FUNCTION current_driver_id() RETURNS uuid LANGUAGE sql STABLE
  RETURN nullif(current_setting('kegaroo.driver_id', true), '')::uuid;

CREATE FUNCTION current_dairy_id() RETURNS uuid LANGUAGE sql STABLE
  RETURN nullif(current_setting('kegaroo.dairy_id', true), '')::uuid;
