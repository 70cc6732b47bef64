import type { CommitStep, ImportPreview } from '@safi/core/capture';

import { waitForRender } from '@/components/waitForRender';
import { reportError } from '@/diagnostics';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { createAccountStore } from '@/session';
import type { IngestContext } from '../ingestion/ingestAlerts';
import { unfinishedSetupSource } from './setupSource';

interface SetupJob {
  status: 'idle' | 'running' | 'failed' | 'done';
  steps: readonly CommitStep[];
  completedCount: number;
  textCount: number;
  /** The account is new and catches no texts yet. */
  leadsToCaptureSetup: boolean;
  /** The user left onboarding to import a statement, and has not confirmed its summary yet. */
  isAwaitingStatement: boolean;
  /** The unstored statement that an import passes to the summary. It is too large for a route parameter. */
  statement: ImportPreview | undefined;
}

/** The job outlives its screen: the first commit of a new account replaces onboarding with the app. */
export const useSetupJob = createAccountStore<SetupJob>(() => ({
  status: 'idle',
  steps: [],
  completedCount: 0,
  textCount: 0,
  leadsToCaptureSetup: false,
  isAwaitingStatement: false,
  statement: undefined,
}));

/** Makes the app open on the import after onboarding, and each import lead to the summary. */
export function setAwaitingStatement(isAwaitingStatement: boolean): void {
  useSetupJob.setState({ isAwaitingStatement });
}

/** Returns the route on which the app opens after onboarding. */
export function getFirstRouteName(): 'Import' | 'SetupProgress' | 'CaptureSetup' {
  const { status, isAwaitingStatement } = useSetupJob.getState();
  if (isAwaitingStatement) return 'Import';
  return status === 'idle' ? 'CaptureSetup' : 'SetupProgress';
}

/** Commits the remaining steps. A failure sets the status, and a second call continues from there. */
export async function runSetupJob({ store, clock }: IngestContext, storage: KeyValueStorage): Promise<void> {
  const { steps, completedCount } = useSetupJob.getState();
  useSetupJob.setState({ status: 'running' });
  try {
    for (const [index, planStep] of steps.slice(completedCount).entries()) {
      await waitForRender();
      await store.commitPersonalChanges((data) => planStep(data, clock.getNow()));
      if (store.isClosed()) return;
      useSetupJob.setState({ completedCount: completedCount + index + 1 });
    }
    await unfinishedSetupSource.updateValue(storage, store.userId, () => null);
    useSetupJob.setState({ isAwaitingStatement: false, statement: undefined, status: 'done', steps: [] });
  } catch (error) {
    reportError('runSetupJob', error);
    if (!store.isClosed()) useSetupJob.setState({ status: 'failed' });
  }
}
