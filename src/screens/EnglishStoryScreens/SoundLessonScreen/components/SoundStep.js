import { StyleSheet } from 'react-native';
import { GraphemeTile } from '../../../../components/phonics/GraphemeTile';
import { useAudio } from '../../../../hooks/useAudio';
import { useLayout } from '../../../../hooks/useLayout';
import { useLocalizedText } from '../../../../hooks/useLocalizedText';
import { LessonCard } from './LessonCard';
import { LessonPicture } from './LessonPicture';

/** Shows one way to remember `sound`. `audio` explains it, and the sound follows three times. */
export function SoundStep({ sound, text, illustration, audio, onNext }) {
  const { getText } = useLocalizedText();
  const { uiScale, isCompact } = useLayout();
  const { speakClips } = useAudio();
  return (
    <LessonCard
      testID="sound-step"
      title={getText(text)}
      clips={[audio, sound.audio, sound.audio, sound.audio]}
      onNext={onNext}
    >
      <LessonPicture illustration={illustration} />
      <GraphemeTile
        testID="focus-sound"
        isActive
        grapheme={{ letters: sound.spellings[0], sound: sound.ipa }}
        height={(isCompact ? 84 : 120) * uiScale}
        style={styles.sound}
        onPress={() => speakClips(sound.audio)}
      />
    </LessonCard>
  );
}

const styles = StyleSheet.create({
  sound: { width: '56%' },
});
