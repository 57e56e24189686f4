import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { ToyBanner } from '../../../../components/actionToys/ToyBanner';
import { useIsRunning } from '../../../../components/actionToys/useIsRunning';
import { usePlayArea } from '../../../../components/actionToys/usePlayArea';
import { useTimeout } from '../../../../components/actionToys/useTimeout';
import { useWordQueue } from '../../../../components/actionToys/useWordQueue';
import { ChildScreenLayout } from '../../../../components/shared/ChildScreenLayout';
import { StageView } from '../../../../components/stage/StageView';
import {
  BUBBLE_TOY,
  BUBBLE_VOICES,
} from '../../../../content/playZone/actionToys';
import { EFFECTS } from '../../../../content/sounds';
import {
  BUBBLE_SLOT_COUNT,
  createBubbleRound,
  popBubble,
  refillSlot,
} from '../../../../domain/bubblePop';
import { useAudio } from '../../../../hooks/useAudio';
import { useLayout } from '../../../../hooks/useLayout';
import { useServices } from '../../../../hooks/useServices';
import { useDriftCycle } from '../useDriftCycle';
import { Bubble } from './Bubble';

const FINISH_DELAY_MS = 600;
// This bubble starts in the lower half, so the hand stays in view longest.
const GUIDED_SLOT_INDEX = BUBBLE_SLOT_COUNT - 2;

export function BubbleRound({ option, voiceId, onFinish }) {
  const { t } = useTranslation();
  const { random } = useServices();
  const { playEffect } = useAudio();
  const { height } = useLayout();
  const playArea = usePlayArea();
  const isRunning = useIsRunning();
  const cycle = useDriftCycle(isRunning);
  const { audioField } = BUBBLE_VOICES.find(({ id }) => id === voiceId);
  const { word, isSpeaking, enqueueWord } = useWordQueue(audioField);
  const [round, setRound] = useState(() =>
    createBubbleRound(option.words, random),
  );
  // Drifting bubbles rise from the screen's edge; still ones must all be within reach.
  const field = useReducedMotion()
    ? playArea
    : { ...playArea, height: height - playArea.y };
  const progress = round.poppedCount / round.bubbleCount;

  useTimeout(isRunning && progress === 1 && !isSpeaking, FINISH_DELAY_MS, () =>
    onFinish(round.words),
  );

  const handlePop = slotIndex => {
    playEffect(EFFECTS.pop);
    enqueueWord(round.slots[slotIndex].word);
    setRound(current => popBubble(current, slotIndex));
  };

  return (
    <ChildScreenLayout
      testID="bubble-round"
      backdrop={option.backdrop}
      headerCenter={
        <ToyBanner
          instruction={t('actionToys.bubbles.instruction')}
          introductionClips={[option.audio, BUBBLE_TOY.speech.start]}
          word={word}
          progress={progress}
        />
      }
    >
      <StageView frame={field}>
        {round.slots.map(
          (bubble, slotIndex) =>
            bubble && (
              <Bubble
                key={bubble.id}
                bubble={bubble}
                slotIndex={slotIndex}
                cycle={cycle}
                field={field}
                hasGuide={
                  isRunning && progress === 0 && slotIndex === GUIDED_SLOT_INDEX
                }
                onPress={() => handlePop(slotIndex)}
                onPopEnd={() =>
                  setRound(current => refillSlot(current, slotIndex))
                }
              />
            ),
        )}
      </StageView>
    </ChildScreenLayout>
  );
}
