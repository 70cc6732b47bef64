import {
  createCapture,
  deriveCaptureId,
  derivePreviousRunId,
  deriveSenderDecisionId,
  isIgnoredCapture,
  type Alert,
  type AlertContext,
} from '@safi/core/capture';

import type { ServerServices } from '../serverServices';
import { createRecordIfAbsent, getRecord } from '../shared/serverRecords';
import type { IntakeOutcome } from './intakeOutcomes';

/** Stores the capture of `alert`, unless it is no transaction, its sender is muted, or the user already has it in any state. */
export async function captureAlert(
  { database, getNow }: ServerServices,
  userId: string,
  alert: Alert,
  context: AlertContext,
): Promise<IntakeOutcome> {
  const now = getNow();
  const result = createCapture({ ...alert, receivedAt: Math.min(alert.receivedAt, now) }, context);
  if (!result.isKept) return result.reason === 'tooLong' ? 'textTooLong' : 'ignored';

  const decisionKey = { id: deriveSenderDecisionId(userId, result.capture.sender) };
  const decision = await getRecord(database, 'senderDecisions', decisionKey, userId);
  const profile = { id: userId, country: context.country };
  if (isIgnoredCapture({ profile, wallets: [], senderDecisions: decision ? [decision] : [] }, result.capture))
    return 'senderIgnored';

  const previousRunId = derivePreviousRunId(alert);
  if (previousRunId && (await getRecord(database, 'captures', { id: previousRunId }, userId))) return 'redelivered';

  // The id uses the unclamped `receivedAt`, so that a retry from a phone with a fast clock is a redelivery.
  const record = {
    ...result.capture,
    id: deriveCaptureId(alert),
  };
  const change = { collection: 'captures', record, isGenerated: true } as const;
  const isCreated = await createRecordIfAbsent(database, change, { userId, now });
  if (!isCreated) return 'redelivered';
  if (record.state === 'informational') return 'informational';
  return record.state === 'failed' ? 'unreadable' : 'captured';
}
