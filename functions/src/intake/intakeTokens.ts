import { hashSecret, intakeLocaleSchema, type IntakeLocale } from '@safi/core/api';

import type { Database } from '../shared/database';

/** One document for each user id, so storing a token revokes the previous one. */
const COLLECTION_PATH = 'intakeTokens';

export interface TokenOwner {
  userId: string;
  /** The locale that the app stated when it created the token. */
  locale?: IntakeLocale;
}

export function storeIntakeToken(database: Database, token: string, { userId, locale }: TokenOwner): Promise<void> {
  return database.setDocument(`${COLLECTION_PATH}/${userId}`, { tokenHash: hashSecret(token), locale });
}

export async function findTokenOwner(database: Database, token: string): Promise<TokenOwner | undefined> {
  const [document] = await database.listDocuments(COLLECTION_PATH, {
    field: 'tokenHash',
    operator: '==',
    value: hashSecret(token),
  });
  return document && { userId: document.id, locale: intakeLocaleSchema.optional().parse(document.data.locale) };
}

/** Does nothing once another token has replaced `token`. */
export function deleteIntakeToken(database: Database, token: string, { userId }: TokenOwner): Promise<void> {
  const path = `${COLLECTION_PATH}/${userId}`;
  return database.runTransaction(async (transaction) => {
    if ((await transaction.getDocument(path))?.tokenHash === hashSecret(token)) transaction.deleteDocument(path);
  });
}
