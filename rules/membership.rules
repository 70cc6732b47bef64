function isUser(userId) {
  return request.auth != null && request.auth.uid == userId;
}

// The id alone proves ownership, so a personal ledger needs no document lookup.
function isPersonalLedger(ledgerId) {
  return request.auth != null && ledgerId == 'personal_' + request.auth.uid;
}

function getLedger(ledgerId) {
  return get(/databases/$(database)/documents/ledgers/$(ledgerId)).data;
}

function isLedgerMember(ledgerId) {
  return isPersonalLedger(ledgerId) || request.auth.uid in getLedger(ledgerId).memberIds;
}

function isLedgerOwner(ledgerId) {
  return isPersonalLedger(ledgerId) || isUser(getLedger(ledgerId).ownerId);
}
