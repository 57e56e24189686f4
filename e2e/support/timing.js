/* Measurements inside the page, for the benchmarks. */
const { dispatchTouch, getCenter } = require('./gestures');

const PHONE_CPU_SLOWDOWN = 4;
const PRESS_TIMEOUT_MS = 1000;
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
 * Runs in the page. Resolves the time from the next `eventName` to the end of
 * the first frame in which the page has changed, or has gained `selector`.
 */
function watchNextFrame({ eventName, selector }) {
  window.frameDelay = new Promise(resolve => {
    const handleEvent = event => {
      const observer = new MutationObserver(() => {
        if (!selector || document.querySelector(selector)) {
          observer.disconnect();
          // A timeout set in a frame callback runs once that frame has been painted.
          requestAnimationFrame(() =>
            setTimeout(() => resolve(performance.now() - event.timeStamp)),
          );
        }
      });
      const root = selector
        ? document.body
        : event.target.closest('[role="button"]');
      observer.observe(root, {
        subtree: true,
        childList: true,
        attributes: true,
      });
    };
    window.addEventListener(eventName, handleEvent, {
      capture: true,
      once: true,
    });
  });
}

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

/**
 * Returns the time from touching the button at `point` to the frame that shows
 * the press, or null if nothing shows. The touch is cancelled, so it answers nothing.
 */
async function measurePressFeedback(page, point) {
  await page.evaluate(watchNextFrame, { eventName: 'pointerdown' });
  await dispatchTouch(page, 'touchStart', [point]);
  const delay = await readFrameDelay(page, PRESS_TIMEOUT_MS);
  await dispatchTouch(page, 'touchCancel', []);
  return delay;
}

/** Returns the time from releasing `testId` to the frame that shows `selector`. */
async function measureTapUntil(page, testId, selector) {
  const point = await getCenter(page, testId);
  await page.evaluate(watchNextFrame, { eventName: 'pointerup', selector });
  await dispatchTouch(page, 'touchStart', [point]);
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
  getMedian,
  getPercentile,
  measureInterleaved,
  measurePressFeedback,
  measureTapUntil,
  readLaunchMs,
  roundFigure,
  slowDownCpu,
  watchLaunch,
};
