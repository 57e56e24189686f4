import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import LinearGradient from 'react-native-linear-gradient';
import Video from 'react-native-video';
import { AUDIO_MANIFEST } from '../assets/audioManifest';
import { createAudioService } from './AudioService/createAudioService';
import { createBillingServices } from './BillingService';
import { createDocumentServices } from './DocumentService';

/** Creates everything through which the app reaches the phone. */
export function createServices() {
  return {
    audio: createAudioService(AUDIO_MANIFEST),
    storage: createAsyncStorage('dino-steps'),
    getTime: Date.now,
    random: Math.random,
    GradientView: LinearGradient,
    MediaView: Video,
    ...createBillingServices(),
    ...createDocumentServices(),
  };
}
