import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EFFECTS } from '../../../../content/sounds';
import { useAudio } from '../../../../hooks/useAudio';
import { createCenteredFrame, getFrameCenter } from '../../../../utils/frames';
import { IconButton } from '../../../shared/IconButton';
import { Illustration } from '../../../shared/Illustration';
import { ChoiceCard } from '../../../stage/ChoiceCard';
import { ConfirmButton } from '../../../stage/ConfirmButton';
import { GuideHand } from '../../../stage/GuideHand';
import { QuantityDots } from '../../../stage/QuantityDots';
import { useStage } from '../../../stage/StageContext';
import { StageImage } from '../../../stage/StageImage';
import { StageView } from '../../../stage/StageView';
import { BeatLanterns, MAXIMUM_BEAT_COUNT } from './BeatLanterns';
import { DancingLion } from './DancingLion';
import { DRUM_FRAME, Drum } from './Drum';

const CARD_FRAME = { x: 8, y: 84, width: 112, height: 128 };
const SPEAKER_FRAME = { x: 80, y: 92, width: 26, height: 26 };
const RESET_CENTER = { x: 42, y: 330 };
const CONFIRM_CENTER = { x: 279, y: 330 };

/** Hear the card, strike the drum once per beat, and confirm. The response is the beat count. */
export function TapSyllables({ question, feedback, onAnswer }) {
  const { card, beatFaces, modelBeatCount, hasOutlines } = question.scene;
  const { t } = useTranslation();
  const { scale } = useStage();
  const { playEffect, speakClips } = useAudio();
  const [strikeCount, setStrikeCount] = useState(0);
  const beatCount = Math.min(strikeCount, MAXIMUM_BEAT_COUNT);

  const strikeDrum = () => {
    playEffect(EFFECTS.drum);
    setStrikeCount(count => count + 1);
  };

  const confirmBeats = () => {
    onAnswer(beatCount);
    if (beatCount !== beatFaces.length) {
      setStrikeCount(0);
    }
  };

  const getHandPoint = () => {
    if (beatCount < beatFaces.length) {
      return getFrameCenter(DRUM_FRAME);
    }
    return beatCount === beatFaces.length ? CONFIRM_CENTER : RESET_CENTER;
  };

  return (
    <>
      <BeatLanterns
        beatCount={beatCount}
        outlineCount={
          hasOutlines || feedback.isHintVisible ? beatFaces.length : 0
        }
        faces={feedback.isCorrect ? beatFaces : []}
      />
      <ChoiceCard
        choice={card}
        frame={CARD_FRAME}
        onPress={() => speakClips(card.audio)}
      >
        <Illustration id={card.illustration} size={90 * scale} />
        <QuantityDots quantity={modelBeatCount} dotSize={18 * scale} />
        <StageImage id="icon_speaker" frame={SPEAKER_FRAME} />
      </ChoiceCard>
      <DancingLion strikeCount={strikeCount} isCorrect={feedback.isCorrect} />
      <Drum onStrike={strikeDrum} />
      {beatCount > 0 && !feedback.isCorrect && (
        <StageView frame={createCenteredFrame(RESET_CENTER, 64, 70)}>
          <IconButton
            testID="reset-beats"
            icon="icon_undo"
            label={t('readingGames.resetBeats')}
            size={64 * scale}
            onPress={() => setStrikeCount(0)}
          />
        </StageView>
      )}
      <ConfirmButton
        center={CONFIRM_CENTER}
        feedback={feedback}
        isDisabled={beatCount === 0}
        onPress={confirmBeats}
      />
      {(feedback.isGuideVisible || feedback.isHintVisible) && (
        <GuideHand points={[getHandPoint()]} />
      )}
    </>
  );
}
