import { trimmedNameSchema } from '@safi/core/api';
import { MAX_NAME_LENGTH, type Profile } from '@safi/core/records';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button, Sheet, TextField, useAsyncHandler, useZodForm } from '@/components';
import { useSaveProfile } from '@/features/account';
import { useTranslation } from '@/i18n';
import { ProfileCard } from './ProfileCard';

const nameFormSchema = z.object({ displayName: trimmedNameSchema });

export function NameSheet({ profile, onClose }: { profile: Profile; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const saveProfile = useSaveProfile();
  const form = useZodForm(nameFormSchema, { displayName: profile.displayName });
  const typedName = useWatch({ control: form.control, name: 'displayName' });
  const { isPending, runHandler: submitForm } = useAsyncHandler(
    form.handleSubmit((changes) => saveProfile(changes).then(onClose)),
  );

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('settings.profile.title')}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label={t('common.actions.save')} isBusy={isPending} onPress={submitForm} />}
    >
      <ProfileCard displayName={typedName.trim()} email={profile.email} />
      <TextField
        control={form.control}
        name="displayName"
        label={t('settings.profile.name')}
        autoCapitalize="words"
        autoComplete="name"
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
