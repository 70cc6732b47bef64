import { trimmedNameSchema } from '@safi/core/api';
import { MAX_NAME_LENGTH } from '@safi/core/records';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Button, Sheet, TextField, useZodForm } from '@/components';
import { useTranslation } from '@/i18n';
import { ErrorNotice } from '../ErrorNotice';

const formSchema = z.object({ name: trimmedNameSchema });

interface RenameSheetProps {
  title: string;
  label: string;
  name: string;
  renderPreview: (typedName: string) => ReactNode;
  onSave: (name: string) => Promise<void>;
  onClose: () => void;
}

export function RenameSheet({ title, label, name, renderPreview, onSave, onClose }: RenameSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(formSchema, { name });
  const typedName = useWatch({ control: form.control, name: 'name' });
  const { mutate, isPending, error } = useMutation({ mutationFn: onSave, onSuccess: onClose });
  const submitForm = form.handleSubmit((values) => mutate(values.name));

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label={t('common.actions.save')} isBusy={isPending} onPress={submitForm} />}
    >
      {renderPreview(typedName.trim() || name)}
      <ErrorNotice error={error} />
      <TextField
        control={form.control}
        name="name"
        label={label}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
    </Sheet>
  );
}
