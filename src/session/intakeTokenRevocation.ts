import { Mutex } from 'async-mutex';

import type { DeviceServices } from '@/services/deviceServices';
import type { Services } from '@/services/services';
import { getIntakeTokenKey } from './intakeTokenKey';

/** Holds the tokens of signed-out accounts, one per line, until the server has revoked them. */
const QUEUE_KEY = 'intakeTokensToRevoke';
/** 401: the token was already invalid. */
const FINAL_HTTP_STATUSES = [200, 401];

type SecureStorage = DeviceServices['secureStorage'];

const mutex = new Mutex();

async function readQueue(secureStorage: SecureStorage): Promise<string[]> {
  return (await secureStorage.getItem(QUEUE_KEY))?.split('\n') ?? [];
}

function updateQueue(secureStorage: SecureStorage, getNextTokens: (tokens: string[]) => string[]): Promise<void> {
  return mutex.runExclusive(async () => {
    const tokens = getNextTokens(await readQueue(secureStorage));
    await (tokens.length > 0
      ? secureStorage.setItem(QUEUE_KEY, tokens.join('\n'))
      : secureStorage.removeItem(QUEUE_KEY));
  });
}

/** This phone's automation outlives the session, and would forward the next user's texts to `userId`. */
export async function queueTokenRevocation({ secureStorage }: DeviceServices, userId: string): Promise<void> {
  const token = await secureStorage.getItem(getIntakeTokenKey(userId));
  if (token) await updateQueue(secureStorage, (tokens) => [...tokens, token]);
  await secureStorage.removeItem(getIntakeTokenKey(userId));
}

/** A token stays queued until the server confirms that it is invalid. */
export async function revokeQueuedTokens({
  secureStorage,
  serverFunctions,
}: Pick<Services, 'secureStorage' | 'serverFunctions'>): Promise<void> {
  for (const token of await readQueue(secureStorage)) {
    const { status } = await serverFunctions.revokeIntakeToken(token);
    if (FINAL_HTTP_STATUSES.includes(status)) {
      await updateQueue(secureStorage, (tokens) => tokens.filter((queuedToken) => queuedToken !== token));
    }
  }
}
