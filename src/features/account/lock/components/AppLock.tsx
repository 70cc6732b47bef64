import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { createErrorReporter } from '@/diagnostics';
import { useServices } from '@/services/services';
import { LockContext } from '../hooks/useLock';
import type { LockSetting } from '../hooks/useLockSetting';
import { createLockController } from '../lockController';
import { PrivacyCover } from './PrivacyCover';
import { UnlockScreen } from './UnlockScreen';

interface AppLockProps {
  setting: LockSetting;
  children: (isLocked: boolean) => ReactNode;
}

/** Hides `children` until the user authenticates. They stay mounted, so screens and typed text survive. */
export function AppLock({ setting, children }: AppLockProps): ReactNode {
  const services = useServices();
  const { screenPrivacy } = services;
  const { isEnabled } = setting;
  const [controller] = useState(() => createLockController(services, isEnabled));
  const isLocked = useStore(controller.state, (state) => isEnabled && !state.isAuthenticated);
  const isHidden = useStore(controller.state, (state) => isLocked || (isEnabled && !state.isActive));

  useEffect(() => {
    if (!isEnabled) return undefined;
    // Where the system refuses the protection, `PrivacyCover` still hides the content.
    const setProtection = (isProtected: boolean): void =>
      void screenPrivacy.setAppSwitcherProtection(isProtected).catch(createErrorReporter('setAppSwitcherProtection'));
    const stopLocking = controller.startLocking();
    setProtection(true);
    return () => {
      stopLocking();
      setProtection(false);
    };
  }, [controller, screenPrivacy, isEnabled]);

  return (
    <LockContext value={{ ...controller, ...setting }}>
      {/* `display: none` would destroy the native views, and their scroll positions with them. */}
      <View
        aria-hidden={isHidden}
        collapsable={false}
        pointerEvents={isHidden ? 'none' : 'auto'}
        style={{ flex: 1, opacity: isHidden ? 0 : 1 }}
      >
        {children(isLocked)}
      </View>
      {isLocked ? <UnlockScreen /> : isHidden && <PrivacyCover />}
    </LockContext>
  );
}
