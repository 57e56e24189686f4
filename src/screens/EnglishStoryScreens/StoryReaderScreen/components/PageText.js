import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WordPanel } from '../../../../components/phonics/WordPanel';
import { AppText } from '../../../../components/shared/AppText';
import { RaisedButton } from '../../../../components/shared/RaisedButton';
import { FONTS } from '../../../../config/fonts';
import { MAXIMUM_CONTENT_WIDTH, TONES } from '../../../../config/theme';
import { findEnglishWord } from '../../../../content/phonics';
import {
  splitSentences,
  splitTokens,
} from '../../../../content/stories/english/defineStory';
import { useAudio } from '../../../../hooks/useAudio';
import { useLayout } from '../../../../hooks/useLayout';
import { TranslationCard } from './TranslationCard';

// Reserved so that the picture keeps its size from page to page and when the panel opens.
const TOKENS_HEIGHT = 170;
const DETAIL_HEIGHT = 168;

/** The tappable words of `page`, with its translation or the panel of the tapped word. */
export function PageText({ page }) {
  const { uiScale, isCompact } = useLayout();
  const { speakClips } = useAudio();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const tokens = splitTokens(page.text);
  const word =
    selectedIndex === null ? null : findEnglishWord(tokens[selectedIndex]);
  const tileSize = isCompact ? 44 : 48 * uiScale;

  const selectToken = index => {
    setSelectedIndex(index);
    speakClips(findEnglishWord(tokens[index]).englishAudio);
  };

  const renderToken = ({ token, index }) => (
    <RaisedButton
      key={index}
      testID={`story-word-${index}`}
      label={token}
      aria-selected={index === selectedIndex}
      tone={index === selectedIndex ? TONES.accent : TONES.surface}
      radius={tileSize * 0.34}
      faceStyle={{
        height: tileSize,
        minWidth: tileSize,
        paddingHorizontal: tileSize * 0.18,
      }}
      onPress={() => selectToken(index)}
    >
      <AppText
        fontFamily={FONTS.taughtLatinBold}
        size={isCompact ? 20 : 26 * uiScale}
      >
        {token}
      </AppText>
    </RaisedButton>
  );

  return (
    <View style={[styles.page, isCompact && styles.compactPage]}>
      <View
        style={[
          styles.tokens,
          !isCompact && { minHeight: TOKENS_HEIGHT * uiScale },
        ]}
      >
        {splitSentences(page.text).map(sentence => (
          <View key={sentence[0].index} style={styles.tokens}>
            {sentence.map(renderToken)}
          </View>
        ))}
      </View>
      <View style={!isCompact && { minHeight: DETAIL_HEIGHT * uiScale }}>
        {word ? (
          <WordPanel key={selectedIndex} word={word} />
        ) : (
          <TranslationCard translation={page.translation} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    width: '100%',
    maxWidth: MAXIMUM_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingTop: 6,
    paddingBottom: 4,
  },
  // A short phone has no height to reserve. The panel grows upwards, so the words stay under the finger.
  compactPage: { flexDirection: 'column-reverse', paddingBottom: 0 },
  tokens: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: 5,
  },
});
