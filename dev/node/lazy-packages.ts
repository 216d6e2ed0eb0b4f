// These packages take long to load, and most runs need none of them, so each is loaded on its first use.
// Node's own loader runs pdfjs-dist, an ES module that imports its worker dynamically. Jest's cannot.
const requireWithNode = process.getBuiltinModule('node:module').createRequire(__filename);

export function loadCanvas(): typeof import('@napi-rs/canvas') {
  return requireWithNode('@napi-rs/canvas');
}

export function loadHeicDecoder(): typeof import('heic-decode') {
  return requireWithNode('heic-decode');
}

export function loadPdfjs(): typeof import('pdfjs-dist') {
  return requireWithNode('pdfjs-dist/legacy/build/pdf.mjs');
}
