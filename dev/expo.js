import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Without this, `expo start` downloads its DevTools and listens on every interface.
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs Expo's command line on the preview's project. */
export const spawnExpo = (args, options) =>
  spawn(process.execPath, [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args], {
    cwd: import.meta.dirname,
    env: { ...process.env, ...ENVIRONMENT },
    ...options,
  });
