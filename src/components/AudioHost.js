import { useLayoutEffect, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { MAXIMUM_VOLUME_LEVEL } from '../config/constants';
import { useIsAppActive } from '../hooks/useIsAppActive';
import { useServices } from '../hooks/useServices';
import { selectVolumeLevel } from '../state/selectors/appSelectors';

/** Renders one invisible player for each busy channel of the audio service. */
export function AudioHost() {
  const { audio, audioDirectoryUri, MediaView } = useServices();
  const channels = useSyncExternalStore(audio.subscribe, audio.getChannels);
  const volume = useSelector(selectVolumeLevel) / MAXIMUM_VOLUME_LEVEL;
  const isAppActive = useIsAppActive();

  // A layout effect, so that audio resumes before screens speak in their effects.
  useLayoutEffect(() => audio.setSuspended(!isAppActive), [audio, isAppActive]);

  return Object.entries(channels).map(
    ([channelName, playback]) =>
      playback && (
        <MediaView
          // A new key restarts a clip that is played twice in a row.
          key={playback.id}
          testID={`audio-${channelName}`}
          source={{ uri: `${audioDirectoryUri}/${playback.path}` }}
          volume={volume}
          ignoreSilentSwitch="ignore"
          // On Android the channels would otherwise take audio focus from each other.
          disableFocus
          // On iOS each clip would otherwise interrupt and resume other apps' audio.
          mixWithOthers="mix"
          onLoad={playback.onLoad}
          onEnd={playback.onEnd}
          onError={playback.onEnd}
          style={styles.player}
        />
      ),
  );
}

const styles = StyleSheet.create({
  player: { position: 'absolute', width: 0, height: 0 },
});
