import { isEntitlementValid } from '../../src/domain/entitlement';
import { createAppStore } from '../../src/state/createAppStore';
import { setLanguage } from '../../src/state/settingsSlice';
import { ART_TOYS_SAMPLES } from './artToysSamples';
import { BILLING_SAMPLES } from './billingSamples';
import { CORE_SAMPLES } from './coreSamples';
import { DAILY_PLAN_SAMPLES } from './dailyPlanSamples';
import { INTERVIEW_SAMPLES } from './interviewSamples';
import { PRACTICE_SAMPLES } from './practiceSamples';
import { REPORT_SAMPLES } from './reportSamples';
import { SCHOOL_WORDS_SAMPLES } from './schoolWordsSamples';
import { STICKERS_SAMPLES } from './stickersSamples';

/** Each sample maps `{ classLevel, now }` to the actions (or thunks) that build its state. */
const SAMPLES = {
  ...CORE_SAMPLES,
  ...ART_TOYS_SAMPLES,
  ...BILLING_SAMPLES,
  ...DAILY_PLAN_SAMPLES,
  ...INTERVIEW_SAMPLES,
  ...PRACTICE_SAMPLES,
  ...REPORT_SAMPLES,
  ...SCHOOL_WORDS_SAMPLES,
  ...STICKERS_SAMPLES,
};

/** Reads `services.storage` into a new store, and resolves `{ store, persistor }`. */
export function loadStore(services) {
  return new Promise(resolve => {
    const appStore = createAppStore(services);
    appStore.persistor.subscribe(() => {
      if (appStore.persistor.getState().bootstrapped) {
        resolve(appStore);
      }
    });
  });
}

/**
 * Writes the state of `sample`, and then of `actions`, to `services.storage`
 * through the app's own store. Returns that state.
 */
export async function storeSample(
  services,
  { sample, classLevel = 'K2', language, actions = [] },
) {
  if (!SAMPLES[sample]) {
    throw new Error(
      `Unknown sample "${sample}"; expected one of ${Object.keys(SAMPLES).join(', ')}`,
    );
  }
  const { store, persistor } = await loadStore(services);
  const allActions = [
    ...SAMPLES[sample]({ classLevel, now: services.getTime() }),
    ...(language ? [setLanguage(language)] : []),
    ...actions,
  ];
  for (const action of allActions) {
    await store.dispatch(action);
  }
  await persistor.flush();
  persistor.pause();
  return store.getState();
}

/** Returns whether the fake store's account should own the subscription that `state` has cached. */
export function hasSubscription(state) {
  return isEntitlementValid(state.entitlement, Date.now());
}
