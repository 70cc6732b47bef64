const RESERVED_CHARACTERS = /[/\\:*?"<>|]/g;

/** An export's name can contain a wallet or trip name, which the user typed. */
export function sanitizeFileName(name: string): string {
  return name.replace(RESERVED_CHARACTERS, '-');
}
