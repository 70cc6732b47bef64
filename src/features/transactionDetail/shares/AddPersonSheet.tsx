import { isSameName } from '@safi/core/transactions';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Chip, Sheet, TextField, useZodForm } from '@/components';
import { useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { createPersonSchema } from './shareForm';

const MAX_SUGGESTION_COUNT = 8;

interface AddPersonSheetProps {
  takenNames: readonly string[];
  onAdd: (name: string) => void;
  onClose: () => void;
}

/** Takes a typed name, or one from the user's debts. */
export function AddPersonSheet({ takenNames, onAdd, onClose }: AddPersonSheetProps): ReactNode {
  const { t } = useTranslation();
  const { debts } = useAccountData();
  const { control, formState, handleSubmit } = useZodForm(createPersonSchema(takenNames), { name: '' });
  const knownNames = [...debts].sort((first, second) => second.createdAt - first.createdAt).map(({ name }) => name);
  const suggestedNames = [...new Set(knownNames)]
    .filter((name) => !takenNames.some((takenName) => isSameName(takenName, name)))
    .slice(0, MAX_SUGGESTION_COUNT);

  function addPerson({ name }: { name: string }): void {
    onAdd(name);
    onClose();
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('shares.addPerson')}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label={t('shares.add')} onPress={handleSubmit(addPerson)} />}
    >
      <TextField
        control={control}
        name="name"
        label={t('shares.name')}
        hint={t('shares.nameHint')}
        autoCapitalize="words"
        autoFocus
        onSubmitEditing={handleSubmit(addPerson)}
      />
      {suggestedNames.length > 0 && (
        <View className="flex-row flex-wrap gap-x-2">
          {suggestedNames.map((name) => (
            <Chip key={name} label={name} onPress={() => addPerson({ name })} />
          ))}
        </View>
      )}
    </Sheet>
  );
}
