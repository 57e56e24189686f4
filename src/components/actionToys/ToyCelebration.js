import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TONES, TOUCH_TARGETS } from '../../config/theme';
import { useAudio } from '../../hooks/useAudio';
import { useLayout } from '../../hooks/useLayout';
import { useLocalizedText } from '../../hooks/useLocalizedText';
import { BackButton } from '../shared/BackButton';
import { CelebrationLayout } from '../shared/CelebrationLayout';
import { Illustration } from '../shared/Illustration';
import { EDGE_HEIGHT, RaisedButton } from '../shared/RaisedButton';
import { ReplayButton } from '../shared/ReplayButton';

const WORDS_PER_ROW = 4;
const WORD_GAP = 10;

/** The end of a round: `renderPrize(size)`, and the round's `words`, which speak when tapped. */
export function ToyCelebration({
  title,
  backdrop,
  clip,
  words,
  renderPrize,
  onReplay,
}) {
  const { t } = useTranslation();
  const { getText } = useLocalizedText();
  const { width, safeHeight, uiScale, isCompact } = useLayout();
  const { speakClips } = useAudio();
  const wordSize = (TOUCH_TARGETS.child + (width < 360 ? 0 : 10)) * uiScale;
  const buttonSize = (isCompact ? 72 : 88) * uiScale;

  return (
    <CelebrationLayout
      testID="toy-celebration"
      backdrop={backdrop}
      title={title}
      clip={clip}
    >
      <View style={styles.prize}>
        {renderPrize(Math.min(width * 0.5, safeHeight * 0.28))}
      </View>
      <View
        style={[styles.words, { width: WORDS_PER_ROW * (wordSize + WORD_GAP) }]}
      >
        {words.map(word => (
          <RaisedButton
            key={word.id}
            testID={`word-${word.id}`}
            label={getText(word.label)}
            radius={wordSize / 4}
            style={{ width: wordSize, height: wordSize + EDGE_HEIGHT }}
            onPress={() => speakClips([word.chineseAudio, word.englishAudio])}
          >
            <Illustration id={word.illustration} size={wordSize * 0.84} />
          </RaisedButton>
        ))}
      </View>
      <View style={styles.buttons}>
        <ReplayButton
          size={buttonSize}
          tone={TONES.primary}
          onPress={onReplay}
        />
        <BackButton
          testID="choose-another"
          icon="icon_next"
          label={t('actionToys.chooseAnother')}
          size={buttonSize}
          tone={TONES.action}
        />
      </View>
    </CelebrationLayout>
  );
}

const styles = StyleSheet.create({
  prize: { flexDirection: 'row', alignItems: 'flex-end' },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: WORD_GAP,
  },
  buttons: { flexDirection: 'row', gap: 28 },
});
