import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { hasSubscription, loadStore, storeSample } from '../../dev/samples';
import { createNavigationState } from '../../dev/samples/createNavigationState';
import { createBillingStandIns } from '../../dev/standIns/billingStandIns';
import { createMemoryStorage } from '../../dev/standIns/createMemoryStorage';
import { createDocumentStandIns } from '../../dev/standIns/documentStandIns';
import { App } from '../../src/App';
import { AUDIO_MANIFEST } from '../../src/assets/audioManifest';
import { createAudioService } from '../../src/services/AudioService/createAudioService';
import { createSeededRandom } from '../../src/utils/random';

const STORAGE_FLUSH_MS = 100;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 10) });
});

afterEach(() => {
  jest.clearAllTimers();
});

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Returns stand-in services. `spokenKeys` collects the key of each clip that
 * the speech channel starts. The media view never reports the end of a clip.
 */
export function createTestServices(overrides) {
  const services = {
    audio: createAudioService(AUDIO_MANIFEST),
    audioDirectoryUri: 'audio',
    storage: createMemoryStorage(),
    getTime: () => Date.now(),
    random: createSeededRandom('test'),
    scheduleIdleTask: () => {},
    GradientView: View,
    MediaView: View,
    spokenKeys: [],
    ...createBillingStandIns({}),
    ...createDocumentStandIns({ documents: 'recorded' }),
    ...overrides,
  };
  let lastSpeech = null;
  services.audio.subscribe(() => {
    const { speech } = services.audio.getChannels();
    if (speech && speech !== lastSpeech) {
      services.spokenKeys.push(speech.key);
    }
    lastSpeech = speech;
  });
  return services;
}

/** Starts the app on whatever `services.storage` holds, optionally at `routeName`. */
export async function launchApp(services, { routeName, params } = {}) {
  render(
    <App
      services={services}
      initialNavigationState={createNavigationState(routeName, params)}
    />,
  );
  await advanceTime(STORAGE_FLUSH_MS);
}

/**
 * Stores a sample of dev/samples plus `actions`, and starts the whole app on it,
 * in English unless `language` says otherwise. Returns the services.
 */
export async function renderApp({
  sample = 'free',
  language = 'en',
  classLevel,
  actions,
  billingOutcome,
  routeName,
  params,
  services: overrides,
} = {}) {
  const services = createTestServices(overrides);
  const state = await storeSample(services, {
    sample,
    classLevel,
    language,
    actions,
  });
  Object.assign(
    services,
    createBillingStandIns({
      outcome: billingOutcome,
      isOwned: hasSubscription(state),
    }),
    overrides,
  );
  await launchApp(services, { routeName, params });
  return services;
}

/** Quits the app once its writes are done, and starts it again on the same storage. */
export async function relaunchApp(services, route) {
  await advanceTime(STORAGE_FLUSH_MS);
  screen.unmount();
  await launchApp(services, route);
}

/** Returns the state that a fresh launch would read from storage. */
export async function readStoredState(services) {
  await advanceTime(STORAGE_FLUSH_MS);
  const { store, persistor } = await loadStore(services);
  persistor.pause();
  return store.getState();
}
