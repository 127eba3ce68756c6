/** A migration's number is its place here, from 1. Once released, one is never edited. */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE outbox (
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
   CREATE INDEX kegs_by_code ON kegs (loose_code);`,
];
