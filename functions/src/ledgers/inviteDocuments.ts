import { z } from 'zod';

import type { DocumentData } from '../shared/database';

export const INVITES_PATH = 'invites';

/** No client reads an invite. Its `id` is the hash of its code, and the code itself is stored nowhere. */
export const inviteSchema = z.object({
  id: z.string(),
  ledgerId: z.string(),
  email: z.string().optional(),
  createdAt: z.number(),
  expiresAt: z.number(),
  acceptedBy: z.string().optional(),
  /** The members who were removed while the invite was open. */
  refusedUserIds: z.array(z.string()).optional(),
});
export type Invite = z.infer<typeof inviteSchema>;

export function getInvitePath(inviteId: string): string {
  return `${INVITES_PATH}/${inviteId}`;
}

/** A TTL policy in firestore.indexes.json deletes the document after `deleteAt`. */
export function buildInviteDocument(invite: Invite): DocumentData {
  return { ...invite, deleteAt: new Date(invite.expiresAt) };
}
