const { spawn } = require('node:child_process');
const { createInterface } = require('node:readline');

const SERVER_PATH = require.resolve('../../dev/server');

async function readServerUrl(server) {
  for await (const line of createInterface({ input: server.stdout })) {
    const [url] = line.match(/http:\S+/) ?? [];
    if (url) {
      return url;
    }
  }
  throw new Error(`${SERVER_PATH} exited without printing its URL`);
}

/** Builds the development bundle, so that a build error is reported once, in full. */
async function buildBundle(previewUrl) {
  const response = await fetch(
    new URL('dev/index.bundle?platform=web&dev=true&minify=false', previewUrl),
  );
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`The preview did not build: ${JSON.parse(body).message}`);
  }
}

/**
 * Starts a preview server on a free port and sets PREVIEW_URL, unless that
 * variable already names one. Returns a function that stops what was started.
 */
async function startPreview() {
  let stopPreview = () => {};
  if (!process.env.PREVIEW_URL) {
    const server = spawn(process.execPath, [SERVER_PATH], {
      // Jest's NODE_ENV of "test" would change how Babel compiles the bundle.
      env: { ...process.env, NODE_ENV: 'development', PORT: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    stopPreview = () => server.kill();
    process.once('exit', stopPreview);
    process.env.PREVIEW_URL = await readServerUrl(server);
  }
  await buildBundle(process.env.PREVIEW_URL);
  return stopPreview;
}

module.exports = { startPreview };
