import { parseDeepLinkUrl, type LinkDestination } from '@/navigation/deepLinks';
import { createAccountStore } from '@/session';

/** The latest link that has not been opened yet. */
export const usePendingLink = createAccountStore<{ destination: LinkDestination | undefined }>(() => ({
  destination: undefined,
}));

export function receiveLinkUrl(url: string | undefined): void {
  const destination = url === undefined ? undefined : parseDeepLinkUrl(url);
  if (destination) usePendingLink.setState({ destination });
}
