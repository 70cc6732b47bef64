import type { PreviewRow, SkippedRow, StatementSettings } from '@safi/core/capture';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Columns3 from 'lucide-react-native/icons/columns-3';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Chip, ChipRow, Notice, RowGroupItem, Screen, ScreenList } from '@/components';
import { useTranslation } from '@/i18n';
import type { ReadyResult } from '../../services/createPreviewLoader';
import { MappingSheet } from './MappingSheet';
import { PreviewActions } from './PreviewActions';
import { PreviewListRow } from './PreviewListRow';
import { PreviewNotices } from './PreviewNotices';
import { PreviewSummary } from './PreviewSummary';
import { PrintedBillNotice } from './PrintedBillNotice';

interface PreviewStageProps {
  result: ReadyResult;
  onChangeSettings: (changes: StatementSettings) => void;
}

const ROW_GROUPS = ['newRows', 'knownRows', 'skippedRows'] as const;

export function PreviewStage({ result, onChangeSettings }: PreviewStageProps): ReactNode {
  const { t } = useTranslation();
  const { preview } = result;
  const { newRows, knownRows, isPositiveDebit, target, bill } = preview;
  const groups = ROW_GROUPS.filter((group) => preview[group].length > 0);
  const [selectedGroup, setSelectedGroup] = useState(groups[0] ?? 'newRows');
  const [isMappingOpen, setIsMappingOpen] = useState(false);
  const items: readonly (PreviewRow | SkippedRow)[] = preview[selectedGroup];

  const header = (
    <View className="gap-3 pb-3">
      <PreviewSummary preview={preview} />
      {isPositiveDebit !== undefined && (
        <Button
          icon={ArrowLeftRight}
          variant="tonal"
          size="small"
          label={t('statementImport.preview.swap')}
          onPress={() => onChangeSettings({ isPositiveDebit: !isPositiveDebit })}
        />
      )}
      {newRows.length === 0 && (
        <Notice
          message={t(knownRows.length > 0 ? 'statementImport.preview.nothingNew' : 'statementImport.preview.noRows')}
        />
      )}
      {bill && <PrintedBillNotice bill={bill} currency={target.wallet.currency} />}
      <PreviewNotices preview={preview} onShowSkipped={() => setSelectedGroup('skippedRows')} />
      <ChipRow>
        {groups.map((group) => (
          <Chip
            key={group}
            label={t(`statementImport.preview.${group}`, { count: preview[group].length })}
            isSelected={group === selectedGroup}
            onPress={() => setSelectedGroup(group)}
          />
        ))}
      </ChipRow>
    </View>
  );

  return (
    <Screen
      title={t('statementImport.preview.title')}
      isScrollable={false}
      actions={
        <Chip icon={Columns3} label={t('statementImport.mapping.title')} onPress={() => setIsMappingOpen(true)} />
      }
      footer={<PreviewActions result={result} />}
    >
      {isMappingOpen && (
        <MappingSheet result={result} onApply={onChangeSettings} onClose={() => setIsMappingOpen(false)} />
      )}
      <ScreenList
        data={items}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
            <PreviewListRow item={item} currency={target.wallet.currency} />
          </RowGroupItem>
        )}
      />
    </Screen>
  );
}
