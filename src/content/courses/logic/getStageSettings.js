/** Returns the settings of `course`, overridden by its entry in `stages` for the 1-based `stage`. */
export function getStageSettings({ stages, ...courseSettings }, stage) {
  return { ...courseSettings, ...stages[stage - 1] };
}
