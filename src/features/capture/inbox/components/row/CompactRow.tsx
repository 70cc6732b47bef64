import { createsTransaction } from '@safi/core/capture';
import { getLedgerAmount } from '@safi/core/ledger';
import type { Draft, Transaction } from '@safi/core/records';
import { getCategory } from '@safi/core/reference';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { IconCircle, joinClasses, QuotedLine, Text, Touchable, useIsStacked } from '@/components';
import { useNearbyAtmsAction } from '@/features/places';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/session';
import { usePersonalAccountData } from '@/storage';
import { useCategoryAction } from '../../hooks/useCategoryAction';
import { usePreviewLabels } from '../../hooks/usePreviewLabels';
import { getReviewStatus } from '../../reviewStatus';
import type { CardSectionProps } from '../card/cardProps';
import { ConfidenceMark } from './ConfidenceMark';
import { CountedAmount } from './CountedAmount';
import { RowLink } from './RowLink';

interface CompactRowProps extends CardSectionProps {
  transaction: Draft<Transaction>;
  onOpen: () => void;
}

/** Content that the row's own button represents, to touches and to screen readers. */
function Inert({ className, children }: PropsWithChildren<{ className?: string }>): ReactNode {
  return (
    <View aria-hidden pointerEvents="none" className={className}>
      {children}
    </View>
  );
}

/** The row's button lies behind the content, because a screen reader cannot reach a button inside another. */
export function CompactRow({ capture, review, transaction, onOpen }: CompactRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatDetails, formatMoney, formatName, formatPercent } = useFormatter();
  const data = usePersonalAccountData();
  const { ledger } = data;
  const isStacked = useIsStacked();
  const { title, icon, tint, description, walletName } = usePreviewLabels(transaction);
  const categoryAction = useCategoryAction(capture.id, review);
  const atmsAction = useNearbyAtmsAction(capture.parsed);
  const today = useToday();
  const lineClasses = isStacked ? 'items-start' : 'flex-row items-center gap-2';
  const growClasses = isStacked ? 'self-stretch' : 'flex-1';

  const category = formatName(getCategory(data, transaction.categoryId));
  const link = categoryAction
    ? { ...categoryAction, label: category, accessibilityLabel: t('inbox.category.change', { category }) }
    : atmsAction;
  const day = transaction.localDate !== today && formatDay(transaction.localDate, 'short');
  const matchLabel = !createsTransaction(review.match) && t('inbox.toast.merged');
  const statedAmount = formatMoney(transaction.amountMinor, transaction.currency);
  const countedMinor =
    transaction.currency === ledger.currency ? undefined : getLedgerAmount(transaction, ledger.currency);
  const isConverted = countedMinor !== undefined;
  const details = formatDetails(
    isConverted && statedAmount,
    !link && description,
    matchLabel,
    day,
    atmsAction ? review.wallet?.name : walletName,
  );
  const accessibilityLabel = formatDetails(
    title,
    isConverted ? formatMoney(countedMinor, ledger.currency) : statedAmount,
    details,
    t(getReviewStatus(review).labelKey),
    formatPercent(review.confidence),
  );

  return (
    <View className="flex-row items-center gap-3 px-3.5 py-2.5">
      <Touchable
        accessibilityLabel={accessibilityLabel}
        aria-expanded={false}
        className="absolute inset-0 active:bg-tonal"
        onPress={onOpen}
      />
      <Inert>
        <IconCircle icon={icon} tint={tint} />
      </Inert>
      <View pointerEvents="box-none" className="flex-1">
        <Inert className={lineClasses}>
          <Text variant="bodyStrong" numberOfLines={isStacked ? undefined : 1} className={growClasses}>
            {title}
          </Text>
          <CountedAmount transaction={transaction} />
        </Inert>
        <View pointerEvents="box-none" className={lineClasses}>
          <View pointerEvents="box-none" className={joinClasses('flex-row items-center gap-1.5', growClasses)}>
            {link && <RowLink {...link} />}
            <Inert className="flex-1">
              <Text variant="caption" numberOfLines={1}>
                {details}
              </Text>
            </Inert>
          </View>
          <Inert>
            <ConfidenceMark review={review} />
          </Inert>
        </View>
        <Inert>
          <QuotedLine text={capture.rawText} />
        </Inert>
      </View>
    </View>
  );
}
