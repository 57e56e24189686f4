import { useEffect, useRef } from 'react';
import useLatestCallback from 'use-latest-callback';
import {
  MISS_SPEECH,
  TRACING_SPEECH,
} from '../../content/characters/tracingSpeech';
import { EFFECTS, NOTES, PRAISE_CLIPS } from '../../content/sounds';
import { useAudio } from '../../hooks/useAudio';
import { useServices } from '../../hooks/useServices';
import { pickItem } from '../../utils/random';

/** Speaks and chimes as `tracing` moves on. `glyphClips` name the glyph. */
export function useTracingAudio(tracing, glyphClips) {
  const { random } = useServices();
  const { speakClips, playEffect } = useAudio();
  const previousRef = useRef(null);
  const introductionRef = useRef(null);

  const announceWaiting = previous => {
    if (tracing.strokeIndex > previous.strokeIndex) {
      // Each stroke is the next note of the scale.
      playEffect(NOTES[previous.strokeIndex % NOTES.length]);
    } else if (previous.phase === 'demonstration') {
      // A short demonstration ends before its introduction does.
      introductionRef.current.then(
        isComplete => isComplete && speakClips(TRACING_SPEECH.trace),
      );
    }
  };

  const announceChange = useLatestCallback(previous => {
    switch (tracing.phase) {
      case 'demonstration':
        introductionRef.current = speakClips([
          ...glyphClips,
          TRACING_SPEECH.watch,
        ]);
        break;
      case 'hint':
        playEffect(EFFECTS.retry);
        speakClips(MISS_SPEECH[tracing.missReason]);
        break;
      case 'assistance':
        speakClips(TRACING_SPEECH.assist);
        break;
      case 'passComplete':
        playEffect(EFFECTS.correct);
        speakClips(TRACING_SPEECH.traceAgain);
        break;
      case 'complete':
        playEffect(EFFECTS.star);
        speakClips([pickItem(PRAISE_CLIPS, random), ...glyphClips]);
        break;
      default:
        announceWaiting(previous);
    }
  });

  useEffect(() => {
    announceChange(previousRef.current);
    previousRef.current = tracing;
  }, [tracing, announceChange]);
}
