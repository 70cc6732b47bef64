// Pro is needed only to start using a paid feature, so a lapsed account still reads and edits what it has.

function isActivePro(entitlement) {
  return entitlement.plan == 'pro' && entitlement.get('proExpiresAt', 0) > request.time.toMillis();
}

function hasPro(userId) {
  let entitlementPath = /databases/$(database)/documents/entitlements/$(userId);
  return exists(entitlementPath) && isActivePro(get(entitlementPath).data);
}

// The owner's Pro covers the members of a shared ledger.
function hasProInLedger(ledgerId) {
  return hasPro(request.auth.uid) || hasPro(getLedger(ledgerId).ownerId);
}

function isAssetWallet(wallet) {
  return wallet.type in ['gold', 'silver', 'shares', 'fund'];
}

function addsAssetWallet() {
  return isAssetWallet(request.resource.data) && (resource == null || !isAssetWallet(resource.data));
}

function addsField(field) {
  return field in request.resource.data && (resource == null || !(field in resource.data));
}

function addsProFeature(collection) {
  return (collection == 'wallets' && addsAssetWallet())
    || (collection == 'transactions' && (addsField('receiptPath') || addsField('tripId')));
}

// Joining two transactions moves a receipt that was added under Pro. A missing source fails the lookup.
function onlyMovesReceipt(ledgerId, record) {
  let source = get(/databases/$(database)/documents/ledgers/$(ledgerId)/transactions/$(record.receiptSourceId)).data;
  return source.receiptPath == record.receiptPath && !addsField('tripId');
}
