// Conditions that every client write meets. A signed-out request fails wherever `request.auth.uid` is read.

function isOwnRecord(record, recordId) {
  return record.id == recordId && record.createdBy == request.auth.uid && record.syncedAt == request.time;
}

// Last write wins and `deviceId` breaks a tie. An identical record is the retry of an unacknowledged write.
function isCurrentVersion(record, stored) {
  return record.updatedAt > stored.updatedAt
    || (record.updatedAt == stored.updatedAt && record.deviceId > stored.deviceId)
    || record.diff(stored).affectedKeys().hasOnly(['syncedAt']);
}

// An older app would drop the fields that it does not know. Version 1 has no `schemaVersion`.
function keepsSchemaVersion(record, stored) {
  return record.get('schemaVersion', 1) >= stored.get('schemaVersion', 1);
}

// A clock that is ahead would win every conflict. 300000 is `MAX_CLOCK_SKEW_MS`.
function isWithinClockSkew(record, instant) {
  return record.updatedAt <= instant + 300000;
}

// Only the creator of a record changes it. A stored record that is dated in the future stays editable.
function canReplaceRecord(record, stored) {
  return stored.createdBy == request.auth.uid && isCurrentVersion(record, stored) && keepsSchemaVersion(record, stored)
    && (isWithinClockSkew(record, request.time.toMillis()) || isWithinClockSkew(record, stored.updatedAt));
}

function isSyncWrite(recordId) {
  let record = request.resource.data;
  return isOwnRecord(record, recordId)
    && (resource == null ? isWithinClockSkew(record, request.time.toMillis()) : canReplaceRecord(record, resource.data));
}

// A phone learns the server's time by writing this document and reading it back.
match /users/{userId}/serverTime/latest {
  allow get: if isUser(userId);
  allow create, update: if isUser(userId) && request.resource.data == {'syncedAt': request.time};
}
