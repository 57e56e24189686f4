import { StyleSheet } from 'react-native';
import { TONES } from '../../../config/theme';
import { useAudio } from '../../../hooks/useAudio';
import { Illustration } from '../../shared/Illustration';
import { RaisedButton } from '../../shared/RaisedButton';
import { useReactionStyle } from '../../stage/motion';
import { useStage } from '../../stage/StageContext';
import { StageView } from '../../stage/StageView';

/** The picture of the `word` to be spelt, which says it when tapped. Its label does not give the spelling. */
export function WordPicture({ word, frame, isCorrect }) {
  const { scale } = useStage();
  const { speakClips } = useAudio();
  const reactionStyle = useReactionStyle({ isCorrect });
  return (
    <StageView frame={frame} style={reactionStyle}>
      <RaisedButton
        testID="word-picture"
        label={word.chinese}
        tone={isCorrect ? TONES.green : TONES.surface}
        radius={24 * scale}
        style={styles.button}
        onPress={() => speakClips(word.englishAudio)}
      >
        <Illustration
          id={word.illustration}
          size={frame.height * 0.82 * scale}
        />
      </RaisedButton>
    </StageView>
  );
}

const styles = StyleSheet.create({
  button: { width: '100%', height: '100%' },
});
