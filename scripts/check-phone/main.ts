// Checks what can be known about the phone builds without a phone toolchain. docs/phone.md lists the checks.
import { withTemporaryDirectory } from '@/dev/node/temporary-directory';

import { checkAutolinking } from './autolinking';
import { checkBundles } from './bundles';
import { checkNativeProjects } from './native-projects';
import { checkNativeSyntax } from './native-syntax';
import { checkVisionWorklet } from './vision-worklet';

const CHECKS: Record<string, (temporaryDirectory: string) => Promise<void>> = {
  syntax: checkNativeSyntax,
  autolinking: checkAutolinking,
  prebuild: checkNativeProjects,
  worklet: checkVisionWorklet,
  bundles: checkBundles,
};

async function main(): Promise<void> {
  const requestedNames = process.argv.slice(2);
  for (const name of requestedNames.length > 0 ? requestedNames : Object.keys(CHECKS)) {
    await withTemporaryDirectory(CHECKS[name]);
    console.log(`ok: ${name}`);
  }
}

main().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
