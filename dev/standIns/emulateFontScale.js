import { Dimensions } from 'react-native';

// react-native-web sets `dir` on each outermost Text and on each TextInput.
const TEXT_SELECTOR = '[dir="auto"]:not([data-font-scale])';

/** Reads the prop from React's tree, since react-native-web does not pass it to the DOM. */
function getMaxFontSizeMultiplier(element) {
  const fiberKey = Object.keys(element).find(key =>
    key.startsWith('__reactFiber'),
  );
  let fiber = element[fiberKey];
  while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) {
    fiber = fiber.return;
  }
  return fiber?.memoizedProps.maxFontSizeMultiplier ?? Infinity;
}

function scaleText(element, fontScale) {
  const scale = Math.min(fontScale, getMaxFontSizeMultiplier(element));
  const { fontSize, lineHeight } = getComputedStyle(element);
  element.dataset.fontScale = scale;
  element.style.fontSize = `calc(${fontSize} * ${scale})`;
  if (lineHeight !== 'normal') {
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
}

/**
 * Stands in for the system text size, which react-native-web ignores. As on a
 * phone, Dimensions reports `fontScale`, and each text's size and line height
 * grow by it, up to the text's maxFontSizeMultiplier.
 */
export function emulateFontScale(fontScale) {
  const reportFontScale = () => {
    Dimensions.get('window').fontScale = fontScale;
  };
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  new MutationObserver(() =>
    document
      .querySelectorAll(TEXT_SELECTOR)
      .forEach(element => scaleText(element, fontScale)),
  ).observe(document.body, { childList: true, subtree: true });
}
