const RESERVED_CHARACTERS = /[/\\:*?"<>|]/g;

/** Replaces the characters that a file system reserves, path separators included. */
export function sanitizeFileName(name: string): string {
  return name.replace(RESERVED_CHARACTERS, '-');
}
