const path = require('node:path');

const { transformSync } = require('@babel/core');
const { buildSync } = require('esbuild');

/**
 * Bundles the module at `entryPath` into a script that defines its exports as the variable `globalName`.
 * Classes and block scoping are compiled away: in a worklet, closures over `for (let …)` share one variable.
 *
 * @param {string} entryPath
 * @param {string} globalName
 * @returns {string}
 */
function bundleForHermes(entryPath, globalName) {
  const { outputFiles } = buildSync({
    absWorkingDir: path.resolve(__dirname, '..'),
    entryPoints: [entryPath],
    bundle: true,
    format: 'iife',
    globalName,
    target: 'es2016',
    write: false,
  });
  return transformSync(outputFiles[0].text, {
    babelrc: false,
    configFile: false,
    compact: false,
    comments: false,
    sourceType: 'script',
    plugins: [
      require.resolve('@babel/plugin-transform-block-scoping'),
      require.resolve('@babel/plugin-transform-classes'),
    ],
  }).code;
}

module.exports = { bundleForHermes };
