export const selectLanguage = state => state.settings.language;
export const selectVolumeLevel = state => state.settings.volumeLevel;
export const selectEntitlement = state => state.entitlement;
export const selectHasReadFailed = state => state.runtime.hasReadFailed;
export const selectHasWriteFailed = ({ runtime }) =>
  runtime.hasStateWriteFailed || runtime.hasDrawingWriteFailed;
export const selectIsParentGateOpen = state => state.runtime.isParentGateOpen;
