import { MainBundlePath } from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { NativeModules, Platform } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import Video from 'react-native-video';
import { AUDIO_MANIFEST } from '../assets/audioManifest';
import { createAudioService } from './AudioService/createAudioService';
import { createStoreBilling } from './BillingService/createStoreBilling';
import { createConnectivityService } from './ConnectivityService/createConnectivityService';
import { createDocumentServices } from './DocumentService';

/** Creates everything through which the app reaches the phone. */
export function createServices() {
  const storage = createAsyncStorage('dino-steps');
  return {
    audio: createAudioService(AUDIO_MANIFEST),
    // Each native project ships src/assets/audio whole. As Metro assets, the
    // thousands of clips would each be a module to define at every launch.
    audioDirectoryUri: Platform.select({
      android: 'file:///android_asset/audio',
      ios: `file://${MainBundlePath}/audio`,
    }),
    billing: createStoreBilling({
      nativeModule: NativeModules.DinoBilling,
      storage,
      getTime: Date.now,
    }),
    connectivity: createConnectivityService(),
    storage,
    getTime: Date.now,
    random: Math.random,
    scheduleIdleTask: task => requestIdleCallback(task),
    GradientView: LinearGradient,
    MediaView: Video,
    ...createDocumentServices(),
  };
}
