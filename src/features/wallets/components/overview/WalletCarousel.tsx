import type { Wallet } from '@safi/core/records';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useIsStacked } from '@/components';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { WalletCard } from '../WalletCard';

const CARD_WIDTH = 264;
const CARD_GAP = 10;

export function WalletCarousel({ wallets }: { wallets: readonly Wallet[] }): ReactNode {
  const navigation = useAppNavigation();
  const isStacked = useIsStacked();

  function renderCard(wallet: Wallet, className?: string): ReactNode {
    return (
      <WalletCard
        key={wallet.id}
        wallet={wallet}
        className={className}
        onPress={() => navigation.navigate('WalletDetail', { walletId: wallet.id })}
      />
    );
  }

  if (wallets.length === 1 || isStacked) return wallets.map((wallet) => renderCard(wallet));
  return (
    <View className="-mx-gutter">
      <ScrollView
        horizontal
        decelerationRate="fast"
        snapToInterval={CARD_WIDTH + CARD_GAP}
        showsHorizontalScrollIndicator={false}
      >
        <View className="flex-row px-gutter" style={{ gap: CARD_GAP }}>
          {wallets.map((wallet) => (
            <View key={wallet.id} style={{ width: CARD_WIDTH }}>
              {renderCard(wallet, 'grow')}
            </View>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
