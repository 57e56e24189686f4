export const selectProfiles = state => state.profiles.list;

export const selectActiveProfileId = state => state.profiles.activeId;

export const selectActiveProfile = state =>
  state.profiles.list.find(({ id }) => id === state.profiles.activeId);

/** Returns a selector of the active profile's value in the slice `sliceName`. */
export function createProfileSelector(sliceName, emptyValue) {
  return state => state[sliceName][state.profiles.activeId] ?? emptyValue;
}
