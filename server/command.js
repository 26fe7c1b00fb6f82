import { SettingError } from './config.js';

/** Runs one of the operator's commands. A bad setting stops it with one line, not a stack. */
export const runCommand = (command) =>
  command().catch((error) => {
    if (!(error instanceof SettingError)) throw error;
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  });
