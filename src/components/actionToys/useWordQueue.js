import { useRef, useState } from 'react';
import { useAudio } from '../../hooks/useAudio';

const MAXIMUM_QUEUE_LENGTH = 3;

/**
 * Speaks words in turn, so that several fingers each hear theirs; a full queue
 * drops its oldest. `audioField` names the clip, and `word` is the latest spoken.
 */
export function useWordQueue(audioField) {
  const { speakClips } = useAudio();
  const [word, setWord] = useState(null);
  const [isSpeaking, setIsSpeaking] = useState(false);
  const queueRef = useRef(null);

  const enqueueWord = async newWord => {
    if (queueRef.current) {
      queueRef.current = [...queueRef.current, newWord].slice(
        -MAXIMUM_QUEUE_LENGTH,
      );
      return;
    }
    queueRef.current = [newWord];
    setIsSpeaking(true);
    let isComplete = true;
    while (isComplete && queueRef.current.length > 0) {
      const nextWord = queueRef.current.shift();
      setWord(nextWord);
      isComplete = await speakClips(nextWord[audioField]);
    }
    queueRef.current = null;
    setIsSpeaking(false);
  };

  return { word, isSpeaking, enqueueWord };
}
