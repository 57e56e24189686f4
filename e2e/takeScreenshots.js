// Usage: npm run screenshots -- [NAME_SUBSTRING] [--size 320x568] [--language en|zhHant] [--target 44] [--workers 2]
// Each file of e2e/screenshots exports an array of `{ name, query, prepare(page) }`.
const path = require('node:path');
const { parseArgs } = require('node:util');
const createLimit = require('p-limit');
const { OUTPUT_DIRECTORY } = require('../scripts/shared/paths');
const {
  closeBrowser,
  getConsoleErrors,
  getPageErrors,
  openApp,
} = require('./support/browser');
const { auditLayout } = require('./support/layoutAudit');
const { loadDefinitions } = require('./support/definitions');
const { writeOverviewSheets } = require('./support/overviewSheets');
const { startPreview } = require('./support/preview');

const SCREENSHOTS_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'screenshots');
// The system bars of an iPhone SE (first generation), an iPhone 14 and an iPad Air.
const INSETS_BY_SIZE = {
  '320x568': { top: 20, bottom: 0 },
  '390x844': { top: 47, bottom: 34 },
  '820x1180': { top: 24, bottom: 20 },
};
const SIZES = Object.keys(INSETS_BY_SIZE);
const LANGUAGES = ['zhHant', 'en'];
const ENTRY_ANIMATION_MS = 600;

async function waitUntilRendered(page) {
  await page.waitForSelector('#root > *', { state: 'attached' });
  await page.waitForTimeout(ENTRY_ANIMATION_MS);
  await page.waitForFunction(() =>
    [...document.images].every(image => image.complete),
  );
}

/** Writes one screenshot and returns its path. A failed state is captured too, and sets the exit code. */
async function takeScreenshot(
  { name, query, prepare },
  { size, language, minimumTargetPoints },
) {
  const [width, height] = size.split('x').map(Number);
  const insets = INSETS_BY_SIZE[size];
  const page = await openApp({
    query: {
      build: 'production',
      language,
      ...Object.fromEntries(new URLSearchParams(query)),
    },
    viewport: { width, height },
    insets,
    deviceScaleFactor: width < 600 ? 2 : 1,
  });
  const label = `${size}/${language}/${name}`;
  try {
    await prepare?.(page);
    await waitUntilRendered(page);
  } catch (error) {
    console.error(`${label} failed: ${error.message}`);
    process.exitCode = 1;
  }
  const imagePath = path.join(SCREENSHOTS_DIRECTORY, `${label}.png`);
  await page.screenshot({ path: imagePath });
  const findings = await auditLayout(page, imagePath, {
    insets,
    minimumTargetPoints,
  });
  await page.close();
  new Set([
    ...findings,
    ...getPageErrors(page),
    ...getConsoleErrors(page),
  ]).forEach(message => console.warn(`${label}: ${message.slice(0, 400)}`));
  return imagePath;
}

async function takeScreenshots() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      size: { type: 'string', multiple: true, default: SIZES },
      language: { type: 'string', multiple: true, default: LANGUAGES },
      target: { type: 'string', default: '44' },
      workers: { type: 'string', default: '2' },
    },
  });
  const [nameFilter] = positionals;
  const screenshots = loadDefinitions('screenshots', nameFilter);
  const limitConcurrency = createLimit(Number(values.workers));
  const stopPreview = await startPreview();

  for (const size of values.size) {
    for (const language of values.language) {
      const imagePaths = await Promise.all(
        screenshots.map(screenshot =>
          limitConcurrency(() =>
            takeScreenshot(screenshot, {
              size,
              language,
              minimumTargetPoints: Number(values.target),
            }),
          ),
        ),
      );
      const sheetName = `${nameFilter ?? 'all'}_${size}_${language}`;
      const sheetPaths = await writeOverviewSheets(
        imagePaths,
        path.join(SCREENSHOTS_DIRECTORY, 'sheets', sheetName),
      );
      console.log(sheetPaths.join('\n'));
    }
  }

  await closeBrowser();
  stopPreview();
}

takeScreenshots();
