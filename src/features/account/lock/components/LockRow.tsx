import type { ReactNode } from 'react';

import { showToast, SwitchRow } from '@/components';
import { useTranslation } from '@/i18n';
import { useLock } from '../hooks/useLock';
import { UNLOCK_METHOD_ICONS, useUnlockMethod } from '../hooks/useUnlockMethod';
import { isAccessGranted } from '../lockController';

/** A row for a `RowGroup`. A phone with no screen lock can turn the lock off, but not on. */
export function LockRow(): ReactNode {
  const { t } = useTranslation();
  const { authenticateUser, isEnabled, saveIsEnabled } = useLock();
  const method = useUnlockMethod();

  async function setLockEnabled(biometricLock: boolean): Promise<void> {
    const outcome = await authenticateUser({
      message: t(biometricLock ? 'lock.prompts.enable' : 'lock.prompts.disable'),
      cancelLabel: t('common.actions.cancel'),
    });
    if (outcome === 'success' || (!biometricLock && isAccessGranted(outcome))) await saveIsEnabled(biometricLock);
    else if (outcome !== 'cancelled') showToast({ message: t(`lock.errors.${outcome}`), kind: 'error' });
  }

  return (
    <SwitchRow
      icon={UNLOCK_METHOD_ICONS[method]}
      tint="green"
      title={t('lock.setting')}
      subtitle={t(`lock.methods.${method}`)}
      value={isEnabled}
      onChange={setLockEnabled}
    />
  );
}
