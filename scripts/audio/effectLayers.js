/*
 * The vocabulary of the recipes in effects/. A recipe is `{ layers, rmsDb }`: the layers
 * are mixed and normalised to `rmsDb` dBFS (default -22; speech is -19).
 *
 * Every layer takes `durationMs` and these options:
 * - `startMs` (default 0) and `gain` (default 1);
 * - `attackMs` (default 4), the fade-in;
 * - `decay` (default 4): after the attack the level falls by this many nepers. 0 sustains it;
 * - `endPitch`, to glide from `pitch`.
 * A pitch is a frequency in hertz or a note name such as 'C5' or 'F#4'.
 */

// A timbre lists its partials as [frequency ratio, amplitude, decay multiplier].
const TIMBRES = {
  sine: [[1, 1, 1]],
  xylophone: [
    [1, 1, 1],
    [3, 0.3, 3],
    [6.1, 0.1, 8],
  ],
  chime: [
    [1, 1, 1],
    [2, 0.25, 1.6],
    [4, 0.08, 3],
  ],
  bell: [
    [1, 1, 1],
    [2, 0.5, 1.3],
    [2.76, 0.35, 1.8],
    [5.4, 0.12, 3],
  ],
  brass: [
    [1, 1, 1],
    [2, 0.6, 1],
    [3, 0.4, 1.2],
    [4, 0.2, 1.5],
    [5, 0.1, 2],
  ],
};
const LAYER_DEFAULTS = { startMs: 0, gain: 1, attackMs: 4, decay: 4 };
const NOTE_SEMITONES = { C: -9, D: -7, E: -5, F: -4, G: -2, A: 0, B: 2 };

function getFrequency(pitch) {
  if (typeof pitch === 'number') {
    return pitch;
  }
  const match = pitch.match(/^([A-G])(#?)(\d)$/);
  if (!match) {
    throw new Error(`Invalid note name "${pitch}"; expected the form "F#4"`);
  }
  const [, letter, sharp, octave] = match;
  const semitones = NOTE_SEMITONES[letter] + sharp.length + 12 * (octave - 4);
  return 440 * 2 ** (semitones / 12);
}

function createLayer(pitch, durationMs, { endPitch = pitch, ...options }) {
  return {
    ...LAYER_DEFAULTS,
    ...options,
    durationMs,
    startHz: getFrequency(pitch),
    endHz: getFrequency(endPitch),
  };
}

/** A pitched layer. `timbre` is a key of TIMBRES (default 'sine'). */
function createTone(pitch, durationMs, { timbre = 'sine', ...options } = {}) {
  if (!(timbre in TIMBRES)) {
    throw new Error(`Unknown timbre "${timbre}"`);
  }
  const partials = TIMBRES[timbre];
  return createLayer(pitch, durationMs, { ...options, type: 'tone', partials });
}

/** A band of noise centred on `pitch`. A higher `resonance` (default 1) narrows the band. */
function createNoise(pitch, durationMs, options = {}) {
  return createLayer(pitch, durationMs, {
    resonance: 1,
    ...options,
    type: 'noise',
  });
}

/** Returns one tone for each of `pitches`, starting `stepMs` apart. */
function createMelody(pitches, stepMs, durationMs, options = {}) {
  return pitches.map((pitch, index) =>
    createTone(pitch, durationMs, {
      ...options,
      startMs: (options.startMs ?? 0) + index * stepMs,
    }),
  );
}

module.exports = { createMelody, createNoise, createTone };
