const sharp = require('sharp');

const MINIMUM_CONTRAST = 4.5;
const TRANSLATION_KEY_PATTERN = /^[a-z]\w+(\.\w+)+$|\{\{/;

/** Runs in the page: describes the visible buttons and texts of the screen. */
function describeElements() {
  const getOpacity = element =>
    element
      ? getComputedStyle(element).opacity * getOpacity(element.parentElement)
      : 1;
  const root =
    [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ??
    document.body;
  const isScrolledOut = (box, ancestor) => {
    if (!ancestor) {
      return box.top < 0 || box.bottom > innerHeight;
    }
    const { top, bottom } = ancestor.getBoundingClientRect();
    const isScroller = getComputedStyle(ancestor).overflowY === 'auto';
    return (
      (isScroller && (box.top < top || box.bottom > bottom)) ||
      isScrolledOut(box, ancestor.parentElement)
    );
  };
  const isShown = element => {
    const box = element.getBoundingClientRect();
    const isInWindow = box.width > 0 && box.left < innerWidth && box.right > 0;
    return (
      isInWindow &&
      !isScrolledOut(box, element.parentElement) &&
      getOpacity(element) > 0.95
    );
  };
  const hasScrollingAncestor = ({ parentElement: parent }) =>
    Boolean(parent) &&
    ((getComputedStyle(parent).overflowY === 'auto' &&
      parent.scrollHeight > parent.clientHeight) ||
      hasScrollingAncestor(parent));
  const findShown = selector =>
    [...root.querySelectorAll(selector)]
      .filter(element => !element.closest('[aria-hidden="true"]'))
      .filter(isShown);
  return {
    buttons: findShown('[role="button"], [role="radio"]').map(button => ({
      name: button.dataset.testid ?? button.ariaLabel,
      label: button.ariaLabel,
      size: Math.min(button.offsetWidth, button.offsetHeight),
      box: button.getBoundingClientRect().toJSON(),
      isInScroller: hasScrollingAncestor(button),
    })),
    texts: findShown('[dir="auto"]')
      .filter(text => text.textContent.trim())
      .map(text => {
        const range = document.createRange();
        range.selectNodeContents(text);
        return {
          content: text.textContent.slice(0, 30),
          color: getComputedStyle(text)
            .color.match(/\d+/g)
            .slice(0, 3)
            .map(Number),
          box: range.getBoundingClientRect().toJSON(),
          isInScroller: hasScrollingAncestor(text),
          isTruncated: text.scrollWidth > text.clientWidth + 2,
        };
      }),
  };
}

function getLuminance(color) {
  const [red, green, blue] = color.map(value =>
    value <= 10 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the contrast of a text with its background: the 65th percentile over its box, of which glyphs cover less than that. */
function measureContrast({ color, box }, { data, info }, viewportWidth) {
  const scale = info.width / viewportWidth;
  const textLuminance = getLuminance(color) + 0.05;
  const contrasts = [];
  for (let y = box.top; y < box.bottom; y += 2) {
    for (
      let x = Math.max(0, box.left);
      x < Math.min(box.right, viewportWidth);
      x += 2
    ) {
      const offset =
        (Math.floor(y * scale) * info.width + Math.floor(x * scale)) *
        info.channels;
      const luminance =
        getLuminance([...data.subarray(offset, offset + 3)]) + 0.05;
      contrasts.push(
        Math.max(luminance / textLuminance, textLuminance / luminance),
      );
    }
  }
  return contrasts.sort((first, second) => first - second)[
    Math.floor(contrasts.length * 0.65)
  ];
}

/** Returns what looks wrong on `page`, whose screenshot is at `imagePath`, for a person to check. */
async function auditLayout(
  page,
  imagePath,
  { insets = {}, minimumTargetPoints },
) {
  const { buttons, texts } = await page.evaluate(describeElements);
  const image = await sharp(imagePath)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = page.viewportSize();
  const isUnderSystemBar = ({ box, isInScroller }) =>
    !isInScroller &&
    // A dialog's scrim is meant to cover the whole window.
    box.height < height &&
    (box.top < insets.top || box.bottom > height - insets.bottom + 1);
  return [
    ...buttons.flatMap(({ name, label, size, ...button }) => [
      isUnderSystemBar(button) && `target "${name}" is under a system bar`,
      size < minimumTargetPoints && `target "${name}" is ${size} points`,
      !label && `target "${name}" has no label`,
    ]),
    ...texts.flatMap(text => {
      const contrast = measureContrast(text, image, width);
      const isCutOff =
        text.isTruncated || text.box.left < 0 || text.box.right > width + 1;
      return [
        isUnderSystemBar(text) &&
          `text "${text.content}" is under a system bar`,
        isCutOff && `text "${text.content}" is cut off`,
        contrast < MINIMUM_CONTRAST &&
          `text "${text.content}" has contrast ${contrast.toFixed(1)}`,
        TRANSLATION_KEY_PATTERN.test(text.content) &&
          `text "${text.content}" is untranslated`,
      ];
    }),
  ].filter(Boolean);
}

module.exports = { auditLayout };
