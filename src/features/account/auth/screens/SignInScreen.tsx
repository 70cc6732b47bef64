import { useState, type ReactNode } from 'react';

import { Notice, Screen, Span, Text, Touchable } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';
import { useSession } from '@/session';
import { EmailSignInForm } from '../components/EmailSignInForm';
import { PolicyLinks } from '../components/PolicyLinks';
import { SignInHero } from '../components/SignInHero';
import { SocialButtons } from '../components/SocialButtons';
import { useSocialProviders } from '../hooks/useSocialProviders';
import type { Identity } from '../identity';
import { useProviderNameStore } from '../providerNameStore';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { wasAccountDeleted } = useSession();
  const providers = useSocialProviders() ?? [];
  const [isSignUp, setIsSignUp] = useState(false);

  async function signIn({ credential, fullName }: Identity): Promise<void> {
    await auth.signIn(credential);
    useProviderNameStore.setState({ fullName });
  }

  return (
    <Screen hasOfflineBanner={false}>
      <SignInHero />
      {wasAccountDeleted && <Notice tint="green" message={t('account.deletion.done')} />}
      <EmailSignInForm isSignUp={isSignUp} />
      <SocialButtons providers={providers} onSubmit={signIn} />
      <Touchable onPress={() => setIsSignUp(!isSignUp)} className="-mb-1 -mt-2 min-h-11 justify-center">
        <Text variant="callout" color="secondary" align="center">
          {t(isSignUp ? 'auth.hasAccount' : 'auth.hasNoAccount')}{' '}
          <Span color="link">{t(isSignUp ? 'auth.switchToSignIn' : 'auth.switchToSignUp')}</Span>
        </Text>
      </Touchable>
      <PolicyLinks />
    </Screen>
  );
}
