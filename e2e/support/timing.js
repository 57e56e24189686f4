/* Measurements inside the page, for the benchmarks. */
const { dispatchTouch, getCenter } = require('./gestures');

const PHONE_CPU_SLOWDOWN = 4;
const TAP_DURATION_MS = 100;
const OPENING_TIMEOUT_MS = 30_000;

function getPercentile(values, percentile) {
  const sorted = [...values].sort((first, second) => first - second);
  return sorted[Math.ceil((percentile / 100) * sorted.length) - 1];
}

const getMedian = values => getPercentile(values, 50);
const roundFigure = value => Math.round(value * 100) / 100;

/** Slows the page's CPU, and returns a function that restores its speed. */
async function slowDownCpu(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', {
    rate: PHONE_CPU_SLOWDOWN,
  });
  return () => session.send('Emulation.setCPUThrottlingRate', { rate: 1 });
}

/**
 * Runs in the page. Defines `measureUntilPaint(event)`, which resolves the time
 * from `event` until the page, as it is now, has been painted.
 */
function definePaintTimer() {
  window.measureUntilPaint = event =>
    new Promise(resolve => {
      // A new observer reports in the next frame, or in this one if it is under way.
      const observer = new ResizeObserver(() => {
        observer.disconnect();
        // The next task and the next frame both follow the paint. Either can be
        // first, because Chromium holds tasks back for 100 ms after a touch.
        const resolveDelay = () => resolve(performance.now() - event.timeStamp);
        window.scheduler.postTask(resolveDelay, { priority: 'user-blocking' });
        requestAnimationFrame(resolveDelay);
      });
      observer.observe(document.documentElement);
    });
}

/** Runs in the page. Sets `window.frameDelay` to the time from the next release to the first frame with `selector`. */
function watchForSelector(selector) {
  window.frameDelay = new Promise(resolve => {
    const handleRelease = event => {
      const observer = new MutationObserver(() => {
        if (document.querySelector(selector)) {
          observer.disconnect();
          resolve(window.measureUntilPaint(event));
        }
      });
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
      });
    };
    window.addEventListener('pointerup', handleRelease, {
      capture: true,
      once: true,
    });
  });
}

/** Returns `window.frameDelay`, or null if it has not resolved within `timeoutMs`. */
function readFrameDelay(page, timeoutMs) {
  return page.evaluate(
    delayMs =>
      Promise.race([
        window.frameDelay,
        new Promise(resolve => setTimeout(resolve, delayMs, null)),
      ]),
    timeoutMs,
  );
}

/** Returns the time from releasing `testId` to the frame that shows `selector`. */
async function measureTapUntil(page, testId, selector) {
  const point = await getCenter(page, testId);
  await page.evaluate(definePaintTimer);
  await page.evaluate(watchForSelector, selector);
  await dispatchTouch(page, 'touchStart', [point]);
  await page.waitForTimeout(TAP_DURATION_MS);
  await dispatchTouch(page, 'touchEnd', []);
  return readFrameDelay(page, OPENING_TIMEOUT_MS);
}

/** An init script: sets `window.launchMs` to the time from the bundle's first statement to Home's first frame. */
function watchLaunch() {
  const observer = new MutationObserver(() => {
    if (document.querySelector('[data-testid="home"]')) {
      observer.disconnect();
      requestAnimationFrame(() =>
        setTimeout(() => {
          window.launchMs = Date.now() - window.__BUNDLE_START_TIME__;
        }),
      );
    }
  });
  observer.observe(document, { subtree: true, childList: true });
}

async function readLaunchMs(page) {
  return (await page.waitForFunction(() => window.launchMs)).jsonValue();
}

/** Runs each of `measurers` `runCount` times, interleaved so that noise hits all alike. Returns their results by name. */
async function measureInterleaved(measurers, runCount) {
  const results = Object.fromEntries(
    Object.keys(measurers).map(name => [name, []]),
  );
  for (let run = 0; run < runCount; run += 1) {
    for (const [name, measure] of Object.entries(measurers)) {
      results[name].push(await measure());
    }
  }
  return results;
}

module.exports = {
  definePaintTimer,
  getMedian,
  getPercentile,
  measureInterleaved,
  measureTapUntil,
  readFrameDelay,
  readLaunchMs,
  roundFigure,
  slowDownCpu,
  watchLaunch,
};
