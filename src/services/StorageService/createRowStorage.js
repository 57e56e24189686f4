import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';

const KEY_PREFIX = 'state/';

function splitIntoRows(state, profileSliceNames) {
  return Object.fromEntries(
    Object.entries(state).flatMap(([sliceName, slice]) =>
      profileSliceNames.includes(sliceName)
        ? Object.entries(slice).map(([profileId, profileState]) => [
            `${KEY_PREFIX}${sliceName}/${profileId}`,
            profileState,
          ])
        : [[`${KEY_PREFIX}${sliceName}`, slice]],
    ),
  );
}

function joinRows(rows) {
  const state = {};
  Object.entries(rows).forEach(([key, value]) => {
    const [sliceName, profileId] = key.slice(KEY_PREFIX.length).split('/');
    state[sliceName] = profileId
      ? { ...state[sliceName], [profileId]: value }
      : value;
  });
  return state;
}

/**
 * A redux-persist storage engine over the key-value store `storage`. It keeps
 * one row per slice, or one per profile for `profileSliceNames`, and writes
 * only the rows that changed. That keeps rows far below Android's 2 MB limit
 * and makes the cost of an answer independent of the other profiles.
 *
 * Nothing is written before `enableWrites()`. Each write reports to
 * `onWriteResult(isSuccess)`; the rows of a failed write go with the next one.
 */
export function createRowStorage({
  storage,
  profileSliceNames,
  onWriteResult,
}) {
  let storedRows = {};
  let latestRows = {};
  let isWritable = false;
  let writeQueue = Promise.resolve();

  async function writeChangedRows() {
    const rows = latestRows;
    const removedKeys = Object.keys(storedRows).filter(key => !(key in rows));
    const changedRows = pickBy(rows, (row, key) => row !== storedRows[key]);
    if (removedKeys.length > 0) {
      await storage.removeMany(removedKeys);
    }
    await storage.setMany(mapValues(changedRows, row => JSON.stringify(row)));
    storedRows = rows;
  }

  function enqueueWrite() {
    writeQueue = writeQueue.then(writeChangedRows).then(
      () => onWriteResult(true),
      () => onWriteResult(false),
    );
    return writeQueue;
  }

  return {
    async getItem() {
      const allKeys = await storage.getAllKeys();
      const keys = allKeys.filter(key => key.startsWith(KEY_PREFIX));
      if (keys.length === 0) {
        return null;
      }
      const serializedRows = await storage.getMany(keys);
      storedRows = mapValues(serializedRows, row => JSON.parse(row));
      return joinRows(storedRows);
    },
    async setItem(_key, state) {
      if (isWritable) {
        latestRows = splitIntoRows(state, profileSliceNames);
        await enqueueWrite();
      }
    },
    enableWrites() {
      isWritable = true;
    },
    retryWrite: enqueueWrite,
  };
}
