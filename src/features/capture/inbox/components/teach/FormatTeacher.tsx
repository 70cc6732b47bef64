import { planTeachFormat, previewFormat, type FormatSample } from '@safi/core/capture';
import type { TextSpan } from '@safi/core/language';
import type { Capture } from '@safi/core/records';
import { useMemo, useState, type ReactNode } from 'react';

import {
  Button,
  Card,
  Chip,
  ChipRow,
  FieldFrame,
  Notice,
  Screen,
  SelectInput,
  showToast,
  Text,
  useCurrencyOptions,
} from '@/components';
import { useCaptureLabels } from '@/features/capture/source/useCaptureLabels';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useServices } from '@/services/services';
import { usePersonalAccountData, useRecordStore } from '@/storage';
import { hasOverlap, listFormatTargets, toggleMerchantWord, type FormatTarget } from '../../formatTargets';
import { usePostedToast } from '../../hooks/usePostedToast';
import { commitCapturePlan } from '../../storedCaptures';
import { CaptureRow } from '../CaptureRow';
import { TargetPicker } from './TargetPicker';

const CLASSIFICATIONS = [
  { type: 'expense', direction: 'debit' },
  { type: 'income', direction: 'credit' },
  { type: 'transfer', direction: 'debit' },
  { type: 'atm', direction: 'debit' },
  { type: 'topup', direction: 'credit' },
] as const;

export function FormatTeacher({ capture }: { capture: Capture }): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const navigation = useAppNavigation();
  const store = useRecordStore();
  const showPostedToast = usePostedToast();
  const { formatOrigin } = useCaptureLabels();
  const ledgerCurrency = usePersonalAccountData().ledger.currency;
  const currencyOptions = useCurrencyOptions(ledgerCurrency);
  const targets = useMemo(() => listFormatTargets(capture.rawText, ledgerCurrency), [capture, ledgerCurrency]);
  const [amountSpan, setAmountSpan] = useState<TextSpan>();
  const [merchantSpan, setMerchantSpan] = useState<TextSpan>();
  const [currency, setCurrency] = useState(ledgerCurrency);
  const [classification, setClassification] = useState<(typeof CLASSIFICATIONS)[number]>(CLASSIFICATIONS[0]);
  const sample = amountSpan && { ...classification, amountSpan, merchantSpan, currency };
  const preview = sample && previewFormat(capture, sample);

  function selectTarget(target: FormatTarget): void {
    if (target.kind !== 'amount') return setMerchantSpan(toggleMerchantWord(merchantSpan, target, amountSpan));
    setAmountSpan(target);
    setCurrency(target.currency);
    if (hasOverlap(target, merchantSpan)) setMerchantSpan(undefined);
  }

  async function saveFormat(completeSample: FormatSample): Promise<void> {
    const posted = await commitCapturePlan(store, (data) =>
      planTeachFormat(data, capture.id, completeSample, clock.getNow()),
    );
    navigation.goBack();
    if (posted.length > 0) showPostedToast(posted);
    else showToast({ message: t('inbox.teach.saved') });
  }

  const footer = (
    <>
      <Button label={t('inbox.teach.save')} isDisabled={!preview} onPress={() => sample && saveFormat(sample)} />
      <Button
        variant="plain"
        size="small"
        label={t('inbox.card.enterManually')}
        onPress={() => navigation.replace('CaptureEdit', { captureId: capture.id })}
      />
    </>
  );

  return (
    <Screen title={t('inbox.teach.title')} footer={footer}>
      <Text variant="callout" color="secondary">
        {t('inbox.teach.message')}
      </Text>
      <Card className="gap-2.5">
        <Text variant="bodyStrong">{t(amountSpan ? 'inbox.teach.merchantStep' : 'inbox.teach.amountStep')}</Text>
        <TargetPicker
          text={capture.rawText}
          targets={targets}
          amountSpan={amountSpan}
          merchantSpan={merchantSpan}
          onSelect={selectTarget}
        />
        {preview && <CaptureRow capture={preview} subtitle={formatOrigin(capture)} tint="blue" />}
      </Card>
      {targets.every(({ kind }) => kind !== 'amount') && <Notice tint="amber" message={t('inbox.teach.noAmount')} />}
      {sample && !preview && <Notice tint="red" message={t('inbox.errors.missingAmount')} />}
      {sample && (
        <>
          <FieldFrame label={t('inbox.teach.typeStep')}>
            <ChipRow>
              {CLASSIFICATIONS.map((option) => (
                <Chip
                  key={option.type}
                  label={t(`inbox.teach.types.${option.type}`)}
                  isSelected={option === classification}
                  onPress={() => setClassification(option)}
                />
              ))}
            </ChipRow>
          </FieldFrame>
          <SelectInput
            label={t('transactions.form.currency')}
            options={currencyOptions}
            value={currency}
            onChange={setCurrency}
          />
        </>
      )}
    </Screen>
  );
}
