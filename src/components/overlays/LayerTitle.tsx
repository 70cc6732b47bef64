import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from '../text/Text';

/** The heading of a sheet or dialog. Screen readers announce it when the layer opens. */
export function LayerTitle({ title }: { title: string }): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Text role="heading" variant="heading">
      {title}
    </Text>
  );
}
