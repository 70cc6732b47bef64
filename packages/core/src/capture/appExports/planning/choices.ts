/** Chooses a new wallet or category in place of an existing one. No record's id has a slash. */
export const NEW_RECORD = '/new';

/** The user's corrections in the preview, by the key of an account or a category of the file. */
export interface ExportChoices {
  walletIds: Partial<Record<string, string>>;
  categoryIds: Partial<Record<string, string>>;
}

export const DEFAULT_EXPORT_CHOICES: ExportChoices = { walletIds: {}, categoryIds: {} };
