import { ScrollView, StyleSheet } from 'react-native';
import { ChildScreenLayout } from '../../components/shared/ChildScreenLayout';
import { StarTotal } from '../../components/shared/StarTotal';
import { MAXIMUM_CONTENT_WIDTH, SCREEN_MARGIN } from '../../config/theme';
import { CHAPTERS } from '../../content/chapters';
import {
  ENGLISH_STORY_ITEMS,
  getStoryItems,
} from '../../content/stories/english';
import { ENGLISH_STORIES } from '../../content/stories/english/stories';
import { useSpeechOnFocus } from '../../hooks/useAudio';
import { useContentStatus } from '../../hooks/useContentStatus';
import { useIsFirstFrame } from '../../hooks/useIsFirstFrame';
import { useLayout } from '../../hooks/useLayout';
import { useLocalizedText } from '../../hooks/useLocalizedText';
import { StoryCard } from './components/StoryCard';

const HEADER_HEIGHT = 100;
/** The least distance from one card to the next, as a fraction of their width. */
const CARD_PITCH_RATIO = 0.52;

// On a narrower window, the star total leaves no room for the title in both languages.
const MINIMUM_SUBTITLE_WINDOW_WIDTH = 375;

export function Chapter3Screen() {
  const { getText, getSubtitle } = useLocalizedText();
  const { width, height, insets } = useLayout();
  const isFirstFrame = useIsFirstFrame();
  const getStatus = useContentStatus();
  useSpeechOnFocus(CHAPTERS[3].greetingAudio);
  const nextStatus = ENGLISH_STORY_ITEMS.map(getStatus).find(
    ({ isCompleted, lockReason }) => !isCompleted && !lockReason,
  );
  const cardWidth = Math.min(width - 2 * SCREEN_MARGIN, MAXIMUM_CONTENT_WIDTH);
  const visibleCount = Math.ceil(
    (height - insets.top - HEADER_HEIGHT) / (cardWidth * CARD_PITCH_RATIO),
  );
  const drawnStories = isFirstFrame
    ? ENGLISH_STORIES.slice(0, visibleCount)
    : ENGLISH_STORIES;

  return (
    <ChildScreenLayout
      testID="chapter-3"
      isScrollable
      backdrop="backdrop_seaside"
      title={getText(CHAPTERS[3].title)}
      subtitle={
        width >= MINIMUM_SUBTITLE_WINDOW_WIDTH && getSubtitle(CHAPTERS[3].title)
      }
      headerRight={<StarTotal />}
    >
      <ScrollView
        contentContainerStyle={[
          styles.stories,
          { paddingBottom: insets.bottom + 32 },
        ]}
      >
        {drawnStories.map(story => (
          <StoryCard
            key={story.id}
            story={story}
            dayStatuses={getStoryItems(story).map(getStatus)}
            nextItemId={nextStatus?.item.id}
            width={cardWidth}
          />
        ))}
      </ScrollView>
    </ChildScreenLayout>
  );
}

const styles = StyleSheet.create({
  stories: { alignItems: 'center', gap: 16, paddingTop: 20 },
});
