import { hashSecret } from '@safi/core/api';

import type { Database } from '../shared/database';
import { listValidDocuments } from '../shared/listValidDocuments';
import { getRecord } from '../shared/serverRecords';
import { buildInviteDocument, getInvitePath, INVITES_PATH, inviteSchema } from './inviteDocuments';
import { getJoinedLedgersPath } from './membership';

export function hashEmail(email: string): string {
  return hashSecret(email.toLowerCase());
}

/** A member can have been invited at another address than that of their account. */
async function listEmailHashes(database: Database, ledgerId: string, memberId: string): Promise<unknown[]> {
  const [profile, membership] = await Promise.all([
    getRecord(database, 'users', { id: memberId }, memberId),
    database.getDocument(`${getJoinedLedgersPath(memberId)}/${ledgerId}`),
  ]);
  return [profile?.email && hashEmail(profile.email), membership?.invitedEmailHash];
}

/** Deletes the open invites that were sent to the member. Any other may have reached them too, so it refuses them. */
export async function withdrawInvites(database: Database, ledgerId: string, memberId: string): Promise<void> {
  const emailHashes = await listEmailHashes(database, ledgerId, memberId);
  const filter = { field: 'ledgerId', operator: '==', value: ledgerId } as const;
  for (const { id } of await listValidDocuments(database, inviteSchema, INVITES_PATH, filter)) {
    await database.runTransaction(async (transaction) => {
      const path = getInvitePath(id);
      const invite = inviteSchema.optional().parse(await transaction.getDocument(path));
      if (!invite || invite.acceptedBy !== undefined) return;
      if (invite.email && emailHashes.includes(hashEmail(invite.email))) return transaction.deleteDocument(path);
      const refusedUserIds = [...new Set([...(invite.refusedUserIds ?? []), memberId])];
      transaction.setDocument(path, buildInviteDocument({ ...invite, refusedUserIds }));
    });
  }
}
