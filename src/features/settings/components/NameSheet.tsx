import { MAX_NAME_LENGTH, nameSchema } from '@safi/core/records';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { Button, Sheet, TextField, useZodForm } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useSaveProfile } from '../../account/hooks/useSaveProfile';

const nameFormSchema = z.object({ displayName: z.string().trim().pipe(nameSchema) });

export function NameSheet({ displayName, onClose }: { displayName: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const saveProfile = useSaveProfile();
  const form = useZodForm(nameFormSchema, { displayName });
  const submitForm = form.handleSubmit((changes) => saveProfile(changes).then(onClose));

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('settings.profile.title')}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label={t('common.actions.save')} onPress={submitForm} />}
    >
      <TextField
        control={form.control}
        name="displayName"
        label={t('settings.profile.name')}
        autoCapitalize="words"
        autoComplete="name"
        maxLength={MAX_NAME_LENGTH}
        autoFocus
      />
    </Sheet>
  );
}
