const fs = require('node:fs');
const path = require('node:path');
const { FONTS_DIRECTORY } = require('../../scripts/shared/paths');

const TEMPLATE_PATH = path.join(__dirname, '../index.html');
const LOTTIE_WASM_PATH = path.join(
  path.dirname(require.resolve('@lottiefiles/dotlottie-web')),
  'dotlottie-player.wasm',
);

function formatFontFaces() {
  return fs
    .readdirSync(FONTS_DIRECTORY)
    .filter(fileName => fileName.endsWith('.ttf'))
    .map(
      fileName =>
        `@font-face { font-family: '${path.basename(fileName, '.ttf')}'; src: url('/assets/src/assets/fonts/${fileName}'); }`,
    )
    .join('\n');
}

function renderPage(searchParams) {
  const isProduction = searchParams.get('build') === 'production';
  const bundleQuery = new URLSearchParams({
    platform: 'web',
    dev: !isProduction,
    minify: isProduction,
  });
  return fs
    .readFileSync(TEMPLATE_PATH, 'utf8')
    .replace('/* FONT_FACES */', formatFontFaces())
    .replace('BUNDLE_QUERY', bundleQuery);
}

/** Serves the page and Lottie's renderer, and leaves bundles and assets to Metro. */
function servePage(request, response, next) {
  const { pathname, searchParams } = new URL(request.url, 'http://127.0.0.1');
  if (pathname === '/') {
    response.setHeader('Content-Type', 'text/html; charset=utf-8');
    response.end(renderPage(searchParams));
  } else if (pathname === '/dotlottie-player.wasm') {
    response.setHeader('Content-Type', 'application/wasm');
    response.end(fs.readFileSync(LOTTIE_WASM_PATH));
  } else {
    next();
  }
}

module.exports = { servePage };
