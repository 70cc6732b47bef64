import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components';
import { useTranslation } from '@/i18n';
import { useAccountData } from '@/storage';
import { useTheme } from '@/theme';
import { useLedgerName } from '../../hooks/useLedgerName';
import { MemberAvatarStack } from '../MemberAvatar';
import { LedgerSheet, type LedgerSheetProps } from './LedgerSheet';

/** Names the active ledger and opens the list of the others. Renders nothing for a user with one ledger. */
export function LedgerSwitcher(sheetProps: Omit<LedgerSheetProps, 'onClose'>): ReactNode {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const { ledger, ledgers } = useAccountData();
  const getLedgerName = useLedgerName();
  const [isOpen, setIsOpen] = useState(false);
  if (ledgers.length === 1) return null;
  const name = getLedgerName(ledger);
  const tint = ledger.isShared ? 'purple' : 'neutral';

  return (
    <>
      <Touchable accessibilityLabel={t('sharedLedger.switcher.label', { name })} onPress={() => setIsOpen(true)}>
        <View
          className="min-h-11 flex-row items-center gap-2 rounded-full pe-3.5 ps-1.5"
          style={{ backgroundColor: tints[tint].background }}
        >
          {ledger.isShared ? (
            <MemberAvatarStack ledger={ledger} />
          ) : (
            <View className="h-8 w-8 items-center justify-center rounded-full bg-card">
              <Icon icon={Lock} size={15} />
            </View>
          )}
          <Text variant="label" weight="bold" numberOfLines={1} className="flex-1">
            {name}
          </Text>
          <Text
            variant="caption"
            weight="semibold"
            maxFontSizeMultiplier={1.3}
            style={{ color: tints[tint].foreground }}
          >
            {t(ledger.isShared ? 'sharedLedger.switcher.shared' : 'sharedLedger.personalHint')}
          </Text>
          <Icon icon={ChevronsUpDown} size={16} tint={tint} />
        </View>
      </Touchable>
      {isOpen && <LedgerSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
