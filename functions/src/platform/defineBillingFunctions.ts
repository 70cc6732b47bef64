import { onRequest } from 'firebase-functions/https';
import type { GlobalOptions } from 'firebase-functions/options';
import { onMessagePublished } from 'firebase-functions/pubsub';
import { onSchedule } from 'firebase-functions/scheduler';

import { handleStoreNotification, type NotificationOutcome } from '../billing/handleStoreNotification';
import { recheckPurchases } from '../billing/recheckPurchases';
import type { ServerServices } from '../serverServices';

const PLAY_TOPIC = 'play-billing';
const RECHECK_TIMEOUT_SECONDS = 540;
const STATUS_BY_OUTCOME: Record<NotificationOutcome, number> = { handled: 200, invalid: 400, failed: 500 };

export function defineBillingFunctions(
  services: ServerServices,
  secrets: Record<string, GlobalOptions['secrets']>,
): Record<string, unknown> {
  return {
    receiveAppStoreNotification: onRequest(
      { invoker: 'public', secrets: secrets.receiveAppStoreNotification ?? [] },
      async (request, response) => {
        response.sendStatus(STATUS_BY_OUTCOME[await handleStoreNotification(services, 'appStore', request.body)]);
      },
    ),
    receivePlayNotification: onMessagePublished<unknown>(
      { topic: PLAY_TOPIC, retry: true, secrets: secrets.receivePlayNotification ?? [] },
      async ({ data }) => {
        const outcome = await handleStoreNotification(services, 'playStore', data.message.json);
        if (outcome === 'failed') throw new Error('handleStoreNotification failed; Pub/Sub redelivers the message');
      },
    ),
    recheckPurchases: onSchedule(
      { schedule: 'every 6 hours', timeoutSeconds: RECHECK_TIMEOUT_SECONDS, secrets: secrets.recheckPurchases ?? [] },
      () => recheckPurchases(services),
    ),
  };
}
