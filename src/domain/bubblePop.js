import { sampleItems, shuffleItems } from '../utils/random';

export const BUBBLE_SLOT_COUNT = 6;
const WORD_COUNT = 8;
const COLUMN_COUNT = 3;
const SWAY_CYCLE_COUNT = 3;
const BUBBLE_WIDTH_RATIO = 0.88;
// Not 0, because Android inverts a view's transform to find the target of a touch.
const MINIMUM_SCALE = 0.001;

/** Each of eight `words` comes twice. `slots` holds the bubbles afloat and `queue` the rest. */
export function createBubbleRound(words, random) {
  const roundWords = sampleItems(words, WORD_COUNT, random);
  const bubbles = [...roundWords, ...shuffleItems(roundWords, random)].map(
    (word, id) => ({ id, word, isPopped: false }),
  );
  return {
    words: roundWords,
    bubbleCount: bubbles.length,
    poppedCount: 0,
    slots: bubbles.slice(0, BUBBLE_SLOT_COUNT),
    queue: bubbles.slice(BUBBLE_SLOT_COUNT),
  };
}

export function popBubble(round, slotIndex) {
  const bubble = round.slots[slotIndex];
  if (!bubble || bubble.isPopped) {
    return round;
  }
  return {
    ...round,
    poppedCount: round.poppedCount + 1,
    slots: round.slots.map(other =>
      other === bubble ? { ...bubble, isPopped: true } : other,
    ),
  };
}

/** Replaces the popped bubble at `slotIndex` with the next of the queue, or with null. */
export function refillSlot(round, slotIndex) {
  const [nextBubble = null, ...queue] = round.queue;
  const slots = round.slots.map((bubble, index) =>
    index === slotIndex ? nextBubble : bubble,
  );
  return { ...round, queue, slots };
}

export function getBubbleSize({ width, height }) {
  'worklet';
  return Math.min((BUBBLE_WIDTH_RATIO * width) / COLUMN_COUNT, height / 5);
}

/**
 * Returns the top left and the `scale` of the bubble at `slotIndex`. In each whole
 * `cycle` it rises once through `field`, shrinks away at the top, so that no
 * finger follows it onto the Back button, and returns from the bottom.
 * At cycle 0 every bubble is in view, which is the reduced-motion layout.
 */
export function getBubblePosition(slotIndex, cycle, field) {
  'worklet';
  const size = getBubbleSize(field);
  const columnWidth = field.width / COLUMN_COUNT;
  const column = (2 * slotIndex + 1) % COLUMN_COUNT;
  const sway = Math.sin(2 * Math.PI * SWAY_CYCLE_COUNT * cycle + 2 * slotIndex);
  const travel = field.height + size;
  const startY = ((field.height - size) * slotIndex) / (BUBBLE_SLOT_COUNT - 1);
  const y = ((startY + size + travel * (1 - (cycle % 1))) % travel) - size;
  return {
    x: column * columnWidth + ((columnWidth - size) * (1 + sway)) / 2,
    y,
    scale: Math.max(MINIMUM_SCALE, Math.min(1, 1 + (2 * y) / size)),
  };
}
