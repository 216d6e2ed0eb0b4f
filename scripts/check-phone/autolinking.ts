import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';

import packageJson from '@/package.json';

import { PLATFORMS, runNodeScript, type PhonePlatform } from './commands';

const ONNX_RUNTIME_DIRECTORY = 'node_modules/onnxruntime-react-native';
/** Native builds from 1.29 on send telemetry, and the published package takes the newest one. */
const ONNX_RUNTIME_VERSION = '1.24.3';

function listLinkedModules(platform: PhonePlatform): string[] {
  const runAutolinking = (command: string, platformName: string) =>
    JSON.parse(runNodeScript('expo/bin/autolinking', [command, '--platform', platformName, '--json']));
  const expoModules: { packageName: string }[] = runAutolinking(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  ).modules;
  const reactNativeModules = Object.keys(runAutolinking('react-native-config', platform).dependencies);
  return [...expoModules.map(({ packageName }) => packageName), ...reactNativeModules];
}

function listExpectedModules(platform: PhonePlatform): string[] {
  const hasNativeCode = (directory: string) =>
    platform === 'android'
      ? ['build.gradle', 'build.gradle.kts'].some((name) => existsSync(`${directory}/android/${name}`))
      : [directory, `${directory}/ios`].some(
          (candidate) =>
            existsSync(candidate) && readdirSync(candidate).some((name) => name.endsWith('.podspec')),
        );
  const dependencies = Object.keys(packageJson.dependencies).filter((name) => name !== 'react-native');
  return [
    ...dependencies.filter((name) => hasNativeCode(`node_modules/${name}`)),
    ...readdirSync('modules').filter((name) => hasNativeCode(`modules/${name}`)),
  ];
}

function checkOnnxRuntimeVersion(): void {
  const gradle = readFileSync(`${ONNX_RUNTIME_DIRECTORY}/android/build.gradle`, 'utf8');
  const podspec = readFileSync(`${ONNX_RUNTIME_DIRECTORY}/onnxruntime-react-native.podspec`, 'utf8');
  assert.ok(
    gradle.includes(`onnxruntime-android:${ONNX_RUNTIME_VERSION}@aar`),
    'Gradle does not pin ONNX Runtime',
  );
  assert.ok(
    podspec.includes(`"onnxruntime-c", "${ONNX_RUNTIME_VERSION}"`),
    'The podspec does not pin ONNX Runtime',
  );
}

/** Checks that each dependency and local module with native code is linked, and from which source. */
export async function checkAutolinking(): Promise<void> {
  for (const platform of PLATFORMS) {
    const linkedModules = listLinkedModules(platform);
    const missingModules = listExpectedModules(platform).filter((name) => !linkedModules.includes(name));
    assert.deepEqual(missingModules, [], `Autolinking misses modules on ${platform}`);
  }
  // The prebuilt expo-camera links ML Kit, which uploads metrics. The prebuilt expo-speech lacks our patch.
  for (const name of ['expo-camera', 'expo-speech']) {
    assert.ok(packageJson.expo.autolinking.android.buildFromSource.includes(name), `${name} is prebuilt`);
  }
  checkOnnxRuntimeVersion();
}
