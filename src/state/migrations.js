import range from 'lodash/range';

export const STORAGE_VERSION = 1;

/** Maps a version to the function that upgrades the previous version's state to it. */
const MIGRATIONS = {};

/**
 * Upgrades stored `state` to `targetVersion`. Throws for state from a newer
 * release, which this one could only damage.
 */
export function migrateState(state, targetVersion, migrations = MIGRATIONS) {
  const storedVersion = state._persist.version;
  if (storedVersion > targetVersion) {
    throw new Error(
      `Stored state version ${storedVersion} is newer than supported version ${targetVersion}`,
    );
  }
  return range(storedVersion + 1, targetVersion + 1).reduce(
    (migratedState, version) => migrations[version](migratedState),
    state,
  );
}
