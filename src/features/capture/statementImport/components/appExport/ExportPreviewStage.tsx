import {
  DEFAULT_EXPORT_CHOICES,
  isUnreadableRow,
  previewAppExport,
  type ExportChoices,
  type ExportMovement,
  type SkippedRow,
} from '@safi/core/capture';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Scale from 'lucide-react-native/icons/scale';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  Button,
  Chip,
  ChipRow,
  Notice,
  requestConfirmation,
  RowGroupItem,
  Screen,
  ScreenList,
  SelectInput,
  useCurrencyOptions,
} from '@/components';
import { useTranslation } from '@/i18n';
import { usePersonalAccountData } from '@/storage';
import { useExportActions } from '../../hooks/useExportActions';
import { useImportActions } from '../../hooks/useImportActions';
import type { ExportResult } from '../../services/createExportLoader';
import type { Answers } from '../../services/readingResult';
import { MappingSheet } from '../preview/MappingSheet';
import { PreviewListRow } from '../preview/PreviewListRow';
import { AccountMappings } from './AccountMappings';
import { CategoryMappings } from './CategoryMappings';
import { ExportSummary } from './ExportSummary';
import { isDoubtfulMovement, MovementRow } from './MovementRow';

interface ExportPreviewStageProps {
  result: ExportResult;
  onAnswer: (changes: Partial<Answers>) => void;
}

const ROW_GROUPS = ['newRows', 'doubtfulRows', 'knownRows', 'skippedRows'] as const;

export function ExportPreviewStage({
  result: { appExport, table, settings },
  onAnswer,
}: ExportPreviewStageProps): ReactNode {
  const { t } = useTranslation();
  const { pickFile } = useImportActions();
  const { commitExport } = useExportActions();
  // The commit matches again on the latest records, so the preview need not follow them.
  const [data] = useState(usePersonalAccountData());
  const currencyOptions = useCurrencyOptions(data.ledger.currency);
  const [choices, setChoices] = useState(DEFAULT_EXPORT_CHOICES);
  const [selectedGroup, setSelectedGroup] = useState<(typeof ROW_GROUPS)[number]>();
  const [isMappingOpen, setIsMappingOpen] = useState(false);
  const preview = useMemo(() => previewAppExport(data, appExport, choices), [data, appExport, choices]);
  const { appId, columns, isPositiveDebit, assumedCurrency, skippedRows } = appExport;
  const doubtfulRows = useMemo(() => preview.newMovements.filter(isDoubtfulMovement), [preview]);
  const groups = { newRows: preview.newMovements, doubtfulRows, knownRows: preview.knownMovements, skippedRows };
  const items: readonly (ExportMovement | SkippedRow)[] = selectedGroup ? groups[selectedGroup] : [];
  const unreadableCount = skippedRows.filter(isUnreadableRow).length;

  function setChoice(kind: keyof ExportChoices, key: string, recordId: string): void {
    setChoices({ ...choices, [kind]: { ...choices[kind], [key]: recordId } });
  }

  async function confirmImport(): Promise<void> {
    const isConfirmed =
      doubtfulRows.length === 0 ||
      (await requestConfirmation({
        title: t('appImport.doubtful.title'),
        message: t('appImport.doubtful.message'),
        confirmLabel: t('appImport.doubtful.confirm'),
      }));
    if (isConfirmed) await commitExport(appExport, choices, preview);
    else setSelectedGroup('doubtfulRows');
  }

  const header = (
    <View className="gap-3 pb-3">
      <ExportSummary appId={appId} preview={preview} />
      {groups.newRows.length === 0 && (
        <Notice message={t(groups.knownRows.length > 0 ? 'statementImport.preview.nothingNew' : 'appImport.noRows')} />
      )}
      {doubtfulRows.length > 0 && (
        <Notice
          tint="amber"
          icon={Scale}
          title={t('appImport.doubtful.title')}
          message={t('appImport.doubtful.message')}
          action={{ label: t('statementImport.preview.show'), onPress: () => setSelectedGroup('doubtfulRows') }}
        />
      )}
      {unreadableCount > 0 && (
        <Notice
          tint="amber"
          message={t('statementImport.preview.unreadable', { count: unreadableCount })}
          action={{ label: t('statementImport.preview.show'), onPress: () => setSelectedGroup('skippedRows') }}
        />
      )}
      {assumedCurrency && (
        <SelectInput
          label={t('appImport.currency')}
          options={currencyOptions}
          value={assumedCurrency}
          onChange={(currency) => onAnswer({ currency })}
        />
      )}
      <ChipRow>
        <Chip label={t('appImport.overview')} isSelected={!selectedGroup} onPress={() => setSelectedGroup(undefined)} />
        {ROW_GROUPS.filter((group) => groups[group].length > 0).map((group) => (
          <Chip
            key={group}
            label={t(`statementImport.preview.${group}`, { count: groups[group].length })}
            isSelected={group === selectedGroup}
            onPress={() => setSelectedGroup(group)}
          />
        ))}
      </ChipRow>
      {!selectedGroup && (
        <>
          <AccountMappings accounts={preview.accounts} onChoose={(key, id) => setChoice('walletIds', key, id)} />
          <CategoryMappings categories={preview.categories} onChoose={(key, id) => setChoice('categoryIds', key, id)} />
        </>
      )}
      {selectedGroup === 'newRows' && isPositiveDebit !== undefined && (
        <Button
          icon={ArrowLeftRight}
          variant="tonal"
          size="small"
          label={t('statementImport.preview.swap')}
          onPress={() => onAnswer({ settings: { isPositiveDebit: !isPositiveDebit } })}
        />
      )}
    </View>
  );

  return (
    <Screen
      title={t('statementImport.preview.title')}
      isScrollable={false}
      actions={
        columns && (
          <Chip icon={Columns3} label={t('statementImport.mapping.title')} onPress={() => setIsMappingOpen(true)} />
        )
      }
      footer={
        groups.newRows.length > 0 ? (
          <Button label={t('appImport.add', { count: groups.newRows.length })} onPress={confirmImport} />
        ) : (
          <Button variant="tonal" label={t('statementImport.chooseAnotherFile')} onPress={pickFile} />
        )
      }
    >
      {isMappingOpen && table && columns && (
        <MappingSheet
          result={{ table, preview: { columns }, settings }}
          isRemembered={false}
          onApply={(changes) => onAnswer({ settings: changes })}
          onClose={() => setIsMappingOpen(false)}
        />
      )}
      <ScreenList
        data={items}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
            {'entry' in item ? (
              <MovementRow movement={item} ledgerCurrency={data.ledger.currency} />
            ) : (
              <PreviewListRow item={item} currency={data.ledger.currency} />
            )}
          </RowGroupItem>
        )}
      />
    </Screen>
  );
}
