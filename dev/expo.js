import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Without this, `expo start` downloads its DevTools and listens on every interface.
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs Expo's command line on the preview's project. */
export const spawnExpo = (args, options) =>
  spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: import.meta.dirname,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    ...options,
  });
