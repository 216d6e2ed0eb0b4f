import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { OCR_LANGUAGES } from '@/lib/ocr/languages';

import { PLATFORMS, runNodeScript, type PhonePlatform } from './commands';

const ADAPTERS_DIRECTORY = 'lib/platform/device';
const MODELS_DIRECTORY = 'assets/ocr';

interface ExportMetadata {
  fileMetadata: Record<PhonePlatform, { bundle: string; assets: { ext: string }[] }>;
}

const readJson = <Value>(filePath: string): Value => JSON.parse(readFileSync(filePath, 'utf8'));

function checkSources(platform: PhonePlatform, sources: string[]): void {
  const adapterPaths = [
    ...readdirSync(ADAPTERS_DIRECTORY).filter((name) => /^[\w-]+\.tsx?$/.test(name)),
    'generated/vision-worklet.js',
  ].map((name) => `/${ADAPTERS_DIRECTORY}/${name}`);
  const missingPaths = adapterPaths.filter((adapterPath) => !sources.includes(adapterPath));
  assert.deepEqual(missingPaths, [], `The ${platform} bundle lacks phone adapters`);
  const devPaths = sources.filter((source) => source.startsWith('/dev/'));
  assert.deepEqual(devPaths, [], `The ${platform} bundle contains dev code`);
}

/** Exports both Hermes bundles and checks what they contain. */
export async function checkBundles(outputDirectory: string): Promise<void> {
  // The Hermes compiler ships only for x86-64 on Linux.
  const bytecodeOptions = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runNodeScript('expo/bin/cli', [
    'export',
    ...platformOptions,
    ...bytecodeOptions,
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);

  const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
  for (const platform of PLATFORMS) {
    const { bundle, assets } = fileMetadata[platform];
    checkSources(
      platform,
      readJson<{ sources: string[] }>(path.join(outputDirectory, `${bundle}.map`)).sources,
    );
    const modelCount = assets.filter(({ ext }) => ext === 'onnx').length;
    assert.equal(
      modelCount,
      OCR_LANGUAGES.length,
      `The ${platform} export lacks models from ${MODELS_DIRECTORY}`,
    );
  }
}
