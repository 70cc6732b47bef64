export type DeepLink = { target: 'home' | 'budgets' | 'inbox' };

export function createDeepLinkUrl(link: DeepLink): string {
  return `safi://${link.target}`;
}
