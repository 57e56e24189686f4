/* Jest and the preview run worklets on the JavaScript thread, where these faults do not show. */
import fs from 'node:fs';
import glob from 'fast-glob';
import { findWorkletFaults } from '../support/findWorkletFaults';

const WORKLET_MARKER = /'worklet'|react-native-reanimated/;

const findSampleFaults = source => findWorkletFaults(source, 'src/sample.js');

test('no worklet captures a value that fails on the UI thread', () => {
  const files = glob
    .sync('src/**/*.js')
    .map(filePath => [fs.readFileSync(filePath, 'utf8'), filePath])
    .filter(([source]) => WORKLET_MARKER.test(source));

  expect(files).not.toHaveLength(0);
  expect(files.flatMap(file => findWorkletFaults(...file))).toEqual([]);
});

test.each([
  [
    'a lodash function',
    "import clamp from 'lodash/clamp'; useAnimatedStyle(() => clamp(1, 0, 2));",
    'clamp is not a worklet',
  ],
  [
    'a plain function of another module',
    "import { pickItem } from './utils/random'; useDerivedValue(() => pickItem([]));",
    'pickItem is not a worklet',
  ],
  [
    'a callback called without scheduleOnRN',
    "const onEnd = useLatestCallback(save); function end() { 'worklet'; onEnd(); }",
    'onEnd is not a worklet',
  ],
  [
    'a worklet that is defined later',
    "function first() { 'worklet'; second(); } function second() { 'worklet'; }",
    'second is captured before it is defined',
  ],
  [
    'a captured default parameter',
    "const STEP = 1; function move(step = STEP) { 'worklet'; }",
    'STEP is used in a default parameter',
  ],
])('the check reports %s', (_, source, expectedFault) => {
  expect(findSampleFaults(source)).toEqual([
    expect.stringContaining(expectedFault),
  ]);
});
