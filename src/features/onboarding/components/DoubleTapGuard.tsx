import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 800;

/**
 * Intercepts touches just after it mounts. Capture Setup replaces the last step without a transition, so the second
 * tap of a double tap on "Finish setup" would press its exit button.
 */
export function DoubleTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive && <View testID="doubleTapGuard" collapsable={false} className="absolute inset-0" />;
}
