import type { Ledger } from '@safi/core/records';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Crown from 'lucide-react-native/icons/crown';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';

import {
  Button,
  ItemRow,
  LinkButton,
  Notice,
  RowGroup,
  Screen,
  SectionHeader,
  Sheet,
  Text,
  useIsOnline,
} from '@/components';
import { useTranslation } from '@/i18n';
import { SUBSCRIPTIONS_URLS } from '@/services/billing';
import { useServices } from '@/services/services';
import { useAccountData } from '@/storage';
import { IdentityForm } from '../auth/components/IdentityForm';
import { useDeleteAccount } from '../hooks/useDeleteAccount';

function SharedLedgerRow({ ledger, userId }: { ledger: Ledger; userId: string }): ReactNode {
  const { t } = useTranslation();
  const role = ledger.ownerId === userId ? 'ownedLedger' : 'joinedLedger';
  return (
    <ItemRow
      icon={Users}
      tint="teal"
      title={t(`account.deletion.${role}.title`, { name: ledger.name })}
      subtitle={t(`account.deletion.${role}.message`)}
    />
  );
}

/** Shown on the free plan too: a subscription in billing retry grants no Pro and can still renew. */
function SubscriptionRow(): ReactNode {
  const { t } = useTranslation();
  const { billing, deviceInfo, links } = useServices();
  return (
    <ItemRow
      icon={Crown}
      tint="amber"
      title={t('account.deletion.subscription.title')}
      subtitle={t(`account.deletion.subscription.${deviceInfo.platform}`)}
    >
      <LinkButton
        icon={ExternalLink}
        label={t('account.deletion.subscription.manage')}
        onPress={() => links.openUrl(SUBSCRIPTIONS_URLS[billing.store])}
        className="-my-2 self-start"
      />
    </ItemRow>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { profile, ledgers } = useAccountData();
  const isOnline = useIsOnline();
  const deleteAccount = useDeleteAccount();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const sharedLedgers = ledgers.filter(({ isShared }) => isShared);

  return (
    <Screen
      title={t('account.deletion.title')}
      hasOfflineBanner={false}
      footer={
        <Button
          label={t('account.deletion.start')}
          variant="danger"
          isDisabled={!isOnline}
          onPress={() => setIsConfirmationOpen(true)}
        />
      }
    >
      {!isOnline && <Notice icon={CloudOff} message={t('account.deletion.offline')} />}
      <Text variant="callout" color="secondary">
        {t('account.deletion.intro')}
      </Text>
      <RowGroup>
        <SubscriptionRow />
      </RowGroup>
      <SectionHeader title={t('account.deletion.consequences')} />
      <RowGroup>
        <ItemRow
          icon={Smartphone}
          tint="red"
          title={t('account.deletion.device.title')}
          subtitle={t('account.deletion.device.message')}
        />
        <ItemRow
          icon={CloudOff}
          tint="red"
          title={t('account.deletion.cloud.title')}
          subtitle={t('account.deletion.cloud.message')}
        />
        {sharedLedgers.map((ledger) => (
          <SharedLedgerRow key={ledger.id} ledger={ledger} userId={profile.id} />
        ))}
      </RowGroup>
      <Sheet
        isOpen={isConfirmationOpen}
        onClose={() => setIsConfirmationOpen(false)}
        title={t('account.deletion.confirmTitle')}
        subtitle={profile.email}
      >
        <Notice tint="amber" message={t('account.deletion.confirmMessage')} />
        {/* Only a new Apple prompt yields the code that revokes the Apple sign-in. */}
        <IdentityForm
          preferredProvider="apple"
          submitLabel={t('account.deletion.confirm')}
          isDestructive
          onSubmit={deleteAccount}
        />
      </Sheet>
    </Screen>
  );
}
