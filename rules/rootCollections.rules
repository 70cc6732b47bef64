// Firestore denies whatever no block allows: the deletion of a record, and every other collection.

match /users/{userId} {
  allow get: if isUser(userId);
  allow list: if isUser(resource.data.id);
  allow create, update: if isUser(userId) && isSyncWrite(userId) && isValidUsers(request.resource.data);
}

function isUnsharedLedger(ledger) {
  return ledger.ownerId == request.auth.uid && ledger.memberIds == [request.auth.uid] && !ledger.isShared;
}

function changesServerField(ledger, stored) {
  return ledger.diff(stored).affectedKeys().hasAny(['ownerId', 'memberIds', 'memberNames', 'isShared', 'deleted']);
}

// Only the server creates or deletes a shared ledger, or changes who belongs to one.
match /ledgers/{ledgerId} {
  allow get: if isPersonalLedger(ledgerId);
  allow read: if request.auth.uid in resource.data.memberIds;
  allow create: if isPersonalLedger(ledgerId) && isUnsharedLedger(request.resource.data)
    && isSyncWrite(ledgerId) && isValidLedgers(request.resource.data);
  allow update: if isUser(resource.data.ownerId) && !changesServerField(request.resource.data, resource.data)
    && isSyncWrite(ledgerId) && isValidLedgers(request.resource.data);
}

match /bankPatterns/{patternId} {
  allow read: if request.auth != null;
}

// An empty document whose id is a hash of a deleted user id. That user can no longer sign in to read it.
match /deletedAccounts/{tombstoneId} {
  allow get: if true;
}
