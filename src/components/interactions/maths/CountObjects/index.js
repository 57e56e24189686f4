import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FONTS } from '../../../../config/fonts';
import { EFFECTS } from '../../../../content/sounds';
import { getNumberWord, getWord } from '../../../../content/vocabulary';
import { useAudio } from '../../../../hooks/useAudio';
import { useLocalizedText } from '../../../../hooks/useLocalizedText';
import { getFrameCenter } from '../../../../utils/frames';
import { AppText } from '../../../shared/AppText';
import { ChoiceGroup } from '../../../stage/ChoiceGroup';
import { ConfirmButton } from '../../../stage/ConfirmButton';
import { GuideHand } from '../../../stage/GuideHand';
import { SparkleBurst } from '../../../stage/SparkleBurst';
import { StageButton } from '../../../stage/StageButton';
import { useStage } from '../../../stage/StageContext';
import { StageImage } from '../../../stage/StageImage';
import { DimSumPiece } from './DimSumPiece';
import { layOutTray } from './trayLayout';

const TROLLEY_FRAME = { x: 0, y: 0, width: 320, height: 290 };
const CHOICE_AREA = { x: 8, y: 296, width: 304, height: 80 };
const CONFIRM_CENTER = getFrameCenter(CHOICE_AREA);

function ClosedSteamer({ count, frame }) {
  const { t } = useTranslation();
  const { scale } = useStage();
  const { speakClips } = useAudio();
  return (
    <StageButton
      frame={frame}
      label={t('player.steamer', { quantity: count })}
      onPress={() => speakClips(getNumberWord(count).chineseAudio)}
    >
      <StageImage id="bamboo_steamer_closed" frame={{ ...frame, x: 0, y: 0 }} />
      <AppText
        fontFamily={FONTS.taughtLatinBold}
        size={Math.min(frame.width, frame.height) * 0.3 * scale}
      >
        {count}
      </AppText>
    </StageButton>
  );
}

/** Returns where the hint points while serving: the next piece to take or return, or the tick. */
function getServingHint({ total, target, countedIndexes, pieceFrames }) {
  if (total === target) {
    return CONFIRM_CENTER;
  }
  return getFrameCenter(
    total > target
      ? pieceFrames[countedIndexes.at(-1)]
      : pieceFrames.find((_, index) => !countedIndexes.includes(index)),
  );
}

/** Tap each piece to count it aloud; then pick the numeral, or confirm the order. */
export function CountObjects({ question, feedback, onAnswer }) {
  const { mode, steamerCount, targetWordId, pieceWordIds, isScattered } =
    question.scene;
  const [countedIndexes, setCountedIndexes] = useState([]);
  const { playEffect, speakClips } = useAudio();
  const { getText } = useLocalizedText();
  const isServing = mode === 'serve';
  const total = steamerCount + countedIndexes.length;

  const frames = layOutTray({
    count: pieceWordIds.length + (steamerCount ? 1 : 0),
    isScattered,
    seed: question.id,
  });
  const pieceFrames = steamerCount ? frames.slice(1) : frames;
  const targetFrames = pieceFrames.filter(
    (_, index) => pieceWordIds[index] === targetWordId,
  );

  const getPieceNumber = index =>
    countedIndexes.includes(index)
      ? steamerCount + countedIndexes.indexOf(index) + 1
      : null;

  const handlePiecePress = index => {
    const number = getPieceNumber(index);
    if (pieceWordIds[index] !== targetWordId) {
      speakClips(getWord(pieceWordIds[index]).spokenAudio);
    } else if (!number) {
      setCountedIndexes([...countedIndexes, index]);
      playEffect(EFFECTS.pop);
      speakClips(getNumberWord(total + 1).chineseAudio);
    } else if (isServing) {
      setCountedIndexes(countedIndexes.filter(other => other !== index));
      playEffect(EFFECTS.drop);
    } else {
      speakClips(getNumberWord(number).chineseAudio);
    }
  };

  return (
    <>
      <StageImage id="dim_sum_trolley" frame={TROLLEY_FRAME} />
      {steamerCount > 0 && (
        <ClosedSteamer count={steamerCount} frame={frames[0]} />
      )}
      {pieceWordIds.map(getWord).map((word, index) => (
        <DimSumPiece
          key={index}
          testID={`dim-sum-${index}`}
          label={getText(word.label)}
          illustration={word.illustration}
          frame={pieceFrames[index]}
          number={getPieceNumber(index)}
          isServed={
            feedback.isCorrect &&
            (isServing
              ? countedIndexes.includes(index)
              : word.id === targetWordId)
          }
          onPress={() => handlePiecePress(index)}
        />
      ))}
      {isServing ? (
        <ConfirmButton
          center={CONFIRM_CENTER}
          feedback={feedback}
          isDisabled={countedIndexes.length === 0}
          onPress={() => onAnswer(total)}
        />
      ) : (
        <ChoiceGroup
          question={question}
          feedback={feedback}
          onAnswer={onAnswer}
          area={CHOICE_AREA}
          maximumWidth={92}
        />
      )}
      {feedback.isGuideVisible && countedIndexes.length === 0 && (
        <GuideHand points={[getFrameCenter(targetFrames[0])]} />
      )}
      {feedback.isHintVisible && isServing && (
        <GuideHand
          points={[
            getServingHint({
              total,
              target: question.answer.value,
              countedIndexes,
              pieceFrames,
            }),
          ]}
        />
      )}
      {feedback.isCorrect && (
        <SparkleBurst center={getFrameCenter(TROLLEY_FRAME)} radius={140} />
      )}
    </>
  );
}
