import type { Instant } from '@safi/core/calendar';
import type { AccountData, RecordChange } from '@safi/core/records';

import { useDiscardGuard } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useServices } from '@/services/services';
import { useUndoableCommit } from '../undo/useUndoableCommit';

/** Commits with Undo, then closes the form. `message` defaults to "Saved". */
type FormCommit = (planChanges: (data: AccountData, now: Instant) => RecordChange[], message?: string) => Promise<void>;

export function useFormCommit(onClose: () => void): FormCommit {
  const { t } = useTranslation();
  const { clock } = useServices();
  const commitWithUndo = useUndoableCommit();
  return async (planChanges, message = t('common.states.saved')) => {
    await commitWithUndo((data) => planChanges(data, clock.getNow()), message);
    onClose();
  };
}

/** `useFormCommit` for a whole screen, which also asks before it discards edits while `isDirty`. */
export function useScreenCommit(isDirty: boolean): FormCommit {
  const navigation = useAppNavigation();
  const { disableGuard } = useDiscardGuard(isDirty);
  return useFormCommit(() => {
    disableGuard();
    navigation.goBack();
  });
}
