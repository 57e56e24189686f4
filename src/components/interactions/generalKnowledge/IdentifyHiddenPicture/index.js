import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnimatedStyle } from 'react-native-reanimated';
import { COLORS } from '../../../../config/theme';
import { getFrameCenter } from '../../../../utils/frames';
import { Illustration } from '../../../shared/Illustration';
import { ChoiceGroup } from '../../../stage/ChoiceGroup';
import { GuideHand } from '../../../stage/GuideHand';
import { useReactionStyle, useTimedValue } from '../../../stage/motion';
import { SparkleBurst } from '../../../stage/SparkleBurst';
import { StageImage } from '../../../stage/StageImage';
import { StageView } from '../../../stage/StageView';
import { Mist } from './Mist';

const WINDOW_FRAME = { x: 0, y: 0, width: 320, height: 270 };
const PANE_FRAME = { x: 40, y: 20, width: 240, height: 220 };
const PICTURE_FRAME = { x: 25, y: 18, width: 190, height: 190 };
const CHOICE_AREA = { x: 6, y: 276, width: 308, height: 100 };
const CLOSE_UP_ZOOM = 2.1;
const WIPE_PATH = [
  { x: 90, y: 70 },
  { x: 230, y: 90 },
  { x: 90, y: 140 },
  { x: 230, y: 170 },
];

function HiddenPicture({ scene, isRevealed }) {
  const disguise = isRevealed ? 'none' : scene.disguise;
  const zoom = useTimedValue(disguise === 'closeUp' ? CLOSE_UP_ZOOM : 1, 500);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ scale: zoom.get() }],
  }));
  const reactionStyle = useReactionStyle({ isCorrect: isRevealed });
  return (
    <StageView frame={PANE_FRAME} style={styles.pane}>
      <Illustration id={scene.viewIllustration} size="100%" />
      <StageView frame={PICTURE_FRAME} style={reactionStyle}>
        <StageImage
          id={scene.hiddenIllustration}
          frame={{ ...PICTURE_FRAME, x: 0, y: 0 }}
          tintColor={
            disguise === 'silhouette' ? COLORS.colorPrimaryDark : undefined
          }
          style={zoomStyle}
        />
      </StageView>
    </StageView>
  );
}

/** Rub the mist off the window, then tap the card that answers the clue. */
export function IdentifyHiddenPicture({ question, feedback, onAnswer }) {
  const { t } = useTranslation();
  const [hasWiped, setHasWiped] = useState(false);
  return (
    <>
      <HiddenPicture scene={question.scene} isRevealed={feedback.isCorrect} />
      <Mist
        frame={PANE_FRAME}
        label={t('player.mistyWindow')}
        isCleared={feedback.isCorrect || feedback.isHintVisible}
        onWipeStart={() => setHasWiped(true)}
      />
      <StageImage id="window_frame" frame={WINDOW_FRAME} />
      <ChoiceGroup
        question={question}
        feedback={feedback}
        onAnswer={onAnswer}
        area={CHOICE_AREA}
        gap={6}
        maximumHeight={question.choices.length > 3 ? 82 : 100}
      />
      {feedback.isGuideVisible && !hasWiped && <GuideHand points={WIPE_PATH} />}
      {feedback.isCorrect && (
        <SparkleBurst center={getFrameCenter(PANE_FRAME)} radius={130} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pane: { overflow: 'hidden' },
});
