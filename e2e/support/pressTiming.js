/* Times how soon a touch shows. */
const { dispatchTouch } = require('./gestures');
const { definePaintTimer, readFrameDelay } = require('./timing');

const PRESS_TIMEOUT_MS = 1000;
const AMBIENT_WINDOW_MS = 80;

/** Runs in the page: returns a point on each gesture target under `rootSelector` that a finger can reach now. */
function findTouchPoints(rootSelector) {
  // The browser build of gesture-handler sets touch-action on every target.
  const targetSelector = '[style*="touch-action"]';
  const isScrolledOrSwiped = target =>
    getComputedStyle(target).overflowY === 'auto' ||
    target.querySelector('[data-testid="story-page"]');
  return [...document.querySelectorAll(`${rootSelector} ${targetSelector}`)]
    .filter(target => !isScrolledOrSwiped(target))
    .flatMap(target => {
      const { x, y, width, height } = target.getBoundingClientRect();
      const point = { x: x + width / 2, y: y + height / 3 };
      const touched = document.elementFromPoint(point.x, point.y);
      return touched?.closest(targetSelector) === target ? [point] : [];
    });
}

/**
 * Runs in the page. Sets `window.frameDelay` to the time from the next touch to
 * the first frame in which an element appears, moves by a pixel, fades by a
 * tenth or is redrawn. The guide hand does not count, nor does any element that
 * changes in the `ambientWindowMs` before this resolves.
 */
async function watchForPress(ambientWindowMs) {
  const observerOptions = { subtree: true, childList: true, attributes: true };
  const ambientElements = new Set();
  const ambientObserver = new MutationObserver(records =>
    records.forEach(({ target }) => ambientElements.add(target)),
  );
  ambientObserver.observe(document.body, observerOptions);
  await new Promise(resolve => setTimeout(resolve, ambientWindowMs));
  ambientObserver.disconnect();

  const describeElement = element => ({
    box: element.getBoundingClientRect(),
    opacity: Number(getComputedStyle(element).opacity),
  });
  const restingStates = new Map(
    [...document.querySelectorAll('#root *')].map(element => [
      element,
      describeElement(element),
    ]),
  );
  const hasChanged = element => {
    const { box, opacity } = describeElement(element);
    const resting = restingStates.get(element);
    if (!resting || element instanceof SVGElement) {
      return box.width > 0;
    }
    const hasMoved = ['left', 'top', 'right', 'bottom'].some(
      edge => Math.abs(box[edge] - resting.box[edge]) >= 1,
    );
    return (
      (hasMoved && opacity > 0) || Math.abs(opacity - resting.opacity) >= 0.1
    );
  };
  const isVisibleChange = ({ target, addedNodes }) =>
    !ambientElements.has(target) &&
    !target.closest('[data-testid="guide-hand"]') &&
    [target, ...addedNodes]
      .filter(node => node instanceof Element)
      .some(hasChanged);

  window.frameDelay = new Promise(resolve => {
    const handleTouch = event => {
      const observer = new MutationObserver(records => {
        if (records.some(isVisibleChange)) {
          observer.disconnect();
          resolve(window.measureUntilPaint(event));
        }
      });
      observer.observe(document.body, observerOptions);
    };
    window.addEventListener('pointerdown', handleTouch, {
      capture: true,
      once: true,
    });
  });
}

/**
 * Touches target number `index`, modulo their count, of those under
 * `rootSelector`. Returns the time until the touch shows, or Infinity if it
 * does not. The touch is cancelled, so it answers nothing.
 */
async function measurePressFeedback(page, rootSelector, index) {
  await page.evaluate(definePaintTimer);
  await page.evaluate(watchForPress, AMBIENT_WINDOW_MS);
  const points = await page.evaluate(findTouchPoints, rootSelector);
  await dispatchTouch(page, 'touchStart', [points[index % points.length]]);
  const delay = await readFrameDelay(page, PRESS_TIMEOUT_MS);
  await dispatchTouch(page, 'touchCancel', []);
  return delay ?? Infinity;
}

module.exports = { measurePressFeedback };
