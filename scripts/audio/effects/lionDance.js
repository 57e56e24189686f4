// The beats that a Nursery child echoes in Lion Drum.
const { drum } = require('./instruments');

const BEAT_INTERVAL_MS = 520;

function createBeats(beatCount) {
  const layers = Array.from({ length: beatCount }, (_, index) =>
    drum.layers.map(layer => ({ ...layer, startMs: index * BEAT_INTERVAL_MS })),
  );
  return { ...drum, layers: layers.flat() };
}

module.exports = { lion_beats_1: createBeats(1), lion_beats_2: createBeats(2) };
