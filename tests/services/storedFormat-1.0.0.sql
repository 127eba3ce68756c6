-- The database of a phone that drove a whole run on Kegaroo 1.0.0 with no signal. Never edit it:
-- a new format gets a dump of its own. The test fills in each <name>.
PRAGMA user_version = 1;

CREATE TABLE outbox (
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
  driver_id TEXT NOT NULL,
  lane TEXT NOT NULL,
  id TEXT NOT NULL,
  payload TEXT NOT NULL,
  sync_state TEXT NOT NULL,
  reject_reason TEXT,
  dismissed INTEGER NOT NULL,
  UNIQUE (driver_id, lane, id)
);
CREATE TABLE cache (
  owner TEXT NOT NULL,
  key TEXT NOT NULL,
  value TEXT NOT NULL,
  PRIMARY KEY (owner, key)
);
CREATE TABLE kegs (
  driver_id TEXT NOT NULL,
  id TEXT NOT NULL,
  code TEXT NOT NULL,
  loose_code TEXT NOT NULL,
  capacity_litres INTEGER NOT NULL,
  state TEXT NOT NULL,
  PRIMARY KEY (id, driver_id)
) WITHOUT ROWID;
CREATE INDEX kegs_by_code ON kegs (loose_code);

INSERT INTO outbox VALUES (1, '<driver>', 'work', '00000000-0000-4000-8000-000000000001', '{"record":{"id":"00000000-0000-4000-8000-000000000001","at":"2027-01-07T22:20:04.790Z","runId":"<run>","action":"keg_event","kind":"load","kegId":"<fullKeg>","stopId":null,"lat":null,"lng":null},"scope":{"runId":"<run>","stopId":null,"kegId":"<fullKeg>"}}', 'pending', NULL, 0);
INSERT INTO outbox VALUES (2, '<driver>', 'work', '00000000-0000-4000-8000-000000000002', '{"record":{"id":"00000000-0000-4000-8000-000000000002","at":"2027-01-07T22:20:04.817Z","runId":"<run>","action":"start"},"scope":{"runId":"<run>","stopId":null,"kegId":null}}', 'pending', NULL, 0);
INSERT INTO outbox VALUES (3, '<driver>', 'work', '00000000-0000-4000-8000-000000000003', '{"record":{"id":"00000000-0000-4000-8000-000000000003","at":"2027-01-07T22:20:04.825Z","runId":"<run>","action":"pause"},"scope":{"runId":"<run>","stopId":null,"kegId":null}}', 'pending', NULL, 0);
INSERT INTO outbox VALUES (4, '<driver>', 'work', '00000000-0000-4000-8000-000000000004', '{"record":{"id":"00000000-0000-4000-8000-000000000004","at":"2027-01-07T22:20:04.832Z","runId":"<run>","action":"start"},"scope":{"runId":"<run>","stopId":null,"kegId":null}}', 'pending', NULL, 0);
INSERT INTO outbox VALUES (5, '<driver>', 'pings', '00000000-0000-4000-8000-000000000005', '{"runId":"<run>","lat":-37.8,"lng":144.95,"speed":8.5,"heading":160,"at":"2027-01-07T22:20:05.134Z"}', 'pending', NULL, 0);
INSERT INTO outbox VALUES (6, '<driver>', 'work', '00000000-0000-4000-8000-000000000006', '{"record":{"id":"00000000-0000-4000-8000-000000000006","at":"2027-01-07T22:20:05.158Z","stopId":"<firstStop>","action":"arrive","automatic":false},"scope":{"runId":"<run>","stopId":"<firstStop>","kegId":null}}', 'pending', NULL, 0);
INSERT INTO outbox VALUES (7, '<driver>', 'work', '00000000-0000-4000-8000-000000000007', '{"record":{"id":"00000000-0000-4000-8000-000000000007","at":"2027-01-07T22:20:05.162Z","runId":"<run>","action":"keg_event","kind":"deliver","kegId":"<fullKeg>","stopId":"<firstStop>","lat":-37.8,"lng":144.95},"scope":{"runId":"<run>","stopId":"<firstStop>","kegId":"<fullKeg>"}}', 'pending', NULL, 0);
INSERT INTO outbox VALUES (8, '<driver>', 'work', '00000000-0000-4000-8000-000000000008', '{"record":{"id":"00000000-0000-4000-8000-000000000008","at":"2027-01-07T22:20:05.165Z","runId":"<run>","action":"keg_event","kind":"deliver","kegId":"<damagedKeg>","stopId":"<firstStop>","lat":-37.8,"lng":144.95},"scope":{"runId":"<run>","stopId":"<firstStop>","kegId":"<damagedKeg>"}}', 'pending', NULL, 0);
INSERT INTO outbox VALUES (9, '<driver>', 'work', '00000000-0000-4000-8000-000000000009', '{"record":{"id":"00000000-0000-4000-8000-000000000009","at":"2027-01-07T22:20:05.167Z","action":"undo","eventId":"00000000-0000-4000-8000-000000000008"},"scope":{"runId":"<run>","stopId":"<firstStop>","kegId":"<damagedKeg>"}}', 'pending', NULL, 0);
INSERT INTO outbox VALUES (10, '<driver>', 'work', '00000000-0000-4000-8000-000000000010', '{"record":{"id":"00000000-0000-4000-8000-000000000010","at":"2027-01-07T22:20:05.173Z","runId":"<run>","action":"keg_event","kind":"collect","kegId":"<emptyKeg>","stopId":"<firstStop>","lat":-37.8,"lng":144.95},"scope":{"runId":"<run>","stopId":"<firstStop>","kegId":"<emptyKeg>"}}', 'pending', NULL, 0);
INSERT INTO outbox VALUES (11, '<driver>', 'photos', '<photo>', '{"target":{"kind":"pickup","stopId":"<firstStop>"},"takenAt":"2027-01-07T22:20:05.185Z","place":"First Café","sha256":"<photoHash>","compressedAt":"2027-01-07T22:20:05.238Z","removed":false,"storagePath":null,"settledAt":null}', 'pending', NULL, 0);
INSERT INTO outbox VALUES (12, '<driver>', 'work', '00000000-0000-4000-8000-000000000011', '{"record":{"id":"00000000-0000-4000-8000-000000000011","at":"2027-01-07T22:20:05.194Z","stopId":"<firstStop>","action":"issue","type":"damaged","note":"Split seam","kegId":"<damagedKeg>","scannedText":null,"keepOpen":true},"scope":{"runId":"<run>","stopId":"<firstStop>","kegId":"<damagedKeg>"}}', 'pending', NULL, 0);
INSERT INTO outbox VALUES (13, '<driver>', 'work', '00000000-0000-4000-8000-000000000012', '{"record":{"id":"00000000-0000-4000-8000-000000000012","at":"2027-01-07T22:20:05.196Z","stopId":"<firstStop>","action":"confirm","delivered":1,"collected":1,"silent":true,"note":"One was damaged"},"scope":{"runId":"<run>","stopId":"<firstStop>","kegId":null}}', 'pending', NULL, 0);
INSERT INTO outbox VALUES (14, '<driver>', 'work', '00000000-0000-4000-8000-000000000013', '{"record":{"id":"00000000-0000-4000-8000-000000000013","at":"2027-01-07T22:20:05.198Z","stopId":"<secondStop>","action":"skip","type":"closed","note":"Shutter down"},"scope":{"runId":"<run>","stopId":"<secondStop>","kegId":null}}', 'pending', NULL, 0);
INSERT INTO outbox VALUES (15, '<driver>', 'work', '00000000-0000-4000-8000-000000000014', '{"record":{"id":"00000000-0000-4000-8000-000000000014","at":"2027-01-07T22:20:05.200Z","runId":"<run>","action":"finish"},"scope":{"runId":"<run>","stopId":null,"kegId":null}}', 'pending', NULL, 0);
INSERT INTO outbox VALUES (16, '<driver>', 'messages', '00000000-0000-4000-8000-000000000015', '{"conversationId":"<conversation>","body":"On my way back","photo":null,"writtenAt":"2027-01-07T22:20:05.205Z","sentAt":null}', 'pending', NULL, 0);

INSERT INTO cache VALUES ('phone', 'signedInDriverId', '"<driver>"');
INSERT INTO cache VALUES ('<driver>', 'profile', '{"id":"<driver>","dairyId":"00000000-0000-4000-8000-000000000016","displayName":"Test Driver","avatarUrl":null,"vehicleRego":"1AB 2CD","active":true,"dairy":{"id":"00000000-0000-4000-8000-000000000016","name":"Sample Dairy"}}');
INSERT INTO cache VALUES ('<driver>', 'daySheet', '{"date":"2027-01-08","serverTime":"2027-01-07T22:20:04.377Z","runs":[{"id":"<run>","dairyId":"00000000-0000-4000-8000-000000000016","driverId":"<driver>","date":"2027-01-08","name":"North","status":"planned","startedAt":null,"finishedAt":null}],"nextRuns":[],"stops":[{"id":"<firstStop>","runId":"<run>","venueId":"00000000-0000-4000-8000-000000000017","sequence":1,"windowStart":"2027-01-07T21:50:03.965Z","windowEnd":"2027-01-08T00:20:03.965Z","plannedDeliver":2,"plannedCollect":1,"status":"pending","arrivedAt":null,"completedAt":null,"silent":false,"kegIdsAtVenue":["<emptyKeg>"]},{"id":"<secondStop>","runId":"<run>","venueId":"00000000-0000-4000-8000-000000000018","sequence":2,"windowStart":"2027-01-07T21:50:03.968Z","windowEnd":"2027-01-08T00:20:03.968Z","plannedDeliver":2,"plannedCollect":1,"status":"pending","arrivedAt":null,"completedAt":null,"silent":false,"kegIdsAtVenue":[]}],"venues":[{"id":"00000000-0000-4000-8000-000000000017","dairyId":"00000000-0000-4000-8000-000000000016","name":"First Café","address":"1 Sample Lane, Melbourne VIC 3000","lat":-37.81,"lng":144.96,"avatarUrl":null,"contactId":"00000000-0000-4000-8000-000000000019"},{"id":"00000000-0000-4000-8000-000000000018","dairyId":"00000000-0000-4000-8000-000000000016","name":"Second Café","address":"2 Sample Lane, Melbourne VIC 3000","lat":-37.813,"lng":144.96,"avatarUrl":null,"contactId":null}],"contacts":[{"id":"00000000-0000-4000-8000-000000000020","venueId":null,"dairyId":"00000000-0000-4000-8000-000000000016","name":"Dispatch","role":"dairy","avatarUrl":null},{"id":"00000000-0000-4000-8000-000000000019","venueId":"00000000-0000-4000-8000-000000000017","dairyId":"00000000-0000-4000-8000-000000000016","name":"Mia Sample","role":"venue","avatarUrl":null}],"kegEvents":[],"issues":[],"settledIds":[],"kegCursor":"1b1acca621ffee1d.181156"}');
INSERT INTO cache VALUES ('<driver>', 'conversations', '[{"lastMessageAt":null,"unread":0,"id":"<conversation>","dairyId":"00000000-0000-4000-8000-000000000016","driverId":"<driver>","contactId":"00000000-0000-4000-8000-000000000020","contact":{"name":"Dispatch","role":"dairy","avatarUrl":null},"venueName":null,"lastMessage":null},{"lastMessageAt":null,"unread":0,"id":"00000000-0000-4000-8000-000000000021","dairyId":"00000000-0000-4000-8000-000000000016","driverId":"<driver>","contactId":"00000000-0000-4000-8000-000000000019","contact":{"name":"Mia Sample","role":"venue","avatarUrl":null},"venueName":"First Café","lastMessage":null}]');
INSERT INTO cache VALUES ('<driver>', 'stopDrafts', '{"<firstStop>":{"silent":true}}');
INSERT INTO cache VALUES ('<driver>', 'messageDrafts', '{"<conversation>":"Is the dock"}');

INSERT INTO kegs VALUES ('<driver>', '<fullKeg>', 'KG-1', 'KG1', 18, 'in_transit');
INSERT INTO kegs VALUES ('<driver>', '<damagedKeg>', 'KG-2', 'KG2', 18, 'in_transit');
INSERT INTO kegs VALUES ('<driver>', '<emptyKeg>', 'KG-3', 'KG3', 18, 'at_venue');
