export const INSTITUTION_KINDS = ['bank', 'wallet', 'paymentApp', 'bnpl'] as const;
export type InstitutionKind = (typeof INSTITUTION_KINDS)[number];

export interface Institution {
  /** Stored in wallets and captures, so it never changes, even after a rename. */
  id: string;
  name: string;
  /** The name that customers use: "CIB". */
  shortName: string;
  nameAr?: string;
  /** The home country. Some, such as Revolut and PayPal, also serve others. */
  country: string;
  kind: InstitutionKind;
  senderIds: readonly string[];
  androidPackages: readonly string[];
}

type InstitutionEntry = Pick<Institution, 'id' | 'name'> & Partial<Omit<Institution, 'country' | 'kind'>>;

/** The content of one file in `data/`. */
export type CountryDirectory = Partial<Record<InstitutionKind, readonly InstitutionEntry[]>>;
