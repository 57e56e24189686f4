import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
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
import { useLayout } from '../../hooks/useLayout';
import { useLocalizedText } from '../../hooks/useLocalizedText';
import { StoryCard } from './components/StoryCard';

export function Chapter3Screen() {
  const { getText, getSubtitle } = useLocalizedText();
  const { width, insets } = useLayout();
  const getStatus = useContentStatus();
  useSpeechOnFocus(CHAPTERS[3].greetingAudio);
  const nextStatus = ENGLISH_STORY_ITEMS.map(getStatus).find(
    ({ isCompleted, lockReason }) => !isCompleted && !lockReason,
  );

  return (
    <ChildScreenLayout
      testID="chapter-3"
      isScrollable
      backdrop="backdrop_seaside"
      title={getText(CHAPTERS[3].title)}
      subtitle={getSubtitle(CHAPTERS[3].title)}
      headerRight={<StarTotal />}
    >
      <ScrollView
        contentContainerStyle={[
          styles.stories,
          { paddingBottom: insets.bottom + 32 },
        ]}
      >
        {ENGLISH_STORIES.map(story => (
          <StoryCard
            key={story.id}
            story={story}
            dayStatuses={getStoryItems(story).map(getStatus)}
            nextItemId={nextStatus?.item.id}
            width={Math.min(width - 2 * SCREEN_MARGIN, MAXIMUM_CONTENT_WIDTH)}
          />
        ))}
      </ScrollView>
    </ChildScreenLayout>
  );
}

const styles = StyleSheet.create({
  stories: { alignItems: 'center', gap: 16, paddingTop: 20 },
});
