import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** In order of preference: the headless shell opens a context much faster than the full browser. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export function findChromium() {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (executablePath === undefined) {
    throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  }
  return executablePath;
}
