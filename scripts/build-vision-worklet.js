const fs = require('node:fs');
const path = require('node:path');

const { bundleForHermes } = require('./bundle-for-hermes');

const OUTPUT_PATH = path.resolve(__dirname, '../lib/platform/device/generated/vision-worklet.js');

/**
 * Wraps the vision engine in one self-contained worklet, so that its source can stay ordinary modules.
 * Separate worklets would lose hoisting and module state. Returns the output's path.
 */
function buildVisionWorklet() {
  const code = bundleForHermes('lib/vision/engine.ts', 'visionModule');
  const source = `export function loadVisionModule() {\n'worklet';\n${code}\nreturn visionModule;\n}\n`;
  // A running Metro watches the file, so a rename keeps it from reading a partial one.
  const temporaryPath = OUTPUT_PATH.replace(/\.js$/, `.${process.pid}.js`);
  fs.writeFileSync(temporaryPath, source);
  fs.renameSync(temporaryPath, OUTPUT_PATH);
  return OUTPUT_PATH;
}

module.exports = { buildVisionWorklet };
