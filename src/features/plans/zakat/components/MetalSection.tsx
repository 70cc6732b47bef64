import { isLedgerOwner } from '@safi/core/ledger';
import { getGradeKey, PURE_GOLD_KARAT, type MetalGrade, type MetalLine } from '@safi/core/wallets';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { ActionMenu, AmountText, ItemRow, RowGroup, SectionHeader, WALLET_ICONS } from '@/components';
import { useFormatQuantity } from '@/features/wallets';
import { useFormatter, useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { useFormatGrade } from '../useFormatGrade';
import { WeightSheet, type EditedMetal } from './WeightSheet';

const COMMON_GRADES: readonly MetalGrade[] = [
  ...[24, 22, 21, 18, 14].map((karat) => ({ metal: 'gold' as const, karat })),
  { metal: 'silver', karat: PURE_GOLD_KARAT },
];

export function MetalSection({ lines }: { lines: readonly MetalLine[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDetails } = useFormatter();
  const formatGrade = useFormatGrade();
  const formatQuantity = useFormatQuantity();
  const data = useAccountData();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [editedMetal, setEditedMetal] = useState<EditedMetal>();
  const isOwner = isLedgerOwner(data);
  if (!isOwner && lines.length === 0) return null;

  const gradeActions = COMMON_GRADES.map((grade) => ({
    ...WALLET_ICONS[grade.metal],
    label: formatGrade(grade),
    onPress: () => setEditedMetal(lines.find((line) => getGradeKey(line) === getGradeKey(grade)) ?? grade),
  }));

  return (
    <>
      <SectionHeader title={t('zakat.sections.metals')} />
      <RowGroup>
        {lines.map((line) => (
          <ItemRow
            key={getGradeKey(line)}
            {...WALLET_ICONS[line.metal]}
            title={formatGrade(line)}
            subtitle={formatDetails(
              formatQuantity({ type: line.metal, units: line.grams }),
              t(line.isOverridden ? 'zakat.overridden' : 'zakat.lines.cash.source'),
            )}
            value={line.missingRates.length > 0 ? t('rates.noPrice') : undefined}
            trailing={
              line.missingRates.length === 0 && (
                <AmountText amountMinor={line.amountMinor} currency={data.ledger.currency} />
              )
            }
            hasChevron={isOwner}
            onPress={isOwner ? () => setEditedMetal(line) : undefined}
          />
        ))}
        {isOwner && (
          <ItemRow
            icon={Plus}
            tint="blue"
            titleColor="link"
            title={t('zakat.metals.add')}
            onPress={() => setIsMenuOpen(true)}
          />
        )}
      </RowGroup>
      <ActionMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('zakat.metals.add')}
        actions={gradeActions}
      />
      {editedMetal && <WeightSheet metal={editedMetal} onClose={() => setEditedMetal(undefined)} />}
    </>
  );
}
