import { formatDecimal } from '@safi/core/money';
import {
  findShareSummary,
  getOwnShare,
  MAX_PERSON_COUNT,
  planSplitWithPeople,
  type PersonAmount,
} from '@safi/core/transactions';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { AmountField, Button, Chip, IconButton, LinkButton, RowGroup, Sheet, Text, useZodForm } from '@/components';
import { useFormatter, useTranslation } from '@/i18n';
import { useFormCommit } from '@/shared';
import { useAccountData } from '@/storage';
import type { SectionProps } from '../components/sectionProps';
import { AddPersonSheet } from './AddPersonSheet';
import {
  createShareSchema,
  listPersonAmounts,
  SHARE_MODES,
  toShareFormValues,
  type ShareFormValues,
} from './shareForm';
import { OwnShareRow, ShareRow } from './ShareRows';

export function ShareSheet({ transaction, onClose }: SectionProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDetails, formatMoney } = useFormatter();
  const commitForm = useFormCommit(onClose);
  const summary = findShareSummary(useAccountData(), transaction);
  const [isAddingPerson, setIsAddingPerson] = useState(false);
  const { control, formState, handleSubmit, setValue } = useZodForm<ShareFormValues, PersonAmount[]>(
    (values) => createShareSchema(transaction, values),
    toShareFormValues(transaction, summary?.people ?? [], t('shares.removedPerson')),
  );
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'people' });
  const [mode, personValues] = useWatch({ control, name: ['mode', 'people'] });
  const { id, amountMinor, currency, merchant } = transaction;
  const people = listPersonAmounts(transaction, { mode, people: personValues });
  const ownMinor = getOwnShare(amountMinor, people);
  const isRemoval = summary !== undefined && people.length === 0;

  /** The typed amounts start from the equal shares. */
  function selectMode(newMode: ShareFormValues['mode']): void {
    if (mode === 'equal')
      replace(people.map((person) => ({ name: person.name, amount: formatDecimal(person.amountMinor, currency) })));
    setValue('mode', newMode, { shouldDirty: true });
  }

  const saveShares = handleSubmit((validPeople) =>
    commitForm(
      (data, now) => planSplitWithPeople(data, id, validPeople, now),
      t(isRemoval ? 'shares.removed' : 'shares.saved'),
    ),
  );
  const saveLabel = t('shares.save', { amount: formatAmount(ownMinor, currency) });

  const equalRows = people.map((person, index) => (
    <ShareRow
      key={index}
      {...person}
      index={index + 1}
      title={person.name}
      subtitle={t('shares.willOwe')}
      currency={currency}
      control={
        <IconButton
          icon={X}
          variant="plain"
          color="secondary"
          accessibilityLabel={t('shares.removePerson', { name: person.name })}
          onPress={() => remove(index)}
        />
      }
    />
  ));
  const amountFields = fields.map(({ id: key, name }, index) => (
    <AmountField
      key={key}
      className="p-3.5"
      control={control}
      name={`people.${index}.amount`}
      label={name}
      labelAction={{ label: t('common.actions.remove'), onPress: () => remove(index) }}
      currency={currency}
    />
  ));

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('shares.title')}
      subtitle={formatDetails(merchant, formatMoney(amountMinor, currency))}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <Button
          label={isRemoval ? t('shares.remove') : saveLabel}
          isDisabled={people.length === 0 && !isRemoval}
          onPress={saveShares}
        />
      }
    >
      <View className="flex-row gap-2">
        {SHARE_MODES.map((value) => (
          <Chip
            key={value}
            label={t(`shares.modes.${value}`)}
            isSelected={value === mode}
            onPress={() => selectMode(value)}
          />
        ))}
      </View>
      <RowGroup>
        <OwnShareRow
          transaction={transaction}
          amountMinor={ownMinor}
          control={mode === 'equal' && people.length > 0 ? <View className="w-11" /> : undefined}
        />
        {mode === 'equal' ? equalRows : amountFields}
        {people.length < MAX_PERSON_COUNT && (
          <LinkButton
            icon={Plus}
            label={t('shares.addPerson')}
            className="mx-3.5 self-start"
            onPress={() => setIsAddingPerson(true)}
          />
        )}
      </RowGroup>
      <Text variant="caption">{t('shares.explanation')}</Text>
      {isAddingPerson && (
        <AddPersonSheet
          takenNames={people.map(({ name }) => name)}
          onAdd={(name) => append({ name, amount: '' })}
          onClose={() => setIsAddingPerson(false)}
        />
      )}
    </Sheet>
  );
}
