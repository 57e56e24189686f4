import { useSyncExternalStore } from 'react';
import { getClipKey } from '../../../../content/clips';
import { useServices } from '../../../../hooks/useServices';

/** Returns null unless `clip` is being spoken; otherwise an id that changes when it restarts. */
export function usePlaybackId(clip) {
  const { audio } = useServices();
  return useSyncExternalStore(audio.subscribe, () => {
    const { speech } = audio.getChannels();
    return speech?.key === getClipKey(clip) ? speech.id : null;
  });
}
