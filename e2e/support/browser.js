const { chromium } = require('playwright-core');
const which = require('which');
const { recordPage, ...recordingGetters } = require('./browserRecording');

const DEFAULT_VIEWPORT = { width: 390, height: 844 };
const ACTION_TIMEOUT_MS = 30_000;
const LOAD_TIMEOUT_MS = 180_000;

let browserPromise;
const openedPages = [];

function launchBrowser() {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: ['--autoplay-policy=no-user-gesture-required'],
  });
}

/**
 * Opens the preview at PREVIEW_URL in a touch-capable page with empty storage.
 * `query` is an object or a query string; `viewport` is `{ width, height }`, and
 * `insets` is the `{ top, bottom }` that the system bars would cover.
 */
async function openApp({
  query = {},
  viewport = DEFAULT_VIEWPORT,
  deviceScaleFactor = 1,
  insets = {},
} = {}) {
  browserPromise ??= launchBrowser();
  const browser = await browserPromise;
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor,
    hasTouch: true,
    timezoneId: 'Asia/Hong_Kong',
  });
  openedPages.push(page);
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);
  await recordPage(page);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

  const url = new URL(process.env.PREVIEW_URL);
  url.search = new URLSearchParams(query).toString();
  await page.goto(url.href);
  await page.waitForFunction(() => document.fonts.status === 'loaded');
  return page;
}

/** Closes the pages opened since the last call, and returns them. */
async function closePages() {
  const pages = openedPages.splice(0);
  await Promise.all(pages.map(page => page.close()));
  return pages;
}

async function closeBrowser() {
  const browser = await browserPromise;
  browserPromise = undefined;
  await browser?.close();
}

module.exports = { ...recordingGetters, closeBrowser, closePages, openApp };
