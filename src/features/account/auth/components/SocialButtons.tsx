import { useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Notice, useAsyncHandler } from '@/components';
import { reportError } from '@/diagnostics';
import { useTranslation, type PlainTranslationKey } from '@/i18n';
import { useServices } from '@/services/services';
import type { SocialProvider } from '@/services/socialSignIn';
import { useTheme } from '@/theme';
import { describeAuthError } from '../describeAuthError';
import { requestSocialIdentity, type Identity } from '../identity';
import { GoogleButton } from './GoogleButton';

function SocialButton({ provider, onPress }: { provider: SocialProvider; onPress: () => Promise<void> }): ReactNode {
  const { colors, colorScheme } = useTheme();
  const { AppleButton } = useServices().socialSignIn;
  const { isPending, runHandler } = useAsyncHandler(onPress);
  const isApple = provider === 'apple';
  return (
    <View className="justify-center">
      {isApple ? <AppleButton colorScheme={colorScheme} onPress={runHandler} /> : <GoogleButton onPress={runHandler} />}
      {isPending && (
        <View className="absolute end-5">
          <ActivityIndicator color={isApple ? colors.onInverse : colors.foreground} />
        </View>
      )}
    </View>
  );
}

interface SocialButtonsProps {
  providers: readonly SocialProvider[];
  /** A rejection is shown above the buttons. */
  onSubmit: (identity: Identity) => Promise<void>;
}

export function SocialButtons({ providers, onSubmit }: SocialButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { socialSignIn } = useServices();
  const [errorKey, setErrorKey] = useState<PlainTranslationKey>();

  async function submitIdentity(provider: SocialProvider): Promise<void> {
    setErrorKey(undefined);
    try {
      const identity = await requestSocialIdentity(socialSignIn, provider);
      if (identity) await onSubmit(identity);
    } catch (error) {
      reportError('signInWithProvider', error);
      const { field, messageKey } = describeAuthError(error);
      // The auth service reports a refused token like a wrong password.
      setErrorKey(field === 'password' ? 'auth.errors.unknown' : messageKey);
    }
  }

  return (
    <>
      {errorKey && <Notice tint="red" message={t(errorKey)} />}
      {providers.map((provider) => (
        <SocialButton key={provider} provider={provider} onPress={() => submitIdentity(provider)} />
      ))}
    </>
  );
}
