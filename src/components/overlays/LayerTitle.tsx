import { useEffect, useRef, type ReactNode } from 'react';
import type { Text as NativeText } from 'react-native';

import { useServices } from '@/services/services';
import { Text } from '../text/Text';
import { TRANSITION_DURATION_MS } from './layerStore';

/** The heading of a sheet or dialog. It takes the screen reader's focus once the layer is on screen. */
export function LayerTitle({ title }: { title: string }): ReactNode {
  const { systemUi } = useServices();
  const heading = useRef<NativeText>(null);

  useEffect(() => {
    const timer = setTimeout(
      () => heading.current && systemUi.focusScreenReader(heading.current),
      TRANSITION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [systemUi]);

  return (
    <Text ref={heading} role="heading" variant="heading">
      {title}
    </Text>
  );
}
