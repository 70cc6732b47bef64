import { useEffect, type ReactNode } from 'react';

import { useServices } from '@/services/services';
import { receiveLinkUrl } from '../pendingLink';

/** Receives links from every source. It is mounted outside the session, so a link can arrive before sign-in. */
export function DeepLinkListener(): ReactNode {
  const { links, push } = useServices();

  useEffect(() => links.subscribeToUrls(receiveLinkUrl), [links]);
  useEffect(() => push.subscribeToTaps(receiveLinkUrl), [push]);
  useEffect(() => {
    receiveLinkUrl(links.consumeInitialUrl());
    receiveLinkUrl(push.consumeInitialUrl());
  }, [links, push]);

  return null;
}
