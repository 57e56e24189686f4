// Touches and moving objects.
const { createMelody, createNoise, createTone } = require('../effectLayers');

module.exports = {
  tap: { rmsDb: -27, layers: [createTone('G5', 70, { timbre: 'xylophone' })] },
  pop: { layers: [createTone(400, 80, { endPitch: 1200, decay: 2 })] },
  drop: {
    layers: [
      createTone(620, 150, { endPitch: 260, timbre: 'chime', decay: 3 }),
    ],
  },
  flip: {
    rmsDb: -28,
    layers: [
      createNoise(1200, 110, { endPitch: 3200, attackMs: 50, resonance: 2 }),
      createTone(700, 60, { startMs: 80, endPitch: 1000, gain: 0.7 }),
    ],
  },
  whoosh: {
    rmsDb: -27,
    layers: [
      createNoise(450, 450, { endPitch: 2400, attackMs: 200, resonance: 3 }),
    ],
  },
  wipe: {
    rmsDb: -30,
    layers: [
      createNoise(1100, 170, { endPitch: 1900, attackMs: 70, resonance: 3 }),
      createNoise(1900, 170, {
        startMs: 140,
        endPitch: 1100,
        attackMs: 70,
        resonance: 3,
      }),
    ],
  },
  crunch: {
    rmsDb: -26,
    layers: [0, 35, 80, 220, 260, 300].map((startMs, index) =>
      createNoise(index % 2 ? 2200 : 1200, 80, {
        startMs,
        attackMs: 1,
        resonance: 1.5,
      }),
    ),
  },
  splash: {
    rmsDb: -26,
    layers: [
      createTone(280, 120, { endPitch: 700 }),
      createNoise(2600, 600, { endPitch: 900, attackMs: 30, gain: 0.6 }),
      ...createMelody([800, 1100, 650], 110, 70, {
        startMs: 180,
        endPitch: 1500,
        gain: 0.35,
      }),
    ],
  },
};
