import type { AppDriver } from './appDriver';

/** Picks a file on the Import screen. A string is encoded as UTF-8. */
export async function chooseStatement(
  { page, pressText, t }: AppDriver,
  name: string,
  content: string | Uint8Array,
): Promise<void> {
  const base64 = Buffer.from(content).toString('base64');
  await page.evaluate(
    (file) =>
      window.safi.services.files.queueDocument(
        file.name,
        Uint8Array.from(atob(file.base64), (character) => character.charCodeAt(0)),
      ),
    { name, base64 },
  );
  await pressText(t('statementImport.chooseFile'));
}
