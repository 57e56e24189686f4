import { StyleSheet, View } from 'react-native';
import { useAudio } from '../../../../hooks/useAudio';
import { useLayout } from '../../../../hooks/useLayout';
import { useWordHighlight } from '../hooks/useWordHighlight';
import { PagePanel } from './PagePanel';
import { WordButton } from './WordButton';

// A taller picture would lose too much of its left and right edges.
const MAXIMUM_PICTURE_HEIGHT_RATIO = 1.05;
const PAGE_CONTROLS_HEIGHT = 81;
// Wide enough for a page to take two rows on a tablet.
const MAXIMUM_TEXT_WIDTH = 760;

/** The tappable words of `page`, over the panel that explains them. */
export function PageText({ page }) {
  const { width, height, insets, isCompact } = useLayout();
  const { speakClips } = useAudio();
  const { spokenIndex, selectedIndex, setSelectedIndex } =
    useWordHighlight(page);

  const minHeight =
    height -
    insets.bottom -
    PAGE_CONTROLS_HEIGHT -
    width * MAXIMUM_PICTURE_HEIGHT_RATIO;

  const selectWord = index => {
    setSelectedIndex(index);
    speakClips(page.words[index].audio);
  };

  const retellPage = () => {
    setSelectedIndex(null);
    speakClips(page.retellingAudio);
  };

  return (
    <View style={[styles.area, isCompact && styles.compactArea, { minHeight }]}>
      <View style={[styles.words, isCompact && styles.compactWords]}>
        {page.words.map((word, index) => (
          <WordButton
            key={index}
            testID={`word-${index}`}
            word={word}
            isHighlighted={index === (spokenIndex ?? selectedIndex)}
            onPress={() => selectWord(index)}
          />
        ))}
      </View>
      <PagePanel
        page={page}
        word={page.words[selectedIndex]}
        onRetell={retellPage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    width: '100%',
    maxWidth: MAXIMUM_TEXT_WIDTH,
    alignSelf: 'center',
    gap: 12,
    padding: 12,
  },
  compactArea: { gap: 6, padding: 6, paddingBottom: 0 },
  words: {
    flexGrow: 1,
    alignContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 5,
  },
  compactWords: { gap: 3 },
});
