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

// Only the creator of a record changes it, and `createdBy` never changes.
function isSyncWrite(recordId) {
  return isOwnRecord(request.resource.data, recordId)
    && (resource == null
      || (resource.data.createdBy == request.auth.uid && isCurrentVersion(request.resource.data, resource.data)));
}
