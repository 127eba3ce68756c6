-- The request role can read neither logins nor refresh tokens, and has only these four functions.

CREATE TABLE refresh_tokens (
  token_hash bytea PRIMARY KEY,
  login_id uuid NOT NULL REFERENCES logins,
  -- Shared by all the tokens that descend from one sign-in.
  session_id uuid NOT NULL,
  parent_hash bytea,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON refresh_tokens (login_id);
ALTER TABLE refresh_tokens ENABLE ROW LEVEL SECURITY;

CREATE FUNCTION find_login(address text)
RETURNS TABLE (login_id uuid, password_hash text, driver_id uuid, dairy_id uuid, active boolean)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT l.id, l.password_hash, d.id, d.dairy_id, d.active
  FROM logins l JOIN drivers d ON d.auth_user_id = l.id
  WHERE l.email = address
$$;

-- Null if the password was reset while the old one was being checked.
CREATE FUNCTION start_session(login uuid, checked_hash text, token bytea, expiry timestamptz)
RETURNS uuid LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT FROM logins WHERE id = login FOR NO KEY UPDATE;
  DELETE FROM refresh_tokens WHERE login_id = login AND expires_at <= now();
  INSERT INTO refresh_tokens (token_hash, login_id, session_id, expires_at)
  SELECT token, id, gen_random_uuid(), expiry
  FROM logins WHERE id = login AND password_hash = checked_hash
  RETURNING session_id
$$;

-- A token stays good until one of its successors is used, so a lost answer signs nobody out.
CREATE FUNCTION renew_session(token bytea, successor bytea, expiry timestamptz)
RETURNS TABLE (driver_id uuid, dairy_id uuid, active boolean)
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  used refresh_tokens;
BEGIN
  PERFORM FROM logins
  WHERE id = (SELECT login_id FROM refresh_tokens WHERE token_hash = token) FOR NO KEY UPDATE;
  SELECT * INTO used FROM refresh_tokens WHERE token_hash = token AND expires_at > now();
  IF NOT FOUND THEN
    RETURN;
  END IF;

  DELETE FROM refresh_tokens
  WHERE login_id = used.login_id AND session_id = used.session_id
    AND token_hash <> token AND parent_hash IS DISTINCT FROM token;
  INSERT INTO refresh_tokens (token_hash, login_id, session_id, parent_hash, expires_at)
  VALUES (successor, used.login_id, used.session_id, token, expiry);
  RETURN QUERY SELECT d.id, d.dairy_id, d.active FROM drivers d WHERE d.auth_user_id = used.login_id;
END $$;

CREATE FUNCTION end_session(token bytea)
RETURNS void LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT FROM logins
  WHERE id = (SELECT login_id FROM refresh_tokens WHERE token_hash = token) FOR NO KEY UPDATE;
  DELETE FROM refresh_tokens
  WHERE (login_id, session_id) =
    (SELECT login_id, session_id FROM refresh_tokens WHERE token_hash = token)
$$;

CALL grant_to_drivers('EXECUTE ON FUNCTION find_login');
CALL grant_to_drivers('EXECUTE ON FUNCTION start_session');
CALL grant_to_drivers('EXECUTE ON FUNCTION renew_session');
CALL grant_to_drivers('EXECUTE ON FUNCTION end_session');

-- A trigger, so that it holds whichever of the platform's apps changes the password.
CREATE FUNCTION end_all_sessions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM public.refresh_tokens WHERE login_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER password_changed AFTER UPDATE ON logins
FOR EACH ROW WHEN (OLD.password_hash <> NEW.password_hash) EXECUTE FUNCTION end_all_sessions();
