// Results and rewards.
const { createMelody, createTone } = require('../effectLayers');

const CHIME = { timbre: 'chime' };
const BRASS = { timbre: 'brass', attackMs: 20, decay: 0.8 };

module.exports = {
  correct: { layers: createMelody(['C5', 'E5', 'G5', 'C6'], 90, 500, CHIME) },
  retry: {
    rmsDb: -26,
    layers: createMelody(['G4', 'E4'], 160, 280, {
      ...CHIME,
      attackMs: 20,
      decay: 2.5,
    }),
  },
  star: {
    rmsDb: -24,
    layers: createMelody(['G5', 'C6', 'E6', 'G6'], 55, 450, CHIME),
  },
  coin: {
    rmsDb: -25,
    layers: [
      createTone('B5', 110, CHIME),
      createTone('E6', 480, { ...CHIME, startMs: 80 }),
    ],
  },
  unlock: {
    layers: [
      createTone(900, 50, { timbre: 'xylophone', gain: 0.6 }),
      ...createMelody(['C5', 'D5', 'E5', 'G5', 'A5', 'C6', 'E6'], 70, 600, {
        ...CHIME,
        startMs: 120,
      }),
    ],
  },
  fanfare: {
    rmsDb: -21,
    layers: [
      ...createMelody(['G4', 'C5', 'E5'], 140, 130, BRASS),
      createTone('G5', 250, { ...BRASS, startMs: 420 }),
      createTone('E5', 130, { ...BRASS, startMs: 700 }),
      ...createMelody(['C5', 'E5', 'G5'], 0, 900, {
        ...BRASS,
        startMs: 840,
        decay: 3,
        gain: 0.6,
      }),
      ...createMelody(['C6', 'E6', 'G6'], 110, 700, {
        ...CHIME,
        startMs: 840,
        gain: 0.3,
      }),
    ],
  },
};
