import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { LinkButton } from '@/components';
import { useTranslation } from '@/i18n';
import { useServices } from '@/services/services';

/** Links to each policy whose URL the build has. `children` are further links at the start of the row. */
export function PolicyLinks({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { billing, links } = useServices();
  const { termsUrl, privacyUrl } = billing;
  return (
    <View className="-my-2 flex-row flex-wrap items-center justify-center gap-x-7">
      {children}
      {termsUrl !== undefined && <LinkButton label={t('pro.terms')} onPress={() => links.openUrl(termsUrl)} />}
      {privacyUrl !== undefined && <LinkButton label={t('pro.privacy')} onPress={() => links.openUrl(privacyUrl)} />}
    </View>
  );
}
