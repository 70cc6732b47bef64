import { findWallet } from '@safi/core/ledger';
import type { MatchAnswer, MerchantRule, RecordChange, SenderFormat } from '@safi/core/records';
import { getCategory, getCurrencyLabel } from '@safi/core/reference';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Store from 'lucide-react-native/icons/store';
import Trash2 from 'lucide-react-native/icons/trash-2';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CategoryAvatar, HighlightedText, IconButton, IconCircle, ItemRow } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useUndoableCommit } from '@/shared';
import { usePersonalAccountData } from '@/storage';
import { useCaptureLabels } from '../../source/useCaptureLabels';

function RemoveButton({ name, deletion }: { name: string; deletion: RecordChange }): ReactNode {
  const { t } = useTranslation();
  const commitWithUndo = useUndoableCommit('personal');
  return (
    <IconButton
      icon={Trash2}
      variant="plain"
      color="secondary"
      accessibilityLabel={t('inbox.rules.remove', { name })}
      onPress={() => commitWithUndo(() => [deletion], t('inbox.rules.removed', { name }))}
    />
  );
}

export function MerchantRuleRow({ rule }: { rule: MerchantRule }): ReactNode {
  const { t } = useTranslation();
  const { formatDetails, formatName } = useFormatter();
  const data = usePersonalAccountData();
  const name = rule.merchant ?? t('categories.sort.unnamedTransfers', { amount: rule.merchantKey });
  const category = rule.categoryId === undefined ? undefined : getCategory(data, rule.categoryId);
  return (
    <ItemRow
      leading={
        category ? <CategoryAvatar category={category} /> : <IconCircle icon={rule.isOwnName ? UserRound : Store} />
      }
      title={name}
      subtitle={formatDetails(
        rule.isOwnName ? t('inbox.rules.ownName') : undefined,
        rule.displayName && t('inbox.rules.name', { name: rule.displayName }),
        category && formatName(category),
        findWallet(data, rule.walletId)?.name,
      )}
      control={
        <RemoveButton name={name} deletion={{ collection: 'merchantRules', record: { ...rule, deleted: true } }} />
      }
    />
  );
}

export function MatchAnswerRow({ answer }: { answer: MatchAnswer }): ReactNode {
  const { t } = useTranslation();
  const { formatDetails } = useFormatter();
  const { kind, verdict, targetId, label: name = t('transactions.linking.answers.unnamed') } = answer;
  const data = usePersonalAccountData();
  const { recurringRules, installmentPlans, circles, goals, debts } = data;
  const plan = [...recurringRules, ...installmentPlans, ...circles, ...goals, ...debts].find(
    ({ id }) => id === targetId,
  );
  const verdictKey = verdict === 'same' ? 'same' : 'separate';
  const subtitle = plan
    ? t(`transactions.linking.answers.plan.${verdictKey}`, { name: plan.name })
    : formatDetails(
        t(`transactions.linking.answers.kinds.${kind}`),
        findWallet(data, targetId)?.name ?? t(`transactions.linking.answers.${verdictKey}`),
      );
  return (
    <ItemRow
      icon={CircleCheck}
      tint="teal"
      title={name}
      subtitle={subtitle}
      control={
        <RemoveButton name={name} deletion={{ collection: 'matchAnswers', record: { ...answer, deleted: true } }} />
      }
    />
  );
}

/** Shows each stored prefix, followed by the name of its field. */
function FormatPattern({ format }: { format: SenderFormat }): ReactNode {
  const { t } = useTranslation();
  const fields = [
    { prefix: format.amountPrefix, label: t('inbox.rules.amount') },
    { prefix: format.merchantPrefix, label: t('inbox.rules.merchant') },
  ].filter(({ prefix }) => prefix !== undefined);
  return (
    <View className="flex-row flex-wrap gap-2 px-3.5 pb-3.5">
      {fields.map(({ prefix, label }) => {
        const text = `${prefix} ${label}`.trim();
        return (
          <HighlightedText key={label} text={text} spans={[{ start: text.length - label.length, end: text.length }]} />
        );
      })}
    </View>
  );
}

export function SenderFormatRow({ format }: { format: SenderFormat }): ReactNode {
  const { t, language } = useTranslation();
  const { formatDetails } = useFormatter();
  const { formatSender } = useCaptureLabels();
  const name = formatSender(format.sender) || t('inbox.rules.pastedTexts');
  return (
    <>
      <ItemRow
        icon={MessageSquareText}
        tint="purple"
        title={name}
        subtitle={formatDetails(t(`inbox.teach.types.${format.type}`), getCurrencyLabel(format.currency, language))}
        control={
          <RemoveButton name={name} deletion={{ collection: 'senderFormats', record: { ...format, deleted: true } }} />
        }
      />
      <FormatPattern format={format} />
    </>
  );
}
