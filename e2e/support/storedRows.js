const { storeSample } = require('../../dev/samples');
const {
  SAMPLE_PROFILE_ID,
  grantSamplePremium,
} = require('../../dev/samples/sampleActions');
const { simulatePlay } = require('../../dev/samples/simulatePlay');
const {
  createMemoryStorage,
} = require('../../dev/standIns/createMemoryStorage');
const { openApp } = require('./browser');
const { watchLaunch } = require('./timing');

/**
 * Returns the storage rows of a subscribed family of `sample` whose first child
 * played for `dayCount` days. The other children get copies of that child's rows.
 */
async function createStoredRows({ sample, dayCount = 0 }) {
  const storage = createMemoryStorage();
  const now = Date.now();
  const playDays = dispatch => {
    for (const action of simulatePlay({
      profileId: SAMPLE_PROFILE_ID,
      dayCount,
      now,
    })) {
      dispatch(action);
    }
  };
  const { profiles } = await storeSample(
    { storage, getTime: Date.now },
    { sample, actions: [grantSamplePremium(now), playDays] },
  );
  return Object.fromEntries(
    [...storage.rows].flatMap(([key, row]) =>
      profiles.list.map(({ id }) => [
        key.replace(`/${SAMPLE_PROFILE_ID}`, `/${id}`),
        row,
      ]),
    ),
  );
}

/** Runs in the page: replaces what AsyncStorage's browser build keeps in IndexedDB. */
function writeRows(rows) {
  return new Promise(resolve => {
    const request = indexedDB.open('dino-steps');
    request.onsuccess = () => {
      const [storeName] = request.result.objectStoreNames;
      const transaction = request.result.transaction(storeName, 'readwrite');
      Object.entries(rows).forEach(([key, value]) =>
        transaction.objectStore(storeName).put(value, key),
      );
      transaction.oncomplete = resolve;
    };
  });
}

/** Opens the production build with `rows` in the browser's storage. The next reload launches on them. */
async function openAppWithRows(rows) {
  const page = await openApp({
    query: { build: 'production', billing: 'offline', seed: 'benchmark' },
  });
  await page.getByTestId('first-launch').waitFor();
  await page.waitForTimeout(500);
  await page.evaluate(writeRows, rows);
  await page.addInitScript(watchLaunch);
  return page;
}

module.exports = { createStoredRows, openAppWithRows };
