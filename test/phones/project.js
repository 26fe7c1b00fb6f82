import { execFile } from 'node:child_process';
import { mkdtemp, readFile, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { promisify } from 'node:util';
import { ROOT } from '../../dev/environment.js';
import { EXPO_CLI, EXPO_ENVIRONMENT } from '../../dev/expo.js';

/** Creates a temporary directory that is deleted after the calling test file. */
export const createTempDirectory = async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'cradlenote-'));
  after(() => rm(directory, { recursive: true }));
  return directory;
};

export const runExpo = (args, { cwd = ROOT, env } = {}) =>
  promisify(execFile)(process.execPath, [EXPO_CLI, ...args], {
    cwd,
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
      ...env,
    },
  });

/** Returns the text of every file under `directory` whose relative path matches `pattern`. */
export const readMatchingFiles = async (directory, pattern) => {
  const allPaths = await readdir(directory, { recursive: true });
  const matchingPaths = allPaths.filter((filePath) => pattern.test(filePath));
  return Promise.all(
    matchingPaths.map((filePath) => readFile(path.join(directory, filePath), 'utf8')),
  );
};
