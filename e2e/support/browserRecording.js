const LOCAL_HOSTNAMES = ['127.0.0.1', 'localhost'];
// react-native-video's browser player does not catch the promise of play(),
// which rejects when a clip is stopped while it loads.
const INTERRUPTED_PLAYBACK = /The play\(\) request was interrupted/;

const recordingsByPage = new WeakMap();

function isExternalUrl({ protocol, hostname }) {
  return /^(http|ws)s?:$/.test(protocol) && !LOCAL_HOSTNAMES.includes(hostname);
}

/** Records what `page` does from now on, across reloads. Blocks requests beyond localhost. */
async function recordPage(page) {
  const recording = {
    pageErrors: [],
    consoleErrors: [],
    externalRequests: [],
    startedAudio: [],
  };
  recordingsByPage.set(page, recording);

  page.on('pageerror', error => {
    if (!INTERRUPTED_PLAYBACK.test(error.message)) {
      recording.pageErrors.push(error.stack || error.message);
    }
  });
  page.on('console', message => {
    if (message.type() === 'error') {
      recording.consoleErrors.push(message.text());
    }
  });
  await page.route(isExternalUrl, route => {
    recording.externalRequests.push(route.request().url());
    return route.abort();
  });
  await page.exposeFunction('recordAudioStart', url => {
    recording.startedAudio.push(new URL(url).pathname);
  });
  await page.addInitScript(() => {
    document.addEventListener(
      'playing',
      event => window.recordAudioStart(event.target.currentSrc),
      { capture: true },
    );
  });
}

/** Returns the stack of each uncaught error and unhandled rejection. */
function getPageErrors(page) {
  return [...recordingsByPage.get(page).pageErrors];
}

/** Returns the text of each console.error call and failed resource load. */
function getConsoleErrors(page) {
  return [...recordingsByPage.get(page).consoleErrors];
}

/** Returns the URL of each request beyond localhost. */
function getExternalRequests(page) {
  return [...recordingsByPage.get(page).externalRequests];
}

/** Returns the URL path of each clip that began to play, oldest first. */
function getStartedAudio(page) {
  return [...recordingsByPage.get(page).startedAudio];
}

module.exports = {
  getConsoleErrors,
  getExternalRequests,
  getPageErrors,
  getStartedAudio,
  recordPage,
};
