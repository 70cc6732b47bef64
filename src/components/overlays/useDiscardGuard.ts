import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useTranslation, type Translator } from '@/i18n';
import { requestConfirmation } from './confirmationStore';

export function confirmDiscard(t: Translator): Promise<boolean> {
  return requestConfirmation({
    title: t('common.discardChanges.title'),
    message: t('common.discardChanges.message'),
    confirmLabel: t('common.actions.discard'),
    cancelLabel: t('common.discardChanges.keepEditing'),
    isDestructive: true,
  });
}

/** Asks before the screen closes while `hasUnsavedChanges`. After a save, call `disableGuard` and then navigate. */
export function useDiscardGuard(hasUnsavedChanges: boolean): { disableGuard: () => void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDisabled = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isDisabled.current) return navigation.dispatch(data.action);
    void confirmDiscard(t).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  return {
    disableGuard: () => {
      isDisabled.current = true;
    },
  };
}
