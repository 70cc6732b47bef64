// The generated match block of each `user` or `ledger` collection calls one of these functions.

function canWriteUserRecord(userId, recordId, requiresPro) {
  let needsPro = requiresPro && resource == null;
  return isUser(userId) && isSyncWrite(recordId) && (!needsPro || hasPro(userId));
}

// Members write transactions and observations, and the owner writes every collection.
function canWriteLedgerRecord(ledgerId, collection, recordId, requiresPro) {
  let needsPro = (requiresPro && resource == null) || addsProFeature(collection);
  return (collection in ['transactions', 'observations'] ? isLedgerMember(ledgerId) : isLedgerOwner(ledgerId))
    && request.resource.data.ledgerId == ledgerId
    && isSyncWrite(recordId)
    && (!needsPro || hasProInLedger(ledgerId) || onlyMovesReceipt(ledgerId, request.resource.data));
}
