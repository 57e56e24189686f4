import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Jigsaw } from '../../../../components/jigsaw/Jigsaw';
import { TRAY } from '../../../../components/jigsaw/jigsawLayout';
import { AppText } from '../../../../components/shared/AppText';
import { ChildScreenLayout } from '../../../../components/shared/ChildScreenLayout';
import { Confetti } from '../../../../components/shared/Confetti';
import { Dino } from '../../../../components/shared/Dino';
import { IconButton } from '../../../../components/shared/IconButton';
import { ReplayButton } from '../../../../components/shared/ReplayButton';
import { SpeechBubble } from '../../../../components/shared/SpeechBubble';
import { Stage } from '../../../../components/stage/Stage';
import { StageView } from '../../../../components/stage/StageView';
import { TONES } from '../../../../config/theme';
import { JIGSAW_TOY } from '../../../../content/playZone/artToys';
import { EFFECTS } from '../../../../content/sounds';
import { PIECE_COUNT_BY_CLASS } from '../../../../domain/jigsaw';
import { useAudio, useSpeechOnFocus } from '../../../../hooks/useAudio';
import { useIsAppActive } from '../../../../hooks/useIsAppActive';
import { useLocalizedText } from '../../../../hooks/useLocalizedText';
import { selectActiveProfile } from '../../../../state/selectors/profileSelectors';
import { usePlayerLayout } from '../../../GamePlayerScreen/hooks/usePlayerLayout';
import { FinishedScene } from './FinishedScene';

const { speech, backdrop } = JIGSAW_TOY;

/** One play of `picture`, cut for the child's class. */
export function JigsawTable({ picture, onReplay, onNext }) {
  const { t } = useTranslation();
  const { getText, getSubtitle } = useLocalizedText();
  const { playEffect, speakClips } = useAudio();
  const { stageScale, promptHeight, promptWidth } = usePlayerLayout();
  const { classLevel } = useSelector(selectActiveProfile);
  const isFocused = useIsFocused();
  const isInView = useIsAppActive() && isFocused;
  const [isComplete, setIsComplete] = useState(false);
  useSpeechOnFocus([picture.titleAudio, speech.start]);

  const celebrateCompletion = () => {
    setIsComplete(true);
    playEffect(EFFECTS.fanfare);
    speakClips(speech.finish);
  };

  return (
    <ChildScreenLayout
      testID="jigsaw"
      backdrop={backdrop}
      title={getText(picture.title)}
      subtitle={getSubtitle(picture.title)}
    >
      <View style={styles.content}>
        <View style={[styles.prompt, { width: promptWidth }]}>
          <Dino
            pose={isComplete ? 'cheer' : 'idle'}
            size={promptHeight * 0.7}
          />
          <SpeechBubble style={styles.bubble}>
            <AppText isBold size={17 * stageScale} align="center">
              {t(isComplete ? 'artToys.jigsawFinish' : 'artToys.jigsawStart')}
            </AppText>
          </SpeechBubble>
        </View>
        <Stage scale={stageScale}>
          <Jigsaw
            illustration={picture.illustration}
            pieceCount={PIECE_COUNT_BY_CLASS[classLevel]}
            isGuideVisible={isInView}
            onComplete={celebrateCompletion}
          />
          {isComplete && (
            <>
              <FinishedScene picture={picture} isPlaying={isInView} />
              <StageView frame={TRAY} style={styles.buttons}>
                <ReplayButton
                  testID="replay-jigsaw"
                  size={68 * stageScale}
                  tone={TONES.accent}
                  onPress={onReplay}
                />
                <IconButton
                  testID="next-jigsaw"
                  icon="icon_next"
                  label={t('artToys.anotherPicture')}
                  size={68 * stageScale}
                  tone={TONES.action}
                  onPress={onNext}
                />
              </StageView>
            </>
          )}
        </Stage>
      </View>
      {isComplete && <Confetti />}
    </ChildScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly' },
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
  },
  bubble: { flex: 1, minHeight: 56 },
  buttons: { flexDirection: 'row', gap: 28 },
});
