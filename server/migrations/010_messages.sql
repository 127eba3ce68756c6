CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  dairy_id uuid NOT NULL REFERENCES dairies,
  driver_id uuid NOT NULL REFERENCES drivers,
  contact_id uuid NOT NULL REFERENCES contacts,
  last_message_at timestamptz(3),
  unread integer NOT NULL DEFAULT 0 CHECK (unread >= 0),
  UNIQUE (driver_id, contact_id)
);

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  conversation_id uuid NOT NULL REFERENCES conversations,
  -- The conversation's driver or its contact.
  sender_id uuid NOT NULL,
  client_id uuid,
  body text NOT NULL,
  photo_path text,
  sent_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  UNIQUE (sender_id, client_id),
  UNIQUE (conversation_id, sent_at)
);

ALTER TABLE conversations ENABLE ROW LEVEL SECURITY;
CREATE POLICY own_conversations ON conversations USING (
  driver_id = (SELECT current_driver_id()) AND dairy_id = (SELECT current_dairy_id())
  AND EXISTS (SELECT FROM contacts WHERE contacts.id = conversations.contact_id)
);
CALL grant_to_drivers('SELECT, INSERT, UPDATE (last_message_at, unread) ON conversations');

ALTER TABLE messages ENABLE ROW LEVEL SECURITY;
CREATE POLICY in_own_conversations ON messages
  USING (EXISTS (SELECT FROM conversations WHERE conversations.id = messages.conversation_id));
CREATE POLICY own_name ON messages AS RESTRICTIVE FOR INSERT
  WITH CHECK (sender_id = (SELECT current_driver_id()));
CALL grant_to_drivers('SELECT, INSERT ON messages');
