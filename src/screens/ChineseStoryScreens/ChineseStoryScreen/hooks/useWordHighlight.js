import { useEffect, useState } from 'react';
import { useServices } from '../../../../hooks/useServices';
import { estimateWordStartTimes } from '../wordTiming';
import { usePlaybackId } from './usePlaybackId';

/**
 * Tracks two indexes into `page.words`, each possibly null: `spokenIndex`
 * follows the page's clip, and `selectedIndex` is cleared when that clip starts.
 */
export function useWordHighlight(page) {
  const { audio } = useServices();
  const playbackId = usePlaybackId(page.audio);
  const [spokenIndex, setSpokenIndex] = useState(null);
  const [selectedIndex, setSelectedIndex] = useState(null);

  useEffect(() => {
    if (playbackId === null) {
      return undefined;
    }
    setSelectedIndex(null);
    const timeoutIds = estimateWordStartTimes(
      page.words,
      audio.getDurationMs(page.audio),
    ).map((startMs, index) => setTimeout(() => setSpokenIndex(index), startMs));
    return () => {
      timeoutIds.forEach(timeoutId => clearTimeout(timeoutId));
      setSpokenIndex(null);
    };
  }, [audio, page, playbackId]);

  return { spokenIndex, selectedIndex, setSelectedIndex };
}
