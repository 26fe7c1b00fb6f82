import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { ROOT, setupError } from './environment.js';
import { spawnExpo } from './expo.js';

export const BUILD_FOLDER = path.join(ROOT, 'dev/dist');

// Metro's default leaves a core idle, which on two cores nearly doubles the time of a cold build.
const WORKER_COUNT = Math.min(availableParallelism(), 8);

const SOURCES = [
  'App.js',
  'assets',
  'babel.config.cjs',
  'core',
  'dev/app.json',
  'dev/metro.config.cjs',
  'dev/preview',
  'dev/public',
  'package-lock.json',
  'src',
];

const filesIn = (source) =>
  statSync(source).isDirectory()
    ? readdirSync(source).flatMap((name) => filesIn(path.join(source, name)))
    : [source];

const fingerprint = () =>
  SOURCES.map((source) => path.join(ROOT, source))
    .filter(existsSync)
    .flatMap(filesIn)
    .reduce((hash, file) => hash.update(file).update(readFileSync(file)), createHash('sha256'))
    .digest('hex');

/** Exports the preview as a production bundle, unless that was done for these same sources. */
export const buildPreview = async () => {
  const stamp = path.join(BUILD_FOLDER, `${fingerprint()}.built`);
  if (existsSync(stamp)) return;
  console.log('Building the app for the browser…');
  const options = ['--output-dir', BUILD_FOLDER, '--max-workers', String(WORKER_COUNT)];
  const expo = spawnExpo(['export', '--platform', 'web', ...options], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw setupError('The app did not build: see the error above.');
  writeFileSync(stamp, '');
};
