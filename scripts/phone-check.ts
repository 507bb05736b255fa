// Checks what can be checked of the phone apps without Xcode or an Android SDK.
import assert from 'node:assert/strict';
import {existsSync, mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {root} from './lib/install.js';
import {run} from './lib/processes';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

type Linked = Record<
  string,
  {platforms: Partial<Record<Platform, unknown>>} | undefined
>;

const app = join(root, 'app');
const modules = join(root, 'node_modules');
const out = join(root, '.cache/phone');

const FIREBASE_FILES = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

const read = (...path: string[]): string => readFileSync(join(...path), 'utf8');
const megabytes = (file: string): string =>
  `${(statSync(file).size / 1e6).toFixed(1)} MB`;

/** Every dependency with native code is linked; Firebase only with its file. */
async function checkAutolinking(): Promise<void> {
  const config = await run('react-native', ['config'], {
    cwd: app,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const linked = (JSON.parse(config) as {dependencies: Linked}).dependencies;
  const {dependencies} = JSON.parse(read(app, 'package.json')) as {
    dependencies: Record<string, string>;
  };
  for (const platform of PLATFORMS) {
    const hasFirebase = existsSync(join(app, FIREBASE_FILES[platform]));
    const expected = Object.keys(dependencies).filter(
      name =>
        ['build.gradle', 'build.gradle.kts'].some(file =>
          existsSync(join(modules, name, 'android', file)),
        ) &&
        (hasFirebase || !name.startsWith('@react-native-firebase/')),
    );
    const actual = Object.keys(linked).filter(
      name => linked[name]?.platforms[platform],
    );
    assert.deepEqual(actual.sort(), expected.sort());
    console.log(`${platform}: ${actual.length} native libraries are linked`);
  }
}

async function checkCodegen(): Promise<void> {
  const script = 'react-native/scripts/generate-codegen-artifacts.js';
  await run('node', [
    join(modules, script),
    ...['--path', app, '--targetPlatform', 'all'],
    ...['--outputPath', out, '--forceOutputPath'],
  ]);
  const generated = join(out, 'build/generated/ios/ReactCodegen');
  assert.match(
    read(generated, 'RCTThirdPartyComponentsProvider.mm'),
    /RNDatePicker/,
  );
  assert.doesNotMatch(
    read(generated, 'RCTModuleProviders.mm'),
    /RNDatePickerManager/,
    'The date picker is not patched. Run: npx patch-package',
  );
  console.log('codegen: the date picker is a view and no module provider');
}

async function checkBundle(platform: Platform): Promise<void> {
  const bundle = join(out, `${platform}.js`);
  const bytecode = join(out, `${platform}.hbc`);
  // Unminified, as the native builds hand it to Hermes.
  await run(
    'react-native',
    [
      ...['bundle', '--platform', platform, '--entry-file', 'index.js'],
      ...['--dev', 'false', '--minify', 'false', '--bundle-output', bundle],
    ],
    {cwd: app},
  );
  const host = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  await run(join(modules, 'hermes-compiler/hermesc', host, 'hermesc'), [
    ...['-O', '-w', '-emit-binary', '-out', bytecode, bundle],
  ]);
  console.log(`${platform}: ${megabytes(bytecode)} of Hermes bytecode`);
}

rmSync(out, {recursive: true, force: true});
mkdirSync(out, {recursive: true});
await checkAutolinking();
await checkCodegen();
for (const platform of PLATFORMS) {
  await checkBundle(platform);
}
