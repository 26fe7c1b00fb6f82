// Runs the widget's layout function in expo-widgets' own JavaScript runtime, as the extension does.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';
import { createContext, runInContext } from 'node:vm';
import { transformFileAsync } from '@babel/core';
import { createFormat } from '@cradlenote/core/format.js';
import { defaultSettings } from '@cradlenote/core/settings.js';
import { ROOT } from '../../dev/environment.js';
import { PALETTES } from '../../src/constants/tokens.js';
import { EMPTY_WIDGET, widgetSnapshot } from '../../src/widget/snapshot.js';
import { createTempDirectory, runExpo } from './project.js';

const LIBRARY_DIRECTORY = path.join(ROOT, 'node_modules/expo-widgets');
const FEED_START = '2027-01-07T10:00:00.000Z';
const SLEEP_END = '2027-01-07T09:40:00.000Z';

const bundlePath = path.join(await createTempDirectory(), 'runtime.js');
const runtime = createContext({});
const settings = defaultSettings('GB');
const snapshot = widgetSnapshot({
  baby: { id: 'mia', name: 'Mia' },
  lastFeed: { type: 'formula', startAt: FEED_START },
  lastSleep: { endAt: SLEEP_END },
  openSleeps: [],
  settings,
  format: createFormat(settings),
  now: Date.parse(FEED_START),
});

const bundleRuntime = async () => {
  const args = [
    'export:embed',
    '--platform=ios',
    '--dev=false',
    '--skip-server',
    '--max-workers=2',
    `--entry-file=${path.join(LIBRARY_DIRECTORY, 'bundle/index.ts')}`,
    `--bundle-output=${bundlePath}`,
  ];
  const env = { EXPO_OVERRIDE_METRO_CONFIG: path.join(LIBRARY_DIRECTORY, 'metro.config.js') };
  await runExpo(args, { env });
  return readFileSync(bundlePath, 'utf8');
};

/** Returns the source string that Babel emits for the function with the 'widget' directive. */
const compileLayout = async () => {
  const { code } = await transformFileAsync(path.join(ROOT, 'src/widget/IosWidget.js'), {
    caller: { name: 'metro', platform: 'ios', isDev: false },
  });
  const exports = {};
  runInContext(code, createContext({ exports, require: () => ({}) }));
  return exports.default;
};

const flattenTree = (node) =>
  node?.type ? [node, ...[node.props.children].flat(Infinity).flatMap(flattenTree)] : [];

const renderNodes = (props) => {
  const tree = runtime.__expoWidgetRender(props, { colorScheme: 'dark' });
  return flattenTree(JSON.parse(JSON.stringify(tree)));
};

const collectProp = (nodes, propName) => nodes.map(({ props }) => props[propName]).filter(Boolean);

before(async () => {
  runInContext(await bundleRuntime(), runtime);
  runInContext(`__expoWidgetLayout = (${await compileLayout()})`, runtime);
});

test('relative dates count from the last feed and the last sleep', () => {
  const nodes = renderNodes({ ...snapshot, palettes: PALETTES });
  assert.deepEqual(collectProp(nodes, 'date'), [Date.parse(FEED_START), Date.parse(SLEEP_END)]);
});

test('three buttons link to Quick Entry', () => {
  const nodes = renderNodes({ ...snapshot, palettes: PALETTES });
  assert.deepEqual(collectProp(nodes, 'destination'), [
    'cradlenote://log/nursing?babyId=mia',
    'cradlenote://log/formula?babyId=mia',
    'cradlenote://log/sleep?babyId=mia',
  ]);
});

test("every node type is supported by the library's Swift renderer", () => {
  const rendererPath = path.join(LIBRARY_DIRECTORY, 'ios/Widgets/DynamicView.swift');
  const rendererSource = readFileSync(rendererPath, 'utf8');
  for (const { type } of renderNodes({ ...snapshot, palettes: PALETTES })) {
    assert.ok(rendererSource.includes(`case "${type}"`), `Unsupported node type: ${type}`);
  }
});

test('the signed-out widget renders its prompt', () => {
  const nodes = renderNodes({ ...EMPTY_WIDGET, palettes: PALETTES });
  assert.deepEqual(collectProp(nodes, 'text'), ['Cradlenote', EMPTY_WIDGET.text]);
});

test('the widget renders with the empty props of the widget gallery', () => {
  assert.deepEqual(collectProp(renderNodes({}), 'text'), ['Cradlenote']);
});
