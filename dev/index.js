// The preview's entry point. docs/development.md lists its query parameters.
import 'react-native-get-random-values';
import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { App } from '../src/App';
import { AUDIO_MANIFEST } from '../src/assets/audioManifest';
import { createAudioService } from '../src/services/AudioService/createAudioService';
import { createSeededRandom } from '../src/utils/random';
import { hasSubscription, storeSample } from './samples';
import { createNavigationState } from './samples/createNavigationState';
import { createBillingStandIns } from './standIns/billingStandIns';
import { createMemoryStorage } from './standIns/createMemoryStorage';
import { createDocumentStandIns } from './standIns/documentStandIns';
import { emulateFontScale } from './standIns/emulateFontScale';
import { PreviewGradient } from './standIns/PreviewGradient';
import { PreviewMedia } from './standIns/PreviewMedia';
import { STORAGE_FAULTS } from './standIns/storageFaults';

const query = Object.fromEntries(new URLSearchParams(location.search));

async function startPreview() {
  const services = {
    audio: createAudioService(query.audio === 'missing' ? {} : AUDIO_MANIFEST),
    audioDirectoryUri: '/assets/src/assets/audio',
    // A sample lives in memory, so it never replaces what the browser has saved.
    storage: query.sample
      ? createMemoryStorage()
      : createAsyncStorage('dino-steps'),
    getTime: Date.now,
    random: query.seed ? createSeededRandom(query.seed) : Math.random,
    scheduleIdleTask: task => requestIdleCallback(task),
    GradientView: PreviewGradient,
    MediaView: PreviewMedia,
    ...createDocumentStandIns(query),
  };
  const sampleState = query.sample && (await storeSample(services, query));
  Object.assign(
    services,
    createBillingStandIns({
      outcome: query.billing,
      isOwned: sampleState && hasSubscription(sampleState),
    }),
  );
  Object.assign(services.storage, STORAGE_FAULTS[query.storage]);

  const initialNavigationState = createNavigationState(
    query.screen,
    JSON.parse(query.params ?? '{}'),
  );
  const Preview = () => (
    <App services={services} initialNavigationState={initialNavigationState} />
  );
  if (query.fontScale) {
    emulateFontScale(Number(query.fontScale));
  }
  setWasmUrl('/dotlottie-player.wasm');
  AppRegistry.registerComponent('Preview', () => Preview);
  AppRegistry.runApplication('Preview', {
    rootTag: document.getElementById('root'),
  });
}

startPreview();
