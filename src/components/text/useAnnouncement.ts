import { useEffect } from 'react';

import { useServices } from '@/services/services';

/** Has the screen reader speak `text` when it appears or changes. iOS has no live regions. */
export function useAnnouncement(text: string | undefined): void {
  const { systemUi } = useServices();
  useEffect(() => {
    if (text) systemUi.announceText(text);
  }, [systemUi, text]);
}
