import { useTranslation } from 'react-i18next';
import { StoryPager } from '../../../components/stories/StoryPager';
import { ROUTES } from '../../../config/routeNames';
import { getStoryOfItem } from '../../../content/stories/english';
import { useFocusedCallback } from '../../../hooks/useFocusedCallback';
import { PageText } from './components/PageText';

export function StoryReaderScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { contentId } = route.params;
  const { pages, titleAudio } = getStoryOfItem(contentId);

  const openLesson = useFocusedCallback(() =>
    navigation.replace(ROUTES.soundLesson, { contentId }),
  );

  return (
    <StoryPager
      testID="story-reader"
      pages={pages}
      titleAudio={titleAudio}
      renderPage={page => <PageText page={page} />}
      finishIcon="icon_star"
      finishLabel={t('englishStories.openLesson')}
      onFinish={openLesson}
    />
  );
}
