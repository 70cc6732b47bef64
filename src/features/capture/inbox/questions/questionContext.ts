import type { Instant } from '@safi/core/calendar';
import type { CaptureEdits, CaptureReview, InboxQuestion } from '@safi/core/capture';
import type { AccountData, Capture, RecordChange } from '@safi/core/records';

import { useFormatter, useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useServices } from '@/services/services';
import { useUndoableCommit } from '@/shared';
import { usePersonalAccountData, useRecordStore } from '@/storage';
import { useCaptureLabels } from '../../source/useCaptureLabels';
import { useDescribeMatch } from '../hooks/useDescribeMatch';
import { useSenderActions, type SenderActions } from '../hooks/useSenderActions';

/** An answer accepts the capture with `edits`, discards it, or runs `onPress`. Like questions can share the first two. */
export type Answer = { label: string; isPrimary?: boolean } & (
  { edits: CaptureEdits } | { isDiscard: true } | { onPress: () => unknown }
);

export interface Presentation {
  prompt: string;
  detail?: string;
  answers: Answer[];
}

export interface QuestionContext
  extends SenderActions, ReturnType<typeof useFormatter>, ReturnType<typeof useCaptureLabels> {
  data: AccountData;
  capture: Capture;
  review: CaptureReview;
  t: ReturnType<typeof useTranslation>['t'];
  describeMatch: ReturnType<typeof useDescribeMatch>;
  /** Commits, and shows `message` with Undo. */
  commitAnswer: (planChanges: (data: AccountData, now: Instant) => RecordChange[], message: string) => Promise<void>;
  openRoute: (route: 'CaptureEdit' | 'TeachFormat') => void;
  openWalletForm: () => Promise<void>;
}

export type QuestionOf<Kind extends InboxQuestion['kind']> = Extract<InboxQuestion, { kind: Kind }>;

export function useQuestionContext(capture: Capture, review: CaptureReview): QuestionContext {
  const { clock } = useServices();
  const navigation = useAppNavigation();
  const { setActiveLedger } = useRecordStore();
  const personalData = usePersonalAccountData();
  const commitWithUndo = useUndoableCommit('personal');

  // WalletForm writes to the active ledger, and a capture posts only to the personal one.
  async function openWalletForm(): Promise<void> {
    await setActiveLedger(personalData.ledger.id);
    navigation.navigate('WalletForm');
  }

  return {
    ...useFormatter(),
    ...useCaptureLabels(),
    ...useSenderActions(),
    data: personalData,
    capture,
    review,
    t: useTranslation().t,
    describeMatch: useDescribeMatch(),
    commitAnswer: (planChanges, message) => commitWithUndo((data) => planChanges(data, clock.getNow()), message),
    openRoute: (route) => navigation.navigate(route, { captureId: capture.id }),
    openWalletForm,
  };
}
