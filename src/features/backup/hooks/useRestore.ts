import {
  summarizeRestore,
  type Backup,
  type RestoreOptions,
  type RestorePlan,
  type RestoreSummarySection,
} from '@safi/core/backup';
import { useMemo, useState } from 'react';

import { requestConfirmation, showToast } from '@/components';
import { waitForRender } from '@/components/waitForRender';
import { createAccountMediaStore } from '@/features/receipts';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useRecordStore } from '@/storage';
import { previewRestore, restoreBackup, undoRestore } from '../services/restoreBackup';

interface Restore {
  options: Required<RestoreOptions>;
  /** Undefined while it is planned for `options`. */
  plan: RestorePlan | undefined;
  sections: RestoreSummarySection[];
  changeOptions: (changedOptions: RestoreOptions) => Promise<void>;
  confirmRestore: () => Promise<void>;
}

const DEFAULT_OPTIONS: Restore['options'] = { mode: 'merge', restoresDeleted: false };

function getOptionsKey({ mode, restoresDeleted }: RestoreOptions): string {
  return `${mode} ${restoresDeleted}`;
}

/** `defaultPlan` is the preview of `backup` with the default options. */
export function useRestore(backup: Backup, defaultPlan: RestorePlan, onRestored: () => void): Restore {
  const { t } = useTranslation();
  const services = useServices();
  const store = useRecordStore();
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const [plansByKey, setPlansByKey] = useState({ [getOptionsKey(DEFAULT_OPTIONS)]: defaultPlan });
  const plan = plansByKey[getOptionsKey(options)];
  const sections = useMemo(() => summarizeRestore(plan?.effects ?? []), [plan]);

  async function changeOptions(changedOptions: RestoreOptions): Promise<void> {
    const nextOptions = { ...options, ...changedOptions };
    const key = getOptionsKey(nextOptions);
    setOptions(nextOptions);
    if (plansByKey[key]) return;
    await waitForRender();
    const nextPlan = await previewRestore(services, store, backup, nextOptions);
    setPlansByKey((plans) => ({ ...plans, [key]: nextPlan }));
  }

  async function confirmRemoval(): Promise<boolean> {
    const count = sections.find(({ kind }) => kind === 'removed')?.transactionCount ?? 0;
    if (options.mode === 'merge' || count === 0) return true;
    return requestConfirmation({
      title: t('backup.restore.removal.title'),
      message: t('backup.restore.removal.message', { count }),
      confirmLabel: t('backup.restore.removal.confirm'),
      isDestructive: true,
    });
  }

  async function confirmRestore(): Promise<void> {
    if (!(await confirmRemoval())) return;
    await waitForRender();
    const result = await restoreBackup(services, store, backup, options);
    onRestored();
    showToast({
      message: t('backup.restore.done'),
      // The account may hold a copy of a restored photo by then.
      onUndo: () =>
        undoRestore({ ...services, mediaStore: createAccountMediaStore(services, store.userId) }, store, result),
    });
  }

  return { options, plan, sections, changeOptions, confirmRestore };
}
