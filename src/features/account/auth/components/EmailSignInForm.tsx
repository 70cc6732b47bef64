import { useEffect, useState, type ReactNode } from 'react';

import { Button, Notice, PasswordField, useAsyncHandler, useZodForm } from '@/components';
import { reportError } from '@/diagnostics';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { signInSchema, signUpSchema } from '../credentialSchemas';
import { describeAuthError } from '../describeAuthError';
import { EmailField } from './EmailField';
import { PasswordResetSheet } from './PasswordResetSheet';

/** Keeps the typed values when `isSignUp` changes. */
export function EmailSignInForm({ isSignUp }: { isSignUp: boolean }): ReactNode {
  const { t, language } = useTranslation();
  const { auth } = useServices();
  const form = useZodForm(isSignUp ? signUpSchema : signInSchema, { email: '', password: '' });
  const [isResetOpen, setIsResetOpen] = useState(false);
  const { clearErrors } = form;
  const formError = form.formState.errors.root?.message;

  useEffect(() => clearErrors(), [clearErrors, isSignUp, language]);

  async function submitCredentials({ email, password }: { email: string; password: string }): Promise<void> {
    try {
      if (isSignUp) await auth.signUp(email, password);
      else await auth.signIn({ provider: 'password', email, password });
    } catch (error) {
      reportError('signInWithEmail', error);
      const { field, messageKey } = describeAuthError(error);
      form.setError(field, { message: t(messageKey) });
    }
  }
  const { isPending, runHandler: submitForm } = useAsyncHandler(form.handleSubmit(submitCredentials));

  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t(isSignUp ? 'auth.newPassword' : 'auth.password')}
        hint={isSignUp ? t('auth.passwordHint') : undefined}
        labelAction={isSignUp ? undefined : { label: t('auth.forgotPassword'), onPress: () => setIsResetOpen(true) }}
        autoComplete={isSignUp ? 'new-password' : 'current-password'}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {formError !== undefined && <Notice tint="red" message={formError} />}
      <Button label={t(isSignUp ? 'auth.signUp' : 'auth.signIn')} isBusy={isPending} onPress={submitForm} />
      {isResetOpen && (
        <PasswordResetSheet initialEmail={form.getValues('email')} onClose={() => setIsResetOpen(false)} />
      )}
    </>
  );
}
