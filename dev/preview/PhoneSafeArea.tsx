import type { PropsWithChildren, ReactElement } from 'react';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

import { PHONE_INSETS } from './phoneMetrics';

/** Draws a clock and a home indicator above everything, so that content beneath the system bars is noticed. */
const SYSTEM_BARS_CSS = `
  body::before, body::after { position: fixed; z-index: 10000; mix-blend-mode: difference; pointer-events: none; }
  body::before { content: '9:41'; top: 15px; inset-inline-start: 36px; color: white; font: 600 15px sans-serif; }
  body::after { content: ''; inset: auto 33% 8px; height: 5px; border-radius: 3px; background: white; }
  * { scrollbar-width: none; }
  input:focus, textarea:focus { outline: none; }
`;

export function PhoneSafeArea({ children }: PropsWithChildren): ReactElement {
  return (
    <SafeAreaProvider>
      <style>{SYSTEM_BARS_CSS}</style>
      <SafeAreaInsetsContext value={PHONE_INSETS}>{children}</SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}
