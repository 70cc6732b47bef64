import type { Backup, RestorePlan } from '@safi/core/backup';
import { getLocalizedCurrencyName } from '@safi/core/reference';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Images from 'lucide-react-native/icons/images';
import { Fragment, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button, ItemRow, Notice, RowGroup, SectionHeader, SelectionMark, Sheet, SwitchRow, Text } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { PagedRowGroup } from '@/shared';
import { useAccountData } from '@/storage';
import { useRestore } from '../hooks/useRestore';
import { RestoreEntryRow } from './RestoreEntryRow';

interface RestoreSheetProps {
  backup: Backup;
  plan: RestorePlan;
  onClose: () => void;
}

const MODES = ['merge', 'replace'] as const;

function RestoreNotices({ plan: { counts, isOtherAccount, otherCurrency } }: { plan: RestorePlan }): ReactNode {
  const { t, language } = useTranslation();
  return (
    <>
      {isOtherAccount && <Notice message={t('backup.restore.otherAccount')} />}
      {counts.needsPro > 0 && <Notice tint="amber" message={t('backup.restore.needsPro')} />}
      {counts.noLedger > 0 && (
        <Notice tint="amber" message={t('backup.restore.noLedger', { count: counts.noLedger })} />
      )}
      {otherCurrency !== undefined && (
        <Notice
          tint="amber"
          message={t('backup.restore.otherCurrency', { currency: getLocalizedCurrencyName(otherCurrency, language) })}
        />
      )}
    </>
  );
}

export function RestoreSheet({ backup, plan: defaultPlan, onClose }: RestoreSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatInstant } = useFormatter();
  const { options, plan, sections, changeOptions, confirmRestore } = useRestore(backup, defaultPlan, onClose);
  const hasSharedLedger = useAccountData().ledgers.some(({ isShared }) => isShared);
  const photoCount = plan?.photos.length ?? 0;
  const isUnchanged = plan !== undefined && sections.length === 0 && photoCount === 0;

  const footer = isUnchanged ? (
    <Button variant="tonal" label={t('common.actions.done')} onPress={onClose} />
  ) : (
    <Button label={t('backup.restore.confirm')} isDisabled={!plan} onPress={confirmRestore} />
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('backup.restore.previewTitle')}
      subtitle={t('backup.restore.createdAt', { time: formatInstant(backup.createdAt) })}
      footer={footer}
    >
      <RowGroup>
        {MODES.map((mode) => (
          <ItemRow
            key={mode}
            role="radio"
            aria-checked={mode === options.mode}
            leading={<SelectionMark isSelected={mode === options.mode} />}
            title={t(`backup.restore.modes.${mode}.title`)}
            subtitle={t(`backup.restore.modes.${mode}.hint`)}
            onPress={() => changeOptions({ mode })}
          />
        ))}
      </RowGroup>
      {options.mode === 'merge' && defaultPlan.counts.deletedSince > 0 && (
        <RowGroup>
          <SwitchRow
            title={t('backup.restore.deletedTitle')}
            subtitle={t('backup.restore.deletedHint')}
            value={options.restoresDeleted}
            onChange={(restoresDeleted) => changeOptions({ restoresDeleted })}
          />
        </RowGroup>
      )}
      {plan ? (
        <RestoreNotices plan={plan} />
      ) : (
        <ActivityIndicator className="py-10" accessibilityLabel={t('backup.restore.comparing')} />
      )}
      {isUnchanged && <Notice icon={CircleCheck} message={t(`backup.restore.modes.${options.mode}.unchanged`)} />}
      {sections.map(({ kind, transactionCount, entries }) => (
        <Fragment key={kind}>
          <SectionHeader
            title={t(`backup.restore.sections.${kind === 'removed' && options.mode === 'merge' ? 'superseded' : kind}`)}
            trailing={
              transactionCount > 0 && (
                <Text variant="caption">{t('backup.restore.transactionCount', { count: transactionCount })}</Text>
              )
            }
          />
          <PagedRowGroup items={entries} renderItem={(entry) => <RestoreEntryRow key={entry.id} entry={entry} />} />
        </Fragment>
      ))}
      {photoCount > 0 && (
        <RowGroup>
          <ItemRow icon={Images} tint="purple" title={t('backup.restore.photos')} value={formatCount(photoCount)} />
        </RowGroup>
      )}
      {options.mode === 'replace' && hasSharedLedger && (
        <Text variant="caption">{t('backup.restore.sharedLedgers')}</Text>
      )}
    </Sheet>
  );
}
