import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

/** The Expo project root of the dev entry. NativeWind requires it to be Expo's working directory too. */
export const DEV_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev');
