/* The native code cannot be compiled without the platform SDKs, so these tests parse and compare it. */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const glob = require('fast-glob');

const readSource = filePath => fs.readFileSync(filePath, 'utf8');
const findNames = (source, pattern) =>
  [...new Set([...source.matchAll(pattern)].map(match => match[1]))].sort();

const ANDROID_DIRECTORY = 'android/app/src/main/java/hk/dinosteps/app';
const ADAPTER = readSource('src/services/BillingService/createStoreBilling.js');
const KOTLIN = readSource(`${ANDROID_DIRECTORY}/DinoBillingModule.kt`);
const SWIFT = readSource('ios/DinoSteps/DinoBilling.swift');
const OBJECTIVE_C = readSource('ios/DinoSteps/DinoBilling.m');
const CALLED_METHODS = findNames(ADAPTER, /nativeModule\s*\.(\w+)\(/g);

test('every Kotlin and Swift file parses', () => {
  const filePaths = glob.sync([
    `${ANDROID_DIRECTORY}/*.kt`,
    'ios/DinoSteps/*.swift',
  ]);

  const output = execFileSync(
    process.execPath,
    ['scripts/findNativeSyntaxErrors.js', ...filePaths],
    { encoding: 'utf8' },
  );

  expect(filePaths).not.toHaveLength(0);
  expect(output).toBe('');
});

test('Kotlin exports the methods that JavaScript calls, and those of an event emitter', () => {
  expect(findNames(KOTLIN, /@ReactMethod\s+fun (\w+)/g)).toEqual(
    [...CALLED_METHODS, 'addListener', 'removeListeners'].sort(),
  );
});

test('Swift exports the methods that JavaScript calls, except Play’s acknowledgement', () => {
  expect(findNames(SWIFT, /@objc\((\w+):/g)).toEqual(
    CALLED_METHODS.filter(name => name !== 'acknowledgePurchase'),
  );
});

test('the Objective-C declarations have the Swift selectors', () => {
  const declaredSelectors = OBJECTIVE_C.split('RCT_EXTERN_METHOD')
    .slice(1)
    .map(declaration => declaration.match(/\w+:/g).join(''));

  expect(declaredSelectors.sort()).toEqual(
    findNames(SWIFT, /@objc\(([\w:]+:)\)/g),
  );
});

test('the event name is the same in all three languages', () => {
  const eventNames = [ADAPTER, KOTLIN, SWIFT].map(
    source => source.match(/changed_?event = ["'](\w+)/i)[1],
  );

  expect(new Set(eventNames).size).toBe(1);
});

test('the module has the same name in all three languages', () => {
  const moduleNames = [
    readSource('src/services/createServices.js').match(/NativeModules\.(\w+)/),
    KOTLIN.match(/val NAME = "(\w+)"/),
    SWIFT.match(/@objc\((\w+)\)/),
    OBJECTIVE_C.match(/RCT_EXTERN_MODULE \((\w+)/),
  ].map(match => match[1]);

  expect(new Set(moduleNames).size).toBe(1);
});

test('both native projects register the module', () => {
  const xcodeProject = readSource('ios/DinoSteps.xcodeproj/project.pbxproj');

  expect(readSource(`${ANDROID_DIRECTORY}/MainApplication.kt`)).toContain(
    'add(DinoBillingPackage())',
  );
  expect(xcodeProject).toContain('/* DinoBilling.swift in Sources */,');
  expect(xcodeProject).toContain('/* DinoBilling.m in Sources */,');
});

test('both native projects ship the audio directory', () => {
  const xcodeProject = readSource('ios/DinoSteps.xcodeproj/project.pbxproj');

  expect(readSource('android/app/build.gradle')).toContain('"audio/**"');
  expect(xcodeProject).toMatch(
    /folder; name = audio; path = \.\.\/src\/assets\/audio;/,
  );
  expect(xcodeProject).toContain('/* audio in Resources */,');
});

test('the Xcode project compiles every Swift file', () => {
  const xcodeProject = readSource('ios/DinoSteps.xcodeproj/project.pbxproj');

  expect(findNames(xcodeProject, /(\w+\.swift) in Sources \*\/,/g)).toEqual(
    glob.sync('*.swift', { cwd: 'ios/DinoSteps' }).sort(),
  );
});

test('Info.plist names the scene delegate that iOS 27 requires', () => {
  const [, className] = readSource('ios/DinoSteps/Info.plist').match(
    /UISceneDelegateClassName<\/key>\s*<string>\$\(PRODUCT_MODULE_NAME\)\.(\w+)/,
  );

  expect(readSource(`ios/DinoSteps/${className}.swift`)).toContain(
    `class ${className}: UIResponder, UIWindowSceneDelegate`,
  );
});
