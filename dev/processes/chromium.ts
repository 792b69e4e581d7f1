import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH if it is set, and otherwise the first Chromium on PATH. */
export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    directories
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  }
  return executablePath;
}
