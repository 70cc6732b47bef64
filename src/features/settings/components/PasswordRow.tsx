import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';

import { ItemRow } from '@/components';
import { PasswordResetSheet } from '@/features/account';
import { useTranslation } from '@/i18n';

export function PasswordRow({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ItemRow
        icon={KeyRound}
        tint="amber"
        title={t('settings.changePassword')}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PasswordResetSheet initialEmail={email} onClose={() => setIsOpen(false)} />}
    </>
  );
}
