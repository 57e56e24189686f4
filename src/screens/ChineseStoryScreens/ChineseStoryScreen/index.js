import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CompletionLayout } from '../../../components/shelf/CompletionLayout';
import { StoryPager } from '../../../components/stories/StoryPager';
import { findContentItem } from '../../../content/catalog';
import { STORY_HOUSE } from '../../../content/stories/chinese';
import { useLocalizedText } from '../../../hooks/useLocalizedText';
import { useRecordCompletion } from '../../../hooks/useRecordCompletion';
import { PageText } from './components/PageText';

export function ChineseStoryScreen({ route }) {
  const { t } = useTranslation();
  const { getText } = useLocalizedText();
  const recordCompletion = useRecordCompletion();
  const [isFinished, setIsFinished] = useState(false);
  const story = findContentItem(route.params.contentId);

  const finishStory = () => {
    recordCompletion(story.id);
    setIsFinished(true);
  };

  return isFinished ? (
    <CompletionLayout
      backdrop="backdrop_bedroom"
      title={t('chineseStories.finished')}
      message={getText(story.title)}
      audio={STORY_HOUSE.completionAudio}
      onReplay={() => setIsFinished(false)}
    />
  ) : (
    <StoryPager
      testID="chinese-story"
      pages={story.pages}
      titleAudio={story.titleAudio}
      renderPage={page => <PageText page={page} />}
      finishLabel={t('chineseStories.finish')}
      onFinish={finishStory}
    />
  );
}
