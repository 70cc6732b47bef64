import { splitIntoChunks } from '@safi/core/primitives';
import type { Wallet } from '@safi/core/records';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, IconCircle, Text, Touchable, useIsStacked, WALLET_ICONS } from '@/components';
import { joinClasses } from '@/components/joinClasses';
import { useTranslation } from '@/i18n';

const COLUMN_COUNT = 4;
const STACKED_COLUMN_COUNT = 2;

export const PAYMENT_TYPES = ['bank', 'card', 'mobile', 'cash'] as const;
export const ASSET_TYPES = ['gold', 'silver', 'shares', 'fund'] as const;

export interface WalletTypeGridProps {
  types: readonly Wallet['type'][];
  /** Types that show a lock and call `onPress` instead of being selected. */
  lock?: { types: readonly Wallet['type'][]; onPress: () => void };
  value: Wallet['type'];
  onChange: (type: Wallet['type']) => void;
}

export function WalletTypeGrid({ types, lock, value, onChange }: WalletTypeGridProps): ReactNode {
  const { t } = useTranslation();
  const columnCount = useIsStacked() ? STACKED_COLUMN_COUNT : COLUMN_COUNT;

  function renderTile(type: Wallet['type']): ReactNode {
    const label = t(`wallets.form.types.${type}`);
    const isLocked = lock !== undefined && lock.types.includes(type);
    return (
      <Touchable
        key={type}
        role="radio"
        aria-checked={type === value}
        accessibilityLabel={isLocked ? t('wallets.form.lockedType', { type: label }) : t(`common.walletTypes.${type}`)}
        onPress={isLocked ? lock.onPress : () => onChange(type)}
        className={joinClasses(
          'flex-1 items-center gap-1 rounded-card bg-card',
          type === value ? 'border-2 border-primary py-[9px]' : 'border border-border px-px py-2.5',
        )}
      >
        <IconCircle {...WALLET_ICONS[type]} />
        <Text variant="caption" weight="semibold" color="foreground" align="center">
          {label}
        </Text>
        {isLocked && (
          <View className="absolute end-1 top-1">
            <Icon icon={Lock} size={12} color="secondary" />
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" accessibilityLabel={t('wallets.form.type')} className="gap-2">
      {splitIntoChunks(types, columnCount).map((rowTypes) => (
        <View key={rowTypes[0]} className="flex-row gap-2">
          {rowTypes.map(renderTile)}
        </View>
      ))}
    </View>
  );
}
