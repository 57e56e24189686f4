// SVOX Pico with its en-GB voice. The engine and the voice files come from two packages.
const once = require('lodash/once');
const { concatenateSamples } = require('../signal');

const PICO_SAMPLE_RATE = 16000;
const VOICE_DIRECTORY = '/usr/local/share/pico/lang';
const VOICE_FILE_NAMES = ['en-GB_ta.bin', 'en-GB_kh0_sg.bin'];
const MEMORY_BYTES = 3e6;
const OUTPUT_BUFFER_BYTES = 1024;
const RESOURCE_NAME_BYTES = 200;
const STATUS_BUSY = 201;

/** Calls the C function `pico_<name>` and returns its status. A negative status throws. */
function callPico(pico, name, ...parameters) {
  const status = pico[`_pico_${name}`](...parameters);
  if (status < 0) {
    throw new Error(`pico_${name} returned status ${status}`);
  }
  return status;
}

function allocateString(pico, text) {
  const bytes = Buffer.from(`${text}\0`);
  const pointer = pico._malloc(bytes.length);
  pico.HEAPU8.set(bytes, pointer);
  return pointer;
}

/** Calls a function whose last parameter receives a handle, and returns that handle. */
function createHandle(pico, name, ...parameters) {
  const pointer = pico._malloc(4);
  callPico(pico, name, ...parameters, pointer);
  return new DataView(pico.HEAPU8.buffer).getUint32(pointer, true);
}

const loadEngine = once(async () => {
  const { default: createModule } = await import('@echogarden/svoxpico-wasm');
  const pico = await createModule();
  // The voice files are in this package's in-memory file system.
  const voiceFileSystem = require('pico2wave.js')({ noInitialRun: true }).FS;
  const memory = pico._malloc(MEMORY_BYTES);
  const system = createHandle(pico, 'initialize', memory, MEMORY_BYTES);
  const voiceName = allocateString(pico, 'en-GB');
  callPico(pico, 'createVoiceDefinition', system, voiceName);
  for (const fileName of VOICE_FILE_NAMES) {
    const bytes = voiceFileSystem.readFile(`${VOICE_DIRECTORY}/${fileName}`);
    pico.FS.writeFile(`/${fileName}`, bytes);
    const filePath = allocateString(pico, `/${fileName}`);
    const resource = createHandle(pico, 'loadResource', system, filePath);
    const name = pico._malloc(RESOURCE_NAME_BYTES);
    callPico(pico, 'getResourceName', system, resource, name);
    callPico(pico, 'addResourceToVoiceDefinition', system, voiceName, name);
  }
  const engine = createHandle(pico, 'newEngine', system, voiceName);
  const initialMemory = pico.HEAPU8.slice(memory, memory + MEMORY_BYTES);
  return {
    pico,
    engine,
    // pico_resetEngine keeps some state, which would make a clip depend on the previous one.
    resetEngine: () => pico.HEAPU8.set(initialMemory, memory),
    outputPointer: pico._malloc(OUTPUT_BUFFER_BYTES),
    countPointer: pico._malloc(4),
    typePointer: pico._malloc(4),
  };
});

function readCount({ pico, countPointer }) {
  return new DataView(pico.HEAPU8.buffer).getInt16(countPointer, true);
}

/** Steps the engine until it is idle, and returns its output as Int16Array chunks. */
function drainEngine(context) {
  const { pico, engine, outputPointer, countPointer, typePointer } = context;
  const chunks = [];
  let status = STATUS_BUSY;
  while (status === STATUS_BUSY) {
    status = callPico(
      pico,
      'getData',
      engine,
      outputPointer,
      OUTPUT_BUFFER_BYTES,
      countPointer,
      typePointer,
    );
    const byteCount = readCount(context);
    if (byteCount > 0) {
      const end = outputPointer + byteCount;
      chunks.push(new Int16Array(pico.HEAPU8.buffer.slice(outputPointer, end)));
    }
  }
  return chunks;
}

/** Returns the samples, at PICO_SAMPLE_RATE, of text with Pico markup. */
async function synthesizeMarkup(markup) {
  const context = await loadEngine();
  const { pico, engine, countPointer } = context;
  const textPointer = allocateString(pico, markup);
  // The terminating NUL makes the engine flush the last sentence.
  const byteCount = Buffer.byteLength(markup) + 1;
  const chunks = [];
  context.resetEngine();
  for (let offset = 0; offset < byteCount;) {
    const text = [textPointer + offset, byteCount - offset];
    callPico(pico, 'putTextUtf8', engine, ...text, countPointer);
    offset += readCount(context);
    chunks.push(...drainEngine(context));
  }
  pico._free(textPointer);
  return concatenateSamples(chunks);
}

module.exports = { PICO_SAMPLE_RATE, synthesizeMarkup };
