import { findWallet, isLedgerOwner } from '@safi/core/ledger';
import {
  findNextOpenDate,
  findRule,
  getPaymentDate,
  getYearlyAmount,
  listPayments,
  planSetRuleStatus,
} from '@safi/core/plans';
import type { RecurringRule } from '@safi/core/records';
import Info from 'lucide-react-native/icons/info';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { AmountText, Columns, IconButton, ItemRow, Notice, RowGroup, Screen, StatTile } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/services';
import { useUndoableCommit } from '@/shared';
import { useAccountData } from '@/storage';
import { MissingSource } from '../../occurrences/components/MissingSource';
import { PaymentHistory } from '../../occurrences/components/PaymentHistory';
import { AmountHeader } from '../components/AmountHeader';
import { AmountChangeNotice } from '../components/rules/AmountChangeNotice';
import { RuleIcon } from '../components/rules/RuleIcon';
import { UpcomingOccurrences } from '../components/rules/UpcomingOccurrences';

function RuleOverview({ rule }: { rule: RecurringRule }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatDetails, formatTransfer } = useFormatter();
  const data = useAccountData();
  const { template } = rule;
  const nextDate = findNextOpenDate(data, rule);
  const getWalletName = (walletId?: string): string =>
    findWallet(data, walletId)?.name ?? t('transactions.row.otherAccount');
  const walletName = getWalletName(template.walletId);
  const caption = formatDetails(
    t(`recurring.every.${rule.frequency}`, { count: rule.interval }),
    template.kind === 'transfer' ? formatTransfer(walletName, getWalletName(template.counterpartWalletId)) : walletName,
    rule.hasVaryingAmount && t('recurring.detail.varies'),
  );

  return (
    <>
      <AmountHeader money={template} caption={caption} isIncome={template.kind === 'income'}>
        <RuleIcon template={template} size="large" />
      </AmountHeader>
      <Columns>
        <StatTile
          label={t('recurring.detail.next')}
          value={
            nextDate
              ? formatDay(getPaymentDate(data, { ...template, dueDate: nextDate }), 'short')
              : t('recurring.rules.sections.paused')
          }
        />
        <StatTile
          label={t('recurring.perYear')}
          value={
            <AmountText
              amountMinor={getYearlyAmount(template.amountMinor, rule)}
              currency={template.currency}
              size="medium"
              fraction="auto"
            />
          }
        />
      </Columns>
    </>
  );
}

export function RuleDetailScreen({ route, navigation }: ScreenProps<'RuleDetail'>): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const data = useAccountData();
  const commitWithUndo = useUndoableCommit();
  const { ruleId } = route.params;
  const rule = findRule(data, ruleId);
  if (!rule) return <MissingSource title={t('recurring.title')} />;

  const { name } = rule;
  const isOwner = isLedgerOwner(data);
  const isActive = rule.status === 'active';
  const payments = listPayments(data, { kind: 'rule', sourceId: ruleId });

  async function setStatus(status: RecurringRule['status']): Promise<void> {
    await commitWithUndo(
      (latestData) => planSetRuleStatus(latestData, ruleId, status, clock.getNow()),
      t(`recurring.detail.statusToasts.${status}`, { name }),
    );
    if (status === 'removed') navigation.goBack();
  }

  const editButton = isOwner && (
    <IconButton
      icon={Pencil}
      accessibilityLabel={t('common.actions.edit')}
      onPress={() => navigation.navigate('RuleForm', { ruleId })}
    />
  );
  const resumeAction = isOwner
    ? { label: t('recurring.detail.resume'), onPress: () => setStatus('active') }
    : undefined;

  return (
    <Screen title={name} actions={editButton}>
      <RuleOverview rule={rule} />
      {isOwner && isActive && <AmountChangeNotice rule={rule} />}
      {isActive ? (
        <UpcomingOccurrences rule={rule} />
      ) : (
        <Notice tint="amber" icon={Pause} message={t('recurring.detail.pausedMessage')} action={resumeAction} />
      )}
      {payments.length > 0 && <PaymentHistory name={name} payments={payments} />}
      {payments.length === 0 && isActive && (
        <Notice
          tint="blue"
          icon={Info}
          message={t(rule.waitsForBank ? 'recurring.detail.waitsForBank' : 'recurring.detail.noHistory')}
        />
      )}
      {isOwner && (
        <RowGroup>
          {isActive && (
            <ItemRow
              icon={Pause}
              tint="amber"
              title={t('recurring.detail.pause')}
              subtitle={t('recurring.detail.pauseHint')}
              onPress={() => setStatus('paused')}
            />
          )}
          <ItemRow
            icon={Trash2}
            tint="red"
            titleColor="danger"
            title={t('common.actions.delete')}
            subtitle={t('recurring.detail.deleteHint')}
            onPress={() => setStatus('removed')}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
