import type { PropsWithChildren, ReactNode } from 'react';

import { LinkButton } from '@/components';
import { useTranslation } from '@/i18n';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useServices } from '@/services/services';
import { PolicyLinks } from '../../auth/components/PolicyLinks';

/** `PolicyLinks`, with the Privacy screen in place of a policy whose URL the build lacks. */
export function LegalLinks({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { privacyUrl } = useServices().billing;
  return (
    <PolicyLinks>
      {children}
      {privacyUrl === undefined && (
        <LinkButton label={t('pro.privacy')} onPress={() => navigation.navigate('Privacy')} />
      )}
    </PolicyLinks>
  );
}
