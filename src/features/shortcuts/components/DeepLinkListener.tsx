import { useEffect, type ReactNode } from 'react';

import { useServices } from '../../../services/services';
import { receiveLinkUrl } from '../pendingLink';

/** Receives links from every source. It is mounted outside the session, so a link can arrive before sign-in. */
export function DeepLinkListener(): ReactNode {
  const { links, push, quickActions } = useServices();

  useEffect(() => links.subscribeToUrls(receiveLinkUrl), [links]);
  useEffect(() => push.subscribeToTaps(receiveLinkUrl), [push]);
  useEffect(() => quickActions.subscribeToUrls(receiveLinkUrl), [quickActions]);
  useEffect(() => {
    // Android can restore an old launch URL, so a notification tap takes precedence.
    const notificationUrl = push.consumeInitialUrl();
    if (notificationUrl) receiveLinkUrl(notificationUrl);
    else void links.getInitialUrl().then(receiveLinkUrl);
  }, [links, push]);

  return null;
}
