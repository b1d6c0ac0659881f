/**
 * Checks the production variant: its native permissions, and that both phone bundles compile and
 * contain no development code. Usage: npm run check:release
 */
import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { readProjectFile, resolveProjectPath } from './projectFiles';
import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = 'build/release';
const PRODUCTION_OPTIONS = { env: { APP_VARIANT: 'production' } };
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/?(dev|test|e2e|bench|scripts|node_modules\/(react-dom|react-native-web))\/|\.test\.js$/;
const BLOCKED_PERMISSIONS = [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

function getPermissionNames(permissions) {
  return permissions.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort();
}

function checkAndroidConfig({ manifest: { manifest }, gradleProperties }) {
  const permissions = manifest['uses-permission'];
  const blockedPermissions = permissions.filter(({ $ }) => $['tools:node'] === 'remove');
  const requestedPermissions = permissions.filter((entry) => !blockedPermissions.includes(entry));
  assert.deepEqual(getPermissionNames(requestedPermissions), ['CAMERA', 'VIBRATE']);
  assert.deepEqual(getPermissionNames(blockedPermissions), BLOCKED_PERMISSIONS);
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
  assert.ok(
    gradleProperties.some(({ key }) => key === 'AsyncStorage_db_size_in_MB'),
    'gradle.properties must set AsyncStorage_db_size_in_MB',
  );
}

function checkIosConfig({ infoPlist }) {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), [
    'NSCameraUsageDescription',
    // expo-dev-launcher adds this key, and a build phase of its own removes it outside Debug.
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
}

function checkNativeConfig() {
  const output = runExpo(['config', '--type', 'introspect', '--json'], PRODUCTION_OPTIONS);
  const { android, ios } = JSON.parse(output)._internal.modResults;
  checkAndroidConfig(android);
  checkIosConfig(ios);
  console.log('Permissions are as expected.');
}

function checkBundle(platform, bundlePath) {
  const { sources } = JSON.parse(readProjectFile(`${bundlePath}.map`));
  assert.ok(sources.includes('/src/App.js'), `${bundlePath}.map must list /src/App.js`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  const sizeMb = statSync(resolveProjectPath(bundlePath)).size / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(1)} MB, ${sources.length} modules, none from dev/.`);
}

function checkBundles() {
  // React Native ships no Hermes compiler for Linux on Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const bytecodeFlags = hasHermesCompiler ? [] : ['--no-bytecode'];
  runExpo(
    ['export', '--output-dir', OUTPUT_DIRECTORY, '--source-maps', ...bytecodeFlags],
    PRODUCTION_OPTIONS,
  );
  const { fileMetadata } = JSON.parse(readProjectFile(`${OUTPUT_DIRECTORY}/metadata.json`));
  for (const platform of ['android', 'ios']) {
    checkBundle(platform, `${OUTPUT_DIRECTORY}/${fileMetadata[platform].bundle}`);
  }
}

checkNativeConfig();
checkBundles();
