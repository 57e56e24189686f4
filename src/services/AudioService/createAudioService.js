import { getClipKey } from '../../content/clips';

/** Time allowed beyond a clip's duration for the player to start and to report its end. */
const END_TIMEOUT_MARGIN_MS = 600;

/**
 * Decides what plays on the two channels, `speech` and `effect`, which
 * AudioHost renders. `manifest` maps a clip key to `[durationMs, path]`.
 */
export function createAudioService(manifest) {
  const listeners = new Set();
  let channels = { speech: null, effect: null };
  let playbackCount = 0;
  let isSuspended = false;
  let activeSpeech = null;

  function setChannel(name, playback) {
    channels = { ...channels, [name]: playback };
    listeners.forEach(listener => listener());
  }

  function hasClip(clip) {
    return getClipKey(clip) in manifest;
  }

  function getDurationMs(clip) {
    return manifest[getClipKey(clip)]?.[0] ?? 0;
  }

  function createPlayback(clip, onEnd) {
    const key = getClipKey(clip);
    const [, path] = manifest[key];
    playbackCount += 1;
    return { id: playbackCount, key, path, onEnd };
  }

  function endSpeech(isComplete) {
    const { timeoutId, resolve } = activeSpeech;
    clearTimeout(timeoutId);
    activeSpeech = null;
    setChannel('speech', null);
    resolve(isComplete);
  }

  function playSpeechClip(clipIndex) {
    const { clips, onClipStart, timeoutId } = activeSpeech;
    clearTimeout(timeoutId);
    if (clipIndex === clips.length) {
      endSpeech(true);
      return;
    }
    const clip = clips[clipIndex];
    if (!hasClip(clip)) {
      playSpeechClip(clipIndex + 1);
      return;
    }
    const playback = createPlayback(clip, () => {
      if (channels.speech === playback) {
        playSpeechClip(clipIndex + 1);
      }
    });
    const restartEndTimeout = () => {
      clearTimeout(activeSpeech.timeoutId);
      activeSpeech.timeoutId = setTimeout(
        playback.onEnd,
        getDurationMs(clip) + END_TIMEOUT_MARGIN_MS,
      );
    };
    // A player that is slow to load would otherwise lose the end of its clip.
    playback.onLoad = () => {
      if (channels.speech === playback) {
        restartEndTimeout();
      }
    };
    restartEndTimeout();
    setChannel('speech', playback);
    onClipStart?.(clipIndex);
  }

  /** Stops the speech. With `owner`, only speech that this owner started. */
  function stopSpeech(owner) {
    if (activeSpeech && (!owner || activeSpeech.owner === owner)) {
      endSpeech(false);
    }
  }

  /**
   * Replaces the current speech with `clips`, in order, skipping missing ones.
   * Resolves true when the last one ends and false when it is interrupted.
   */
  function speakClips(clips, { owner, onClipStart } = {}) {
    stopSpeech();
    if (isSuspended) {
      return Promise.resolve(false);
    }
    return new Promise(resolve => {
      activeSpeech = { clips, owner, onClipStart, resolve };
      playSpeechClip(0);
    });
  }

  function playEffect(clip) {
    if (isSuspended || !hasClip(clip)) {
      return;
    }
    const playback = createPlayback(clip, () => {
      if (channels.effect === playback) {
        setChannel('effect', null);
      }
    });
    setChannel('effect', playback);
  }

  /** While suspended, both channels are silent and requests are dropped. */
  function setSuspended(value) {
    isSuspended = value;
    if (isSuspended) {
      stopSpeech();
      setChannel('effect', null);
    }
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    getChannels: () => channels,
    getDurationMs,
    hasClip,
    playEffect,
    setSuspended,
    speakClips,
    stopSpeech,
    subscribe,
  };
}
