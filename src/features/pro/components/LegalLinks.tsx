import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { LinkButton } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useServices } from '../../../services/services';

/** `children` are further links at the start of the row. */
export function LegalLinks({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { billing, links } = useServices();
  const { termsUrl, privacyUrl } = billing;
  return (
    <View className="-my-2 flex-row flex-wrap items-center justify-center gap-x-7">
      {children}
      {termsUrl !== undefined && <LinkButton label={t('pro.terms')} onPress={() => links.openUrl(termsUrl)} />}
      <LinkButton
        label={t('pro.privacy')}
        onPress={() => (privacyUrl ? links.openUrl(privacyUrl) : navigation.navigate('Privacy'))}
      />
    </View>
  );
}
