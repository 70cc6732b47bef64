import { useEffect, useRef, type ReactNode } from 'react';

import { reportError } from '@/diagnostics';
import { useServices } from '@/services/services';
import { useWidgetSnapshot } from '../hooks/useWidgetSnapshot';

/** Publishes each snapshot that differs from the last. A failure is retried when the app's state next changes. */
export function WidgetTasks(): ReactNode {
  const { widgets, appLifecycle } = useServices();
  const snapshot = useWidgetSnapshot();
  const publishedJson = useRef<string>(undefined);

  useEffect(() => {
    const json = JSON.stringify(snapshot);
    function publishIfChanged(): void {
      if (json === publishedJson.current) return;
      publishedJson.current = json;
      widgets.publishSnapshot(snapshot).catch((error: unknown) => {
        reportError('publishWidgetSnapshot', error);
        publishedJson.current = undefined;
      });
    }
    publishIfChanged();
    return appLifecycle.subscribeToState(publishIfChanged);
  }, [widgets, appLifecycle, snapshot]);

  return null;
}
