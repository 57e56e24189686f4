const once = require('lodash/once');
const { createMp3Encoder } = require('wasm-media-encoders');
const { getSampleCount } = require('./signal');

const BIT_RATE_KBPS = 32;
// Covers a player that stops before its output buffer is empty.
const TRAILING_SILENCE_MS = 50;

const getEncoder = once(createMp3Encoder);

/**
 * Encodes mono `samples` at a constant bit rate. The result starts with LAME's
 * delay, 1,105 samples of silence, and ends with at least TRAILING_SILENCE_MS.
 */
async function encodeMp3(samples, sampleRate) {
  const encoder = await getEncoder();
  encoder.configure({
    channels: 1,
    sampleRate,
    outputSampleRate: sampleRate,
    bitrate: BIT_RATE_KBPS,
  });
  const padded = new Float32Array(
    samples.length + getSampleCount(TRAILING_SILENCE_MS, sampleRate),
  );
  padded.set(samples);
  // The encoder reuses its output buffer, so each chunk is copied.
  const body = Buffer.from(encoder.encode([padded]));
  return Buffer.concat([body, encoder.finalize()]);
}

/** Returns the duration of an `encodeMp3` result of `byteCount` bytes. */
function getMp3DurationMs(byteCount) {
  return Math.round((byteCount * 8) / BIT_RATE_KBPS);
}

module.exports = { encodeMp3, getMp3DurationMs };
