import { deriveInviteCode, findMemberName, INVITE_LIFETIME_DAY_COUNT } from '@safi/core/account';
import { ApiError, hashSecret } from '@safi/core/api';
import { DAY_MS } from '@safi/core/calendar';
import { MAX_MEMBER_COUNT } from '@safi/core/records';

import type { ServerServices } from '../serverServices';
import type { CallableHandler } from '../shared/callableHandler';
import { listValidDocuments } from '../shared/listValidDocuments';
import type { Mail } from '../shared/mailer';
import { enforceRateLimit, type RateLimit } from '../shared/rateLimit';
import { requirePro } from '../shared/requirePro';
import { buildInviteDocument, getInvitePath, INVITES_PATH, inviteSchema } from './inviteDocuments';
import { buildInviteMail } from './inviteMail';
import { requireOwnership } from './ledgerAccess';

export const INVITE_LIMIT: RateLimit = { name: 'createInvite', maxRequestCount: 20, windowMs: DAY_MS };

async function trySendMail({ mailer, logFailure }: ServerServices, mail: Mail): Promise<boolean> {
  try {
    return await mailer.sendMail(mail);
  } catch (error) {
    logFailure('sendInviteMail', error);
    return false;
  }
}

export const createInvite: CallableHandler<'createInvite'> = async (request, { userId }, services) => {
  const { ledgerId, email, language } = request;
  const { database, getNow, generateSecret } = services;
  const ledger = await requireOwnership(database, ledgerId, userId);
  await requirePro(services, userId);
  if (ledger.memberIds.length >= MAX_MEMBER_COUNT) throw new ApiError('ledgerFull');
  await enforceRateLimit(services, INVITE_LIMIT, userId);

  const code = deriveInviteCode(generateSecret());
  const createdAt = getNow();
  const expiresAt = createdAt + INVITE_LIFETIME_DAY_COUNT * DAY_MS;
  const invite = { id: hashSecret(code), ledgerId, email, createdAt, expiresAt };
  await database.setDocument(getInvitePath(invite.id), buildInviteDocument(invite));
  if (email === undefined) return { code, expiresAt, isMailSent: false };

  const ownerName = findMemberName(ledger, userId) ?? '';
  const mail = buildInviteMail({ email, code, language, ownerName, ledgerName: ledger.name });
  return { code, expiresAt, isMailSent: await trySendMail(services, mail) };
};

export const listInvites: CallableHandler<'listInvites'> = async ({ ledgerId }, { userId }, { database, getNow }) => {
  await requireOwnership(database, ledgerId, userId);
  const filter = { field: 'ledgerId', operator: '==', value: ledgerId } as const;
  const invites = await listValidDocuments(database, inviteSchema, INVITES_PATH, filter);
  return {
    invites: invites
      .filter(({ acceptedBy, expiresAt }) => acceptedBy === undefined && expiresAt > getNow())
      .sort((first, second) => second.createdAt - first.createdAt)
      .map(({ id, email, createdAt, expiresAt }) => ({ id, email, createdAt, expiresAt })),
  };
};

export const revokeInvite: CallableHandler<'revokeInvite'> = async (request, { userId }, { database }) => {
  await requireOwnership(database, request.ledgerId, userId);
  const invitePath = getInvitePath(request.inviteId);
  const invite = await database.getDocument(invitePath);
  if (invite?.ledgerId === request.ledgerId) await database.deleteRecursively(invitePath);
  return {};
};
