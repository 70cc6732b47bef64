import { existsSync } from 'node:fs';
import path from 'node:path';

const PREREQUISITES = {
  firebase: {
    candidates: ['firebase'],
    hint: 'Install the Firebase CLI: npm install --global firebase-tools@14',
  },
  java: {
    candidates: ['java'],
    hint: 'The Firestore emulator needs Java 17 or later.',
  },
  chromium: {
    candidates: [
      process.env.CHROMIUM_PATH,
      'chromium',
      'chromium-browser',
      'google-chrome',
      '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    ],
    hint: 'Install Chromium or Chrome, or set CHROMIUM_PATH to its executable.',
  },
};

/** Returns the path of the executable. Throws an error that says what to install when it is missing. */
export function requireExecutable(name: keyof typeof PREREQUISITES, searchPath = process.env.PATH ?? ''): string {
  const { candidates, hint } = PREREQUISITES[name];
  const directories = searchPath.split(path.delimiter);
  const executablePath = candidates
    .flatMap((candidate) => (candidate ? directories.map((directory) => path.resolve(directory, candidate)) : []))
    .find(existsSync);
  if (executablePath === undefined) throw new Error(`"${name}" was not found on PATH. ${hint}`);
  return executablePath;
}
