import alea from 'seedrandom/lib/alea';

/* In this module `random` returns a number in [0, 1), like Math.random. */

/** Returns a `random` whose sequence depends only on the string `seed`. */
export function createSeededRandom(seed) {
  return alea(seed);
}

/** Returns an integer from `minimum` to `maximum`, both included. */
export function pickInteger(minimum, maximum, random) {
  return minimum + Math.floor(random() * (maximum - minimum + 1));
}

export function pickItem(items, random) {
  return items[pickInteger(0, items.length - 1, random)];
}

/** Returns a copy of `items` in uniformly random order (Fisher-Yates). */
export function shuffleItems(items, random) {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index -= 1) {
    const swapIndex = pickInteger(0, index, random);
    [shuffled[index], shuffled[swapIndex]] = [
      shuffled[swapIndex],
      shuffled[index],
    ];
  }
  return shuffled;
}

/** Returns `count` distinct elements of `items`, or all of them if there are fewer. */
export function sampleItems(items, count, random) {
  return shuffleItems(items, random).slice(0, count);
}
