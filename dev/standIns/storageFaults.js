const rejectCall = () => Promise.reject(new Error('Simulated storage failure'));

/** Methods that replace those of the storage, by the `storage` query parameter. */
export const STORAGE_FAULTS = {
  readError: { getAllKeys: rejectCall },
  slow: { getAllKeys: () => new Promise(() => {}) },
  writeError: { setMany: rejectCall, setItem: rejectCall },
};
