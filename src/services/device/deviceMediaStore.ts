import { Directory, File, Paths } from 'expo-file-system';

import { validateMediaPath, type MediaStore } from '../mediaStore';

const MEDIA_DIRECTORY_NAME = 'media';

async function resolveUri(path: string): Promise<string> {
  await validateMediaPath(path);
  return Paths.join(Paths.document, MEDIA_DIRECTORY_NAME, path);
}

async function findFile(path: string): Promise<File | undefined> {
  const file = new File(await resolveUri(path));
  return file.exists ? file : undefined;
}

export const deviceMediaStore: MediaStore = {
  // Writes a temporary file first, so that a full disk cannot truncate the file that is being replaced.
  putFile: async (path, bytes) => {
    const uri = await resolveUri(path);
    const temporaryFile = new File(`${uri}.tmp`);
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(bytes);
    await temporaryFile.move(new File(uri), { overwrite: true });
  },
  getFile: async (path) => (await findFile(path))?.bytes(),
  getDisplayUri: async (path) => (await findFile(path))?.uri,
  deleteFile: async (path) => (await findFile(path))?.delete(),
  deleteDirectory: async (path) => {
    const directory = new Directory(await resolveUri(path));
    if (directory.exists) directory.delete();
  },
};
