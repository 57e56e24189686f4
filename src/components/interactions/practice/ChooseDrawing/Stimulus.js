import { StyleSheet } from 'react-native';
import { COLORS, RADII, SHADOW } from '../../../../config/theme';
import { useAudio } from '../../../../hooks/useAudio';
import { useLocalizedText } from '../../../../hooks/useLocalizedText';
import { Illustration } from '../../../shared/Illustration';
import { useReactionStyle } from '../../../stage/motion';
import { StageButton } from '../../../stage/StageButton';
import { useStage } from '../../../stage/StageContext';
import { StageView } from '../../../stage/StageView';
import { Drawing } from './Drawing';

const SPEAKER_MARK_SIZE = 24;

/** The group `drawing` on a card at `frame`. A part that has `audio` and a `label` speaks when tapped. */
export function Stimulus({ drawing, frame, filling }) {
  const { scale } = useStage();
  const { speakClips } = useAudio();
  const { getText } = useLocalizedText();
  const reactionStyle = useReactionStyle({ isCorrect: Boolean(filling) });
  return (
    <StageView
      frame={frame}
      style={[
        styles.card,
        { borderRadius: RADII.childCard * scale },
        reactionStyle,
      ]}
    >
      <Drawing
        drawing={drawing}
        width={frame.width * scale}
        height={frame.height * scale}
        filling={filling}
      />
      {drawing.parts
        .filter(({ audio }) => audio)
        .map((part, index) => (
          <StageButton
            key={index}
            testID={`listen-part-${index}`}
            frame={part.frame}
            label={getText(part.label)}
            onPress={() => speakClips(part.audio)}
          >
            <Illustration
              id="icon_speaker"
              size={SPEAKER_MARK_SIZE * scale}
              style={styles.speakerMark}
            />
          </StageButton>
        ))}
    </StageView>
  );
}

const styles = StyleSheet.create({
  card: {
    ...SHADOW,
    backgroundColor: COLORS.background,
  },
  speakerMark: { position: 'absolute', right: 0, bottom: 0 },
});
