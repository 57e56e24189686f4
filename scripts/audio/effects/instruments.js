// Musical instruments. note_1 to note_8 are a xylophone's C major scale.
const { createMelody, createNoise, createTone } = require('../effectLayers');

const SCALE = ['C5', 'D5', 'E5', 'F5', 'G5', 'A5', 'B5', 'C6'];
const HORN = { timbre: 'brass', attackMs: 15, decay: 0.3 };

const XYLOPHONE_NOTES = SCALE.map((note, index) => [
  `note_${index + 1}`,
  { layers: [createTone(note, 700, { timbre: 'xylophone', decay: 5 })] },
]);

module.exports = {
  ...Object.fromEntries(XYLOPHONE_NOTES),
  // The upper partials and the stick noise carry the drum on a phone's speaker.
  drum: {
    rmsDb: -20,
    layers: [
      createTone(230, 320, { endPitch: 130, timbre: 'bell', attackMs: 2 }),
      createNoise(900, 60, { attackMs: 1, gain: 0.4 }),
    ],
  },
  cymbal: {
    rmsDb: -28,
    layers: [
      createNoise(5500, 1100, { decay: 5, resonance: 1.5 }),
      ...createMelody([3150, 4230, 5370], 0, 900, { gain: 0.15 }),
    ],
  },
  bell: {
    rmsDb: -24,
    layers: [createTone('A5', 1300, { timbre: 'bell', decay: 5 })],
  },
  horn: {
    rmsDb: -24,
    layers: [
      ...createMelody(['F4', 'A4'], 0, 150, HORN),
      ...createMelody(['F4', 'A4'], 0, 300, { ...HORN, startMs: 210 }),
    ],
  },
};
