import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { runNodeScript } from './commands';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets/images', 'modules', 'plugins'];
const FORBIDDEN_ANDROID_PERMISSION = /RECORD_AUDIO|LOCATION|EXTERNAL_STORAGE|READ_MEDIA/;
const FORBIDDEN_IOS_PERMISSION = /NS(Microphone|Location\w*)UsageDescription/;

type ReadProjectFile = (filePath: string) => string;

const listPermissionTags = (manifest: string): string[] => manifest.match(/<uses-permission [^>]+>/g) ?? [];
const isRemoval = (tag: string): boolean => tag.includes('tools:node="remove"');

function checkAndroidProject(readFile: ReadProjectFile): void {
  const manifest = readFile('android/app/src/main/AndroidManifest.xml');
  const requestedTags = listPermissionTags(manifest).filter((tag) => !isRemoval(tag));
  assert.deepEqual(
    requestedTags.filter((tag) => FORBIDDEN_ANDROID_PERMISSION.test(tag)),
    [],
  );
  assert.match(manifest, /android:allowBackup="false"/);
  const removedTags = listPermissionTags(readFile('android/app/src/release/AndroidManifest.xml')).filter(
    isRemoval,
  );
  assert.ok(
    removedTags.some((tag) => tag.includes('permission.INTERNET')),
    'The release manifest keeps INTERNET',
  );
  assert.match(readFile('android/gradle.properties'), /^expo\.camera\.barcode-scanner-enabled=false$/m);
}

function checkIosProject(readFile: ReadProjectFile): void {
  const infoPlist = readFile('ios/Flatleaf/Info.plist');
  assert.doesNotMatch(infoPlist, FORBIDDEN_IOS_PERMISSION);
  assert.match(infoPlist, /NSCameraUsageDescription/);
  assert.match(infoPlist, /UIBackgroundModes<\/key>\s*<array>\s*<string>audio/);
  assert.match(readFile('ios/Podfile.properties.json'), /"expo\.camera\.barcode-scanner-enabled": "false"/);
}

/** Generates both native projects in `projectDirectory`, and checks their permissions and settings. */
export async function checkNativeProjects(projectDirectory: string): Promise<void> {
  for (const input of PREBUILD_INPUTS) cpSync(input, path.join(projectDirectory, input), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  const templatePath = path.resolve('node_modules/expo/template.tgz');
  runNodeScript('expo/bin/cli', ['prebuild', '--no-install', '--template', templatePath], projectDirectory);

  const readFile: ReadProjectFile = (filePath) => readFileSync(path.join(projectDirectory, filePath), 'utf8');
  checkAndroidProject(readFile);
  checkIosProject(readFile);
}
