import { z } from 'zod';

import type { StackRoute } from '@/features/home';

export const MAX_URL_LENGTH = 8192;
export const MAX_LINK_TEXT_LENGTH = 500;
const MAX_ID_LENGTH = 200;
/** Captures the target and the query string. */
const URL_PATTERN = /^safi:\/\/(\w+)\/?(?:\?([^#]*))?$/;

/** Any app or web page can send a link, so a destination only displays something and never writes a record. */
export type LinkDestination =
  | {
      route: StackRoute;
      /** The ledger to activate first, if the account has it. */
      ledgerId?: string;
    }
  | { quickAdd: { text?: string; isVoice?: boolean } };

function defineLink<Shape extends z.ZodRawShape>(
  parameters: Shape,
  getDestination: (parameters: z.output<z.ZodObject<Shape>>) => LinkDestination,
): z.ZodType<LinkDestination, z.input<z.ZodObject<Shape>>> {
  return z.object(parameters).transform(getDestination);
}

function defineStaticLink(destination: LinkDestination): z.ZodType<LinkDestination, object> {
  return defineLink({}, () => destination);
}

/** `safi://<target>?<parameters>`. Native code and users' shortcuts contain the targets, so none may be renamed. */
const DEEP_LINKS = {
  home: defineStaticLink({ route: ['Tabs', { screen: 'Home' }] }),
  activity: defineStaticLink({ route: ['Tabs', { screen: 'Activity' }] }),
  budgets: defineLink({ ledgerId: z.string().max(MAX_ID_LENGTH).optional() }, ({ ledgerId }) => ({
    route: ['Tabs', { screen: 'Budgets' }],
    ledgerId,
  })),
  inbox: defineStaticLink({ route: ['ReviewInbox'] }),
  pastTexts: defineStaticLink({ route: ['MoneySetup', { source: { kind: 'shortcut' } }] }),
  join: defineLink({ code: z.string().max(MAX_ID_LENGTH) }, (parameters) => ({ route: ['JoinLedger', parameters] })),
  wallet: defineLink(
    { walletId: z.string().max(MAX_ID_LENGTH), ledgerId: z.string().max(MAX_ID_LENGTH).optional() },
    ({ walletId, ledgerId }) => ({ route: ['WalletDetail', { walletId }], ledgerId }),
  ),
  goals: defineStaticLink({ route: ['Goals'] }),
  plans: defineStaticLink({ route: ['Plans'] }),
  debts: defineStaticLink({ route: ['Debts'] }),
  circles: defineStaticLink({ route: ['Circles'] }),
  incomeSplit: defineStaticLink({ route: ['IncomeSplit'] }),
  zakat: defineLink({ ledgerId: z.string().max(MAX_ID_LENGTH).optional() }, ({ ledgerId }) => ({
    route: ['Zakat'],
    ledgerId,
  })),
  income: defineStaticLink({ route: ['TransactionForm', { type: 'income' }] }),
  speak: defineStaticLink({ quickAdd: { isVoice: true } }),
  add: defineLink({ text: z.string().max(MAX_LINK_TEXT_LENGTH).optional() }, (quickAdd) => ({ quickAdd })),
  trips: defineStaticLink({ route: ['Trips'] }),
  export: defineStaticLink({ route: ['Export'] }),
  backup: defineStaticLink({ route: ['Backup'] }),
  warranties: defineLink({ ledgerId: z.string().max(MAX_ID_LENGTH).optional() }, ({ ledgerId }) => ({
    route: ['Warranties'],
    ledgerId,
  })),
  proWidgets: defineStaticLink({ route: ['Pro', { feature: 'proWidgets' }] }),
};

type LinkTarget = keyof typeof DEEP_LINKS;

export type DeepLink = {
  [Target in LinkTarget]: { target: Target } & z.input<(typeof DEEP_LINKS)[Target]>;
}[LinkTarget];

function isLinkTarget(name: string): name is LinkTarget {
  return Object.keys(DEEP_LINKS).includes(name);
}

export function createDeepLinkUrl({ target, ...parameters }: DeepLink): string {
  const query = Object.entries<string | undefined>(parameters)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  return query ? `safi://${target}?${query}` : `safi://${target}`;
}

/** Returns undefined for an unknown target, an invalid parameter, or a `url` longer than `MAX_URL_LENGTH`. */
export function parseDeepLinkUrl(url: string): LinkDestination | undefined {
  if (url.length > MAX_URL_LENGTH) return undefined;
  const [, target = '', query = ''] = URL_PATTERN.exec(url) ?? [];
  if (!isLinkTarget(target)) return undefined;
  return DEEP_LINKS[target].safeParse(Object.fromEntries(new URLSearchParams(query))).data;
}
