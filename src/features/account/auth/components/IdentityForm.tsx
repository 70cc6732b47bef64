import { useState, type ReactNode } from 'react';

import { Button, Notice, PasswordField, useAsyncHandler, useZodForm } from '@/components';
import { reportError } from '@/diagnostics';
import { useTranslation } from '@/i18n';
import type { AuthProvider } from '@/services/auth';
import { useSession } from '@/session';
import { passwordFormSchema } from '../credentialSchemas';
import { describeAuthError } from '../describeAuthError';
import { useSocialProviders } from '../hooks/useSocialProviders';
import type { Identity } from '../identity';
import { PasswordResetSheet } from './PasswordResetSheet';
import { SocialButtons } from './SocialButtons';

interface SubmitProps {
  submitLabel: string;
  isDestructive?: boolean;
  /** A rejection is shown in the form. */
  onSubmit: (identity: Identity) => Promise<void>;
}

function PasswordForm({ email, submitLabel, isDestructive, onSubmit }: SubmitProps & { email: string }): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(passwordFormSchema, { password: '' });
  const [isResetOpen, setIsResetOpen] = useState(false);
  const formError = form.formState.errors.root?.message;

  async function submitPassword({ password }: { password: string }): Promise<void> {
    try {
      await onSubmit({ credential: { provider: 'password', email, password } });
    } catch (error) {
      reportError('confirmIdentity', error);
      const { field, messageKey } = describeAuthError(error);
      if (field === 'password') form.setError(field, { message: t('auth.errors.wrongPassword') });
      else form.setError('root', { message: t(messageKey) });
    }
  }
  const { isPending, runHandler: submitForm } = useAsyncHandler(form.handleSubmit(submitPassword));

  return (
    <>
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        labelAction={{ label: t('auth.forgotPassword'), onPress: () => setIsResetOpen(true) }}
        // The keyboard's return key must not confirm an irreversible action.
        onSubmitEditing={isDestructive ? undefined : submitForm}
      />
      {formError !== undefined && <Notice tint="red" message={formError} />}
      <Button
        label={submitLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isBusy={isPending}
        onPress={submitForm}
      />
      {isResetOpen && <PasswordResetSheet initialEmail={email} onClose={() => setIsResetOpen(false)} />}
    </>
  );
}

interface IdentityFormProps extends SubmitProps {
  /** The only method offered when both the account and the phone have it. */
  preferredProvider?: AuthProvider;
}

/** Asks the session's user to prove their identity with one of the account's sign-in methods. */
export function IdentityForm({ preferredProvider, ...submitProps }: IdentityFormProps): ReactNode {
  const { user } = useSession();
  const availableProviders = useSocialProviders();
  if (!user || !availableProviders) return null;

  const providers = availableProviders.filter((provider) => user.providers.includes(provider));
  const onlyProvider = providers.find((provider) => provider === preferredProvider);
  return (
    <>
      {!onlyProvider && user.providers.includes('password') && <PasswordForm email={user.email} {...submitProps} />}
      <SocialButtons providers={onlyProvider ? [onlyProvider] : providers} onSubmit={submitProps.onSubmit} />
    </>
  );
}
