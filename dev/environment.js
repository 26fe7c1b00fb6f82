import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

export const ROOT = path.join(import.meta.dirname, '..');

const ENV_FILE = path.join(ROOT, '.env');

/** A setting from the environment, or else from `.env`. */
export const setting = (name) =>
  process.env[name] ||
  (existsSync(ENV_FILE) ? parseEnv(readFileSync(ENV_FILE, 'utf8'))[name] : undefined);

/** Something that this computer lacks. Its message says what to do, so a stack adds nothing. */
export const setupError = (...lines) => {
  const message = lines.join('\n');
  return Object.assign(new Error(message), { stack: message });
};
