// A database's `user_version` is how many of these it has had. Add to the end; never edit one.
// Times are milliseconds since the epoch.
export const MIGRATIONS = [
  `
  CREATE TABLE reports (
    id         TEXT PRIMARY KEY,
    codeHash   TEXT NOT NULL UNIQUE,
    sendHash   TEXT NOT NULL UNIQUE,
    codeDraw   INTEGER NOT NULL,
    tokenHash  TEXT,
    kind       TEXT NOT NULL CHECK (kind IN ('sighting', 'kill')),
    lat        REAL NOT NULL,
    lng        REAL NOT NULL,
    observedAt INTEGER NOT NULL,
    createdAt  INTEGER NOT NULL,
    wolfCount  INTEGER NOT NULL,
    notes      TEXT,
    photoKey   TEXT,
    verified   INTEGER NOT NULL,
    flagCount  INTEGER NOT NULL DEFAULT 0,
    status     TEXT NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'disputed', 'expired'))
  ) STRICT;
  CREATE INDEX reportsByAge ON reports (createdAt);
  CREATE INDEX reportsByObservation ON reports (observedAt);

  CREATE TABLE flags (
    reportId  TEXT NOT NULL REFERENCES reports ON DELETE CASCADE,
    tokenHash TEXT,
    createdAt INTEGER NOT NULL,
    dismissed INTEGER NOT NULL DEFAULT 0,
    UNIQUE (reportId, tokenHash)
  ) STRICT;
  CREATE INDEX flagsByToken ON flags (tokenHash);

  CREATE TABLE abuseTokens (
    tokenHash TEXT PRIMARY KEY,
    blocked   INTEGER NOT NULL DEFAULT 0,
    lastSeen  TEXT NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE rateCounters (
    tokenHash TEXT NOT NULL,
    action    TEXT NOT NULL,
    countedAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX rateCountersByToken ON rateCounters (tokenHash, action, countedAt);

  CREATE TABLE spentSends (mark TEXT PRIMARY KEY, day INTEGER NOT NULL) STRICT, WITHOUT ROWID;

  CREATE TABLE state (
    databaseId  TEXT NOT NULL,
    secretCheck TEXT,
    mapVersion  INTEGER NOT NULL,
    unscrubbed  INTEGER NOT NULL
  ) STRICT;
  INSERT INTO state VALUES (hex(randomblob(16)), NULL, 0, 0);

  -- The mapVersion at which each day of observation (days since the epoch) last changed.
  CREATE TABLE dayVersions (day INTEGER PRIMARY KEY, version INTEGER NOT NULL) STRICT;

  -- Triggers, so that the server also notices what an operator's command has changed.
  CREATE TRIGGER reportAdded AFTER INSERT ON reports BEGIN
    UPDATE state SET mapVersion = mapVersion + 1;
    REPLACE INTO dayVersions SELECT new.observedAt / 86400000, mapVersion FROM state;
  END;
  CREATE TRIGGER statusChanged AFTER UPDATE OF status ON reports WHEN new.status != old.status BEGIN
    UPDATE state SET mapVersion = mapVersion + 1, unscrubbed = unscrubbed + (new.status = 'expired');
    REPLACE INTO dayVersions SELECT new.observedAt / 86400000, mapVersion FROM state;
  END;
  CREATE TRIGGER reportDeleted AFTER DELETE ON reports BEGIN
    UPDATE state SET mapVersion = mapVersion + 1, unscrubbed = unscrubbed + 1;
    REPLACE INTO dayVersions SELECT old.observedAt / 86400000, mapVersion FROM state;
  END;
  CREATE TRIGGER counterDeleted AFTER DELETE ON rateCounters BEGIN
    UPDATE state SET unscrubbed = unscrubbed + 1;
  END;
  CREATE TRIGGER tokenDeleted AFTER DELETE ON abuseTokens BEGIN
    UPDATE state SET unscrubbed = unscrubbed + 1;
  END;
  `,
  `
  ALTER TABLE reports ADD placedByHand INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE reports ADD ownerMark TEXT;
  ALTER TABLE reports ADD covered INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE reports ADD notesRedacted INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE reports ADD photoRedacted INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE reports ADD sentAtHeldMs INTEGER;
  ALTER TABLE reports ADD verdict TEXT CHECK (verdict IN ('approved', 'upheld'));
  CREATE INDEX reportsByToken ON reports (tokenHash) WHERE tokenHash NOT NULL;
  CREATE INDEX reportsToExpire ON reports (createdAt) WHERE status != 'expired';
  CREATE INDEX killsToUnlink ON reports (createdAt) WHERE kind = 'kill' AND tokenHash NOT NULL;

  ALTER TABLE flags ADD reason TEXT NOT NULL DEFAULT 'wrong';
  ALTER TABLE flags ADD reviewed INTEGER NOT NULL DEFAULT 0;

  -- No foreign key, since the record of a removal outlives its report.
  CREATE TABLE decisions (
    reportId  TEXT NOT NULL,
    reportDay INTEGER NOT NULL,
    action    TEXT NOT NULL,
    decidedAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX decisionsByReport ON decisions (reportId);

  CREATE TABLE pauses (what TEXT PRIMARY KEY, since INTEGER NOT NULL) STRICT;

  ALTER TABLE spentSends RENAME TO deletionMarks;

  -- Each data folder that this database has been opened in, by its id in the marks file.
  CREATE TABLE dataFolders (id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

  -- Reports and flags are counted from their own rows, so that a deleted one leaves no time.
  DELETE FROM rateCounters WHERE action != 'failedCode';

  ALTER TABLE state ADD trustedTime INTEGER;
  ALTER TABLE state ADD retentionHeldMs INTEGER;
  ALTER TABLE state ADD backedUpAt INTEGER;
  UPDATE state SET trustedTime = (SELECT max(createdAt) FROM reports);

  DROP TRIGGER statusChanged;
  CREATE TRIGGER publicFieldChanged AFTER UPDATE ON reports
  WHEN (new.status, new.covered, new.notes, new.photoKey, new.observedAt)
    IS NOT (old.status, old.covered, old.notes, old.photoKey, old.observedAt) BEGIN
    UPDATE state SET mapVersion = mapVersion + 1;
    REPLACE INTO dayVersions SELECT old.observedAt / 86400000, mapVersion FROM state;
    REPLACE INTO dayVersions SELECT new.observedAt / 86400000, mapVersion FROM state;
  END;
  CREATE TRIGGER fieldErased AFTER UPDATE ON reports
  WHEN (new.status = 'expired', new.tokenHash, new.notes, new.photoKey)
    IS NOT (old.status = 'expired', old.tokenHash, old.notes, old.photoKey) BEGIN
    UPDATE state SET unscrubbed = unscrubbed + 1;
  END;
  `,
  `
  ALTER TABLE flags ADD counted INTEGER NOT NULL DEFAULT 1;
  ALTER TABLE reports RENAME ownerMark TO ownerHash;
  ALTER TABLE reports DROP sentAtHeldMs;
  ALTER TABLE deletionMarks RENAME TO tombstones;
  ALTER TABLE tombstones RENAME mark TO hash;
  ALTER TABLE state RENAME trustedTime TO retentionTime;
  ALTER TABLE state DROP retentionHeldMs;
  ALTER TABLE state DROP databaseId;
  ALTER TABLE state RENAME unscrubbed TO erasures;
  ALTER TABLE state ADD scrubbed INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE state ADD unscrubbedSince INTEGER;
  UPDATE state SET unscrubbedSince = unixepoch() * 1000;

  DROP INDEX killsToUnlink;
  DROP TRIGGER reportAdded;
  DROP TRIGGER reportDeleted;
  DROP TRIGGER publicFieldChanged;
  DROP TABLE dayVersions;
  DROP TABLE dataFolders;

  CREATE TRIGGER reportAdded AFTER INSERT ON reports
  BEGIN UPDATE state SET mapVersion = mapVersion + 1; END;
  CREATE TRIGGER publicFieldChanged AFTER UPDATE ON reports
  WHEN (new.status, new.covered, new.notes, new.photoKey)
    IS NOT (old.status, old.covered, old.notes, old.photoKey)
  BEGIN UPDATE state SET mapVersion = mapVersion + 1; END;
  CREATE TRIGGER reportDeleted AFTER DELETE ON reports
  BEGIN UPDATE state SET mapVersion = mapVersion + 1, erasures = erasures + 1; END;
  CREATE TRIGGER flagUnlinked AFTER UPDATE OF tokenHash ON flags
  BEGIN UPDATE state SET erasures = erasures + 1; END;
  CREATE TRIGGER decisionDeleted AFTER DELETE ON decisions
  BEGIN UPDATE state SET erasures = erasures + 1; END;
  CREATE TRIGGER tombstoneDeleted AFTER DELETE ON tombstones
  BEGIN UPDATE state SET erasures = erasures + 1; END;
  CREATE TRIGGER scrubNeeded AFTER UPDATE OF erasures ON state WHEN old.erasures = old.scrubbed
  BEGIN UPDATE state SET unscrubbedSince = unixepoch() * 1000; END;
  `
]
