import { listPaymentWallets } from '@safi/core/ledger';
import {
  findRule,
  planLinkRuleOrigin,
  planSaveRule,
  proposeRuleFromHistory,
  toRuleInput,
  type RuleInput,
} from '@safi/core/plans';
import { findInPartitions } from '@safi/core/records';
import { useState, type ReactNode } from 'react';

import { Button, Screen, showToast, useDiscardGuard, useZodForm } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/services';
import { useToday } from '@/session';
import { NoWalletScreen } from '@/shared';
import { useAccountData, useRecordStore } from '@/storage';
import { BankFields } from '../form/BankFields';
import { OverlapNotice } from '../form/OverlapNotice';
import { createRuleFormSchema, getBlankRuleValues, toRuleValues, type RuleFormValues } from '../form/ruleForm';
import { RulePreview } from '../form/RulePreview';
import { ScheduleFields } from '../form/ScheduleFields';
import { TemplateFields } from '../form/TemplateFields';

function RuleEditor({ route, navigation }: ScreenProps<'RuleForm'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { clock, idGenerator } = useServices();
  const { commitChanges } = useRecordStore();
  const data = useAccountData();
  const today = useToday();
  const transactionId = route.params?.transactionId;
  const rule = findRule(data, route.params?.ruleId);

  const [ruleId] = useState(() => rule?.id ?? idGenerator.createId());
  const [initial] = useState(() => {
    if (rule) return toRuleInput(data, rule, today);
    const origin = transactionId === undefined ? undefined : findInPartitions(data.transactions, transactionId);
    return origin && proposeRuleFromHistory(data, origin, today);
  });
  const form = useZodForm(
    ({ currency }: RuleFormValues) => createRuleFormSchema(currency, today, initial),
    initial ? toRuleValues(initial) : getBlankRuleValues(data),
  );
  const { disableGuard } = useDiscardGuard(form.formState.isDirty);

  async function saveRule(input: RuleInput): Promise<void> {
    await commitChanges((latestData) => [
      ...planSaveRule(latestData, ruleId, input, clock.getNow()),
      ...(transactionId === undefined ? [] : planLinkRuleOrigin(latestData, ruleId, transactionId)),
    ]);
    disableGuard();
    navigation.goBack();
    showToast({
      message: rule ? t('common.states.saved') : t('recurring.form.created', { date: formatDate(input.nextDate) }),
    });
  }

  return (
    <Screen
      title={t(rule ? 'recurring.form.editTitle' : 'recurring.form.newTitle')}
      footer={<Button label={t('common.actions.save')} onPress={form.handleSubmit(saveRule)} />}
    >
      <RulePreview form={form} />
      <TemplateFields form={form} isBlank={!initial} />
      <OverlapNotice form={form} ruleId={ruleId} />
      <ScheduleFields form={form} initial={initial} />
      <BankFields form={form} />
    </Screen>
  );
}

export function RuleFormScreen(props: ScreenProps<'RuleForm'>): ReactNode {
  const { t } = useTranslation();
  const data = useAccountData();
  const isNewRule = props.route.params?.ruleId === undefined;
  if (isNewRule && listPaymentWallets(data).length === 0)
    return <NoWalletScreen title={t('recurring.form.newTitle')} />;
  return <RuleEditor {...props} />;
}
