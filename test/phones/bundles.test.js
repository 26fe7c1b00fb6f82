import assert from 'node:assert/strict';
import path from 'node:path';
import { before, describe, test } from 'node:test';
import { createTempDirectory, readMatchingFiles, runExpo } from './project.js';

const tempDirectory = await createTempDirectory();

// hermes-compiler has no binary for Linux on Arm.
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

const exportBundle = (platform, outputDirectory) =>
  runExpo([
    'export',
    `--platform=${platform}`,
    `--output-dir=${outputDirectory}`,
    '--max-workers=2',
    '--source-maps',
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ]);

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} bundle`, () => {
    let projectSources;

    before(async () => {
      const outputDirectory = path.join(tempDirectory, platform);
      await exportBundle(platform, outputDirectory);
      const [sourceMap] = await readMatchingFiles(outputDirectory, /\.map$/);
      const { sources } = JSON.parse(sourceMap);
      projectSources = sources.filter((source) => !source.includes('node_modules'));
    });

    test('contains the device services', () => {
      assert.ok(projectSources.some((source) => source.endsWith('/device/reminders.js')));
    });

    test('contains nothing from dev/, test/ or server/', () => {
      const forbidden = projectSources.filter((source) => /^\/?(dev|test|server)\//.test(source));
      assert.deepEqual(forbidden, []);
    });
  });
}
