import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FONTS } from '../../../config/fonts';
import { COLORS } from '../../../config/theme';
import { getWord } from '../../../content/vocabulary';
import { useAudio } from '../../../hooks/useAudio';
import {
  createCenteredFrame,
  getFrameCenter,
  layOutGrid,
} from '../../../utils/frames';
import { AppText } from '../../shared/AppText';
import { Illustration } from '../../shared/Illustration';
import { CheeringImage } from '../../stage/CheeringImage';
import { ChoiceGroup } from '../../stage/ChoiceGroup';
import { GuideHand } from '../../stage/GuideHand';
import { SparkleBurst } from '../../stage/SparkleBurst';
import { StageZone } from '../../stage/StageZone';
import { useStage } from '../../stage/StageContext';
import { StageView } from '../../stage/StageView';
import { WordButton } from './WordButton';

const RADIO_FRAME = { x: 103, y: 0, width: 114, height: 114 };
const CARD_GRID = {
  area: { x: 10, y: 122, width: 300, height: 180 },
  gap: 16,
  maximumWidth: 142,
  maximumHeight: 180,
};
const CARD_FRAMES = layOutGrid({ ...CARD_GRID, count: 2 });
const DETAILS_CENTER_Y = 344;
const HALO_WIDTH = 14;

/** Minimal-pair listening: tap the picture of the word that is heard. The response is its word id. */
export function ChooseHeardWord({ question, feedback, onAnswer }) {
  const { t } = useTranslation();
  const { scale } = useStage();
  const { speakClips } = useAudio();
  const { namedChoiceId } = feedback;
  const words = question.choices.map(({ id }) => getWord(id));
  const centers = CARD_FRAMES.map(getFrameCenter);
  const getCenter = wordId =>
    centers[words.findIndex(({ id }) => id === wordId)];

  return (
    <>
      <CheeringImage
        id="listening_radio"
        frame={RADIO_FRAME}
        isCheering={feedback.isCorrect}
      />
      <StageZone
        testID="replay-word"
        label={t('common.listen')}
        frame={RADIO_FRAME}
        onPress={() => speakClips(question.targetAudio)}
      />
      {namedChoiceId && (
        <StageView
          testID={`named-${namedChoiceId}`}
          frame={createCenteredFrame(
            getCenter(namedChoiceId),
            CARD_GRID.maximumWidth + HALO_WIDTH,
            CARD_GRID.maximumHeight + HALO_WIDTH,
          )}
          style={[styles.halo, { borderRadius: 34 * scale }]}
        />
      )}
      <ChoiceGroup
        question={question}
        feedback={feedback}
        onAnswer={onAnswer}
        {...CARD_GRID}
        renderFace={({ illustration, label }) => (
          <>
            <Illustration id={illustration} size={118 * scale} />
            <AppText fontFamily={FONTS.taughtLatinBold} size={30 * scale}>
              {label.en}
            </AppText>
          </>
        )}
      />
      {words.map((word, index) => (
        <WordButton
          key={word.id}
          word={word}
          isIpaShown
          frame={createCenteredFrame(
            { x: centers[index].x, y: DETAILS_CENTER_Y },
            132,
            64,
          )}
        />
      ))}
      {namedChoiceId && (
        <GuideHand key={namedChoiceId} points={[getCenter(namedChoiceId)]} />
      )}
      {feedback.isGuideVisible && <GuideHand points={centers} />}
      {feedback.isCorrect && (
        <SparkleBurst center={getCenter(question.answer.value)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  halo: { backgroundColor: COLORS.colorAccent },
});
