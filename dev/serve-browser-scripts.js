const path = require('node:path');

const { build } = require('esbuild');
const serveStatic = require('serve-static');

const serveModuleDirectory = (directory) =>
  serveStatic(path.resolve(__dirname, '../node_modules', directory));

const VENDOR_HANDLERS = new Map([
  ['canvaskit', serveModuleDirectory('canvaskit-wasm/bin/full')],
  ['ort', serveModuleDirectory('onnxruntime-web/dist')],
  ['pdfjs', serveModuleDirectory('pdfjs-dist')],
]);

async function serveWorker(workerName, response) {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, 'browser/workers', `${workerName}.ts`)],
    bundle: true,
    format: 'esm',
    external: ['/vendor/*', 'fs', 'path'],
    write: false,
  });
  response.writeHead(200, { 'Content-Type': 'text/javascript', 'Service-Worker-Allowed': '/' });
  response.end(outputFiles[0].contents);
}

/** Serves what Metro cannot bundle: `/vendor/LIBRARY/…` from node_modules, and `/workers/NAME.js`. */
function serveBrowserScripts(request, response, next) {
  const [, workerName] = /^\/workers\/([\w-]+)\.js$/.exec(request.url) ?? [];
  if (workerName)
    return serveWorker(workerName, response).catch((error) => response.writeHead(500).end(error.message));

  const [, vendorName, filePath] = /^\/vendor\/(\w+)(\/.*)$/.exec(request.url) ?? [];
  const serveVendorFile = VENDOR_HANDLERS.get(vendorName);
  if (!serveVendorFile) return next();
  request.url = filePath;
  if (filePath.endsWith('.mjs')) response.setHeader('Content-Type', 'text/javascript');
  return serveVendorFile(request, response, () => response.writeHead(404).end());
}

module.exports = { serveBrowserScripts };
