import escape from 'lodash/escape';
import uniq from 'lodash/uniq';

/** A4 in points. */
export const PAGE_SIZE = { width: 595, height: 842 };

/** The drawing area of a page. It is shorter than the paper, so that rounding cannot add a blank page. */
export const PAGE_VIEW_BOX = { width: PAGE_SIZE.width, height: 838 };

// The quotes are part of the pattern, so that escaped user text cannot match it.
const ASSET_REFERENCE = /"asset:(font|illustration)\/([\w-]+)"/g;

/** Returns an SVG element that draws artwork/<id>.svg. */
export function formatIllustration({ id, x, y, width, height = width }) {
  return `<image href="asset:illustration/${id}" x="${x}" y="${y}" width="${width}" height="${height}"/>`;
}

/**
 * Returns an SVG element with `text` escaped and its baseline at `y`.
 * `fontFamily` is one of FONTS; the system font supplies any missing glyph.
 */
export function formatText({
  text,
  x,
  y,
  size,
  color,
  fontFamily,
  anchor = 'middle',
}) {
  return `<text x="${x}" y="${y}" text-anchor="${anchor}" font-family="${fontFamily}, sans-serif" font-size="${size}" fill="${color}">${escape(text)}</text>`;
}

function formatFontFace(fontFamily) {
  return `@font-face { font-family: "${fontFamily}"; src: url("asset:font/${fontFamily}"); }`;
}

/**
 * Returns the HTML of a document. Each of `pages` is SVG markup in the units of
 * PAGE_VIEW_BOX, because the two phones print a CSS pixel at different sizes.
 * `fontFamilies` lists the FONTS to embed.
 */
export function formatDocument({ title, language, fontFamilies, pages }) {
  const viewBox = `0 0 ${PAGE_VIEW_BOX.width} ${PAGE_VIEW_BOX.height}`;
  return `<!DOCTYPE html>
<html lang="${language === 'en' ? 'en-GB' : 'zh-Hant-HK'}">
<head>
<meta charset="utf-8">
<title>${escape(title)}</title>
<style>
${uniq(fontFamilies).map(formatFontFace).join('\n')}
@page { size: A4; margin: 0; }
body { margin: 0; }
body > svg { display: block; width: 100%; }
body > svg + svg { page-break-before: always; }
</style>
</head>
<body>${pages.map(page => `<svg viewBox="${viewBox}">${page}</svg>`).join('')}</body>
</html>`;
}

/**
 * Replaces each asset reference of `html` with the URL that
 * `assetLoaders.font(fontFamily)` or `assetLoaders.illustration(id)` resolves.
 */
export async function embedAssets(html, assetLoaders) {
  const urlsByReference = new Map();
  for (const [reference, kind, name] of html.matchAll(ASSET_REFERENCE)) {
    if (!urlsByReference.has(reference)) {
      urlsByReference.set(reference, await assetLoaders[kind](name));
    }
  }
  return html.replace(
    ASSET_REFERENCE,
    reference => `"${urlsByReference.get(reference)}"`,
  );
}
