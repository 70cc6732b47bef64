import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { Button, Notice, PasswordField, toErrorMessage, useZodForm } from '@/components';
import { useTranslation } from '@/i18n';
import { Prompt } from './Prompt';
import { StageScreen, type StageProps } from './StageScreen';

interface PasswordStageProps extends StageProps {
  wasIncorrect: boolean;
  onSubmit: (password: string) => void;
}

const passwordSchema = z.object({ password: z.string().min(1, toErrorMessage('statementImport.password.required')) });

export function PasswordStage({ wasIncorrect, onSubmit, ...stage }: PasswordStageProps): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(passwordSchema, { password: '' });
  const submitForm = form.handleSubmit(({ password }) => onSubmit(password));
  return (
    <StageScreen
      {...stage}
      footer={<Button icon={LockOpen} label={t('statementImport.password.submit')} onPress={submitForm} />}
    >
      <Prompt title={t('statementImport.password.title')} message={t('statementImport.password.message')} />
      {wasIncorrect && <Notice tint="red" message={t('statementImport.password.incorrect')} />}
      <PasswordField
        control={form.control}
        name="password"
        label={t('statementImport.password.label')}
        hint={t('statementImport.password.hint')}
        autoComplete="off"
        autoFocus
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
      />
    </StageScreen>
  );
}
