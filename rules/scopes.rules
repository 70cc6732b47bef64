// The generated match block of each `user` or `ledger` collection calls one of these functions.

function canWriteUserRecord(userId, recordId, requiresPro) {
  let needsPro = requiresPro && resource == null;
  return isUser(userId) && isSyncWrite(recordId) && (!needsPro || hasPro(userId));
}

// A member's budget has an id that ends in their own, so it never takes the id of another's.
function isMemberRecord(collection, recordId) {
  return collection in ['transactions', 'observations']
    || (collection == 'budgets' && recordId.matches('.+_' + request.auth.uid));
}

// The owner writes every collection.
function canWriteLedgerRecord(ledgerId, collection, recordId, requiresPro) {
  let needsPro = (requiresPro && resource == null) || addsProFeature(collection);
  return (isMemberRecord(collection, recordId) ? isLedgerMember(ledgerId) : isLedgerOwner(ledgerId))
    && request.resource.data.ledgerId == ledgerId
    && isSyncWrite(recordId)
    && (!needsPro || hasProInLedger(ledgerId) || onlyMovesReceipt(ledgerId, request.resource.data));
}
