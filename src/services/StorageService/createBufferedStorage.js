import chunk from 'lodash/chunk';
import omitBy from 'lodash/omitBy';
import pickBy from 'lodash/pickBy';

const RETRY_DELAY_MS = 5000;
/** SQLite before Android 12 accepts 999 variables in a statement. */
const MAXIMUM_KEY_COUNT = 900;

/**
 * Rows of the key-value store `storage`, addressed by key prefix. A change
 * stays in memory, where reads see it, until it has been written; a failed
 * write is retried every 5 s. `onFailure` is called for each failed write, and
 * `onRecovery` for the first success after one.
 */
export function createBufferedStorage({ storage, onFailure, onRecovery }) {
  // A null value removes the row. Prefixes are removed before rows are written.
  let pendingRows = {};
  let pendingPrefixes = [];
  let retryTimer = null;
  let queue = Promise.resolve();

  function enqueueTask(task) {
    const result = queue.then(task);
    // The caller handles the rejection; later tasks must still run.
    queue = result.catch(() => {});
    return result;
  }

  const hasPrefix = (key, prefixes) =>
    prefixes.some(prefix => key.startsWith(prefix));

  async function writePendingChanges() {
    const rows = pendingRows;
    const prefixes = pendingPrefixes;
    const storedKeys = prefixes.length > 0 ? await storage.getAllKeys() : [];
    const removedKeys = [
      ...storedKeys.filter(key => hasPrefix(key, prefixes)),
      ...Object.keys(rows).filter(key => rows[key] === null),
    ];
    for (const keys of chunk(removedKeys, MAXIMUM_KEY_COUNT)) {
      await storage.removeMany(keys);
    }
    pendingPrefixes = pendingPrefixes.slice(prefixes.length);
    const writtenRows = pickBy(rows);
    if (Object.keys(writtenRows).length > 0) {
      await storage.setMany(writtenRows);
    }
    pendingRows = omitBy(pendingRows, (value, key) => value === rows[key]);
  }

  function flushChanges() {
    return enqueueTask(writePendingChanges).then(
      () => {
        if (retryTimer !== null) {
          clearTimeout(retryTimer);
          retryTimer = null;
          onRecovery();
        }
      },
      () => {
        clearTimeout(retryTimer);
        retryTimer = setTimeout(flushChanges, RETRY_DELAY_MS);
        onFailure();
      },
    );
  }

  async function findKeys(prefix) {
    const storedKeys = await storage.getAllKeys();
    const keys = new Set([
      ...storedKeys.filter(key => !hasPrefix(key, pendingPrefixes)),
      ...Object.keys(pendingRows),
    ]);
    return [...keys].filter(
      key => key.startsWith(prefix) && pendingRows[key] !== null,
    );
  }

  return {
    retryWrite: flushChanges,
    listKeys: prefix => enqueueTask(() => findKeys(prefix)),
    readRows: prefix =>
      enqueueTask(async () => {
        const keys = await findKeys(prefix);
        const storedRows = await storage.getMany(keys);
        return Object.fromEntries(
          keys.map(key => [key, pendingRows[key] ?? storedRows[key]]),
        );
      }),
    writeRow(key, value) {
      pendingRows = { ...pendingRows, [key]: value };
      return flushChanges();
    },
    removeRows(prefix) {
      pendingRows = omitBy(pendingRows, (_, key) => key.startsWith(prefix));
      pendingPrefixes = [...pendingPrefixes, prefix];
      return flushChanges();
    },
  };
}
