const once = require('lodash/once');
const { createMp3Encoder } = require('wasm-media-encoders');

const BIT_RATE_KBPS = 32;

const getEncoder = once(createMp3Encoder);

/**
 * Encodes mono `samples` at a constant bit rate. LAME's delay and padding add
 * about 50 ms of silence at each end, which players need to start and stop cleanly.
 */
async function encodeMp3(samples, sampleRate) {
  const encoder = await getEncoder();
  encoder.configure({
    channels: 1,
    sampleRate,
    outputSampleRate: sampleRate,
    bitrate: BIT_RATE_KBPS,
  });
  // The encoder reuses its output buffer, so each chunk is copied.
  const body = Buffer.from(encoder.encode([Float32Array.from(samples)]));
  return Buffer.concat([body, encoder.finalize()]);
}

/** Returns the duration of an `encodeMp3` result of `byteCount` bytes. */
function getMp3DurationMs(byteCount) {
  return Math.round((byteCount * 8) / BIT_RATE_KBPS);
}

module.exports = { encodeMp3, getMp3DurationMs };
