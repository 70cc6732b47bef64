import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Logo } from '@/components';

/** Fills the screen. The logo keeps its position with or without `children`, which take the lower half. */
export function PrivacyCover({ children }: PropsWithChildren): ReactNode {
  return (
    <View aria-modal className="absolute inset-0 bg-background">
      <View className="flex-1 items-center justify-end">
        <View className="rounded-full border border-border p-6">
          <View className="rounded-full bg-primarySoft p-9">
            <Logo size={72} />
          </View>
        </View>
      </View>
      <View className="flex-1">{children}</View>
    </View>
  );
}
