import type { SyncedRecord } from './schemas/fields';
import type { Wallet } from './schemas/wallet';
import { FIRST_SCHEMA_VERSION, getSchemaVersion } from './versioning/schemaVersion';

/** Version 1 kept only the last writer, so all its wallets count as created on one phone. */
const VERSION_1_DEVICE_ID = 'version1';

/** Returns the id of the phone that created `wallet`. */
export function getOriginDeviceId(wallet: SyncedRecord & Pick<Wallet, 'originDeviceId'>): string {
  const isVersion1 = getSchemaVersion(wallet) === FIRST_SCHEMA_VERSION;
  return wallet.originDeviceId ?? (isVersion1 ? VERSION_1_DEVICE_ID : wallet.deviceId);
}
